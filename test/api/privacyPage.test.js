import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {fetchPage} from '../support/paymentLinks.js';
import {describeApi} from '../support/suites.js';

describeApi('the privacy policy', server => {
  const fetchPolicy = () => fetchPage(`${server.url}/privacy`);

  beforeEach(() => {
    delete server.parts.settings.privacyCompany;
    delete server.parts.settings.privacyEmail;
  });

  it('opens without a session', async () => {
    const {status, html} = await fetchPolicy();

    assert.equal(status, 200);
    assert.match(html, /<h1>Privacy policy<\/h1>/);
  });

  it('explains deletion at the anchor that store listings link to', async () => {
    const {html} = await fetchPolicy();

    assert.match(html, /id="deletion".*Request my data deletion/);
  });

  it('gives MAIL_FROM as the default contact', async () => {
    const {html} = await fetchPolicy();

    assert.match(html, /href="mailto:accounts@firm\.example"/);
  });

  it('gives PRIVACY_EMAIL as the contact', async () => {
    server.parts.settings.privacyEmail = 'privacy@rao.example';

    const {html} = await fetchPolicy();

    assert.match(html, /href="mailto:privacy@rao\.example"/);
  });

  it('names PRIVACY_COMPANY as responsible', async () => {
    server.parts.settings.privacyCompany = 'Rao & Iyer LLP';

    const {html} = await fetchPolicy();

    assert.match(html, /Rao &amp; Iyer LLP runs its own server/);
  });

  it('names no stored organisation', async () => {
    await createAdmin(server, {name: 'Unlisted Studio'});

    assert.doesNotMatch((await fetchPolicy()).html, /Unlisted Studio/);
  });
});
