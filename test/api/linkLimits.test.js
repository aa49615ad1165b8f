import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {createInvoice} from '../support/billing.js';
import {
  createLink,
  fetchPage,
  PAYMENT_DETAILS,
} from '../support/paymentLinks.js';
import {describeApi} from '../support/suites.js';
import {simulateFullPool} from '../support/workers.js';

const countStatuses = async (url, requestCount) =>
  _.countBy(
    await Promise.all(_.times(requestCount, () => fetchPage(url))),
    'status',
  );

describeApi("a payment link's limits", server => {
  let admin, link;

  const createInvoiceLink = async () =>
    createLink(admin, await createInvoice(admin));

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    link = await createInvoiceLink();
  });

  it('allow 120 views', async () => {
    assert.deepEqual(await countStatuses(link.url, 122), {200: 120, 429: 2});
  });

  it('allow 20 downloads', async () => {
    assert.deepEqual(await countStatuses(`${link.url}/pdf`, 22), {
      200: 20,
      429: 2,
    });
  });

  it('tell the visitor when to return', async () => {
    await countStatuses(`${link.url}/logo`, 120);

    const {html, headers} = await fetchPage(link.url);

    assert.match(html, /Open it again in \d+ min/);
    assert.ok(headers.get('Retry-After') > 0);
  });

  it('keep the page open after too many downloads', async () => {
    await countStatuses(`${link.url}/pdf`, 21);

    assert.equal((await fetchPage(link.url)).status, 200);
  });

  it('do not affect another link', async () => {
    await countStatuses(`${link.url}/logo`, 121);
    const otherLink = await createInvoiceLink();

    assert.equal((await fetchPage(otherLink.url)).status, 200);
  });

  it('show a page instead of the PDF while its pool is full', async t => {
    t.mock.method(server.parts.logger, 'error', _.noop);
    simulateFullPool(t, server, 'smallPdfs');

    const {status, html} = await fetchPage(`${link.url}/pdf`);

    assert.equal(status, 503);
    assert.match(html, /The server is busy/);
  });
});
