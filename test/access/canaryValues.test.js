import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import _ from 'lodash';
import {uploadFile} from '../support/media.js';
import {describeApi} from '../support/suites.js';
import {createCompany} from './support/company.js';
import {
  findCanaryValues,
  CANARIES,
  VISIBLE_VALUES,
} from './support/canaryValues.js';
import {readEveryRoute} from './support/reading.js';

describeApi('canary values', server => {
  let company;

  before(async () => {
    company = await createCompany(server);
  });

  // Also shows that each value is really stored, and that the search can find it.
  for (const [callerName, expectedNames] of Object.entries(VISIBLE_VALUES)) {
    it(`shows ${callerName} all that the policy allows, and no more`, async () => {
      const text = await readEveryRoute(company, company[callerName]);

      assert.deepEqual(_.xor(findCanaryValues(text), expectedNames), []);
    });
  }

  it('hides a logged e-mail from a member who knows its id', () =>
    assert.rejects(
      company.projectMember.get(`/comments/${company.loggedEmail.id}`),
      {status: 404},
    ));

  it('hides a logged e-mail from a member who searches for it', async () => {
    const query = new URLSearchParams({
      parentType: 'client',
      parentId: company.client.id,
      kind: 'email_logged',
      q: CANARIES.loggedEmail,
    });

    assert.deepEqual(
      (await company.projectMember.get(`/comments?${query}`)).items,
      [],
    );
  });

  it("hides a colleague's time from a member who filters by that colleague", async () => {
    const {otherMember, entry} = company;

    assert.deepEqual(
      (await otherMember.get(`/time-entries?memberId=${entry.memberId}`)).items,
      [],
    );
  });

  it('hides an uploaded PDF from a member who knows its URL', async () => {
    const {admin, projectMember, invoice} = company;
    const url = await uploadFile(
      admin,
      await admin.get(`/documents/${invoice.id}/pdf`),
    );

    await assert.rejects(projectMember.get(url), {status: 404});
  });
});
