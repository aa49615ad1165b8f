import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createClient} from '../support/billing.js';
import {fetchDocument} from '../support/creditNotes.js';
import {requestDeletion, runErasure} from '../support/deletion.js';
import {createRule} from '../support/recurring.js';
import {describeApi} from '../support/suites.js';
import {createBillableProject} from '../support/timeBilling.js';

const BY_PERSON = {groupBy: 'person'};
const ERASED_TITLES = ['Former member', 'Vikram Shetty'];

const listTitles = ({lines}) =>
  lines.map(({description}) => description.split('\n')[0]);

describeApi('the client and the people on a Bill time draft', server => {
  let team;
  let admin;

  beforeEach(async () => {
    team = await createBillableProject(server);
    admin = team.admin;
  });

  const eraseMember = async () =>
    runErasure(server, await requestDeletion(admin, team.member));

  it('refuses another client', async () => {
    const {id} = await team.billTime();
    const clientId = (await createClient(admin)).id;

    await assert.rejects(admin.patch(`/documents/${id}`, {clientId}), {
      status: 422,
      code: 'time_line_client_changed',
    });
  });

  it('accepts the client that its project has moved to', async () => {
    const {id} = await team.billTime();
    const clientId = (await createClient(admin)).id;
    await team.updateProject({clientId});

    await assert.doesNotReject(admin.patch(`/documents/${id}`, {clientId}));
  });

  it('loses the name under which an erased member was billed', async () => {
    const draft = await team.billTime(BY_PERSON);
    await team.member.patch('/profile', {name: 'Meera Menon'});

    await eraseMember();

    assert.deepEqual(
      listTitles(await fetchDocument(admin, draft)),
      ERASED_TITLES,
    );
  });

  it('loses that name in a repeated response', async () => {
    const billTime = () =>
      admin.post(`/projects/${team.project.id}/invoice`, BY_PERSON, {
        'Idempotency-Key': 'bill-time',
      });
    await billTime();

    await eraseMember();

    assert.deepEqual(listTitles(await billTime()), ERASED_TITLES);
  });

  it('loses that name in a rule that was made from it', async () => {
    const {id} = await createRule(admin, {
      templateDocId: (await team.billTime(BY_PERSON)).id,
    });

    await eraseMember();

    const {template} = await admin.get(`/recurring-rules/${id}`);
    assert.deepEqual(listTitles(template), ERASED_TITLES);
  });

  const copiers = {
    'Cancel and edit': ({id}) => admin.post(`/invoices/${id}/revise`),
    Duplicate: ({id}) => admin.post(`/documents/${id}/duplicate`),
    'Make recurring': async ({id}) =>
      (await createRule(admin, {templateDocId: id})).template,
  };

  for (const [name, copyInvoice] of Object.entries(copiers)) {
    it(`once issued, does not pass that name to ${name}`, async () => {
      const invoice = await team.issueTime(BY_PERSON);

      await eraseMember();

      assert.deepEqual(listTitles(await copyInvoice(invoice)), ERASED_TITLES);
    });
  }
});
