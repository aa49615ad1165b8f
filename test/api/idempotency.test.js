import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMember, createAdmin, signIn} from '../support/accounts.js';
import {createDraft} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

const HEADERS = {'Idempotency-Key': 'operation-1'};

const createClientWithKey = (api, name = 'Kaveri') =>
  api.post('/clients', {name, stateCode: '29'}, HEADERS);

const issueWithKey = (api, {id}) =>
  api.post(`/invoices/${id}/issue`, {}, HEADERS);

describeApi('Idempotency-Key', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  it('applies a repeated create once, even from a new session', async () => {
    const client = await createClientWithKey(admin);
    await createClientWithKey(await signIn(server, admin));

    assert.deepEqual((await admin.get('/clients')).items, [client]);
  });

  it('returns the first response before any business rule', async () => {
    const invoice = await issueWithKey(admin, await createDraft(admin));
    await admin.post(`/invoices/${invoice.id}/cancel`);

    assert.deepEqual(await issueWithKey(admin, invoice), invoice);
  });

  it('answers a repeated delete with 204', async () => {
    const {id} = await createDraft(admin);
    const deleteDraft = () =>
      admin.send('DELETE', `/documents/${id}`, undefined, HEADERS);
    await deleteDraft();

    assert.equal((await deleteDraft()).status, 204);
  });

  it('rejects the key with another body', async () => {
    await createClientWithKey(admin);

    await assert.rejects(createClientWithKey(admin, 'Marina'), {
      status: 409,
      code: 'idempotency_key_reused',
    });
  });

  it('rejects the key on another record', async () => {
    await issueWithKey(admin, await createDraft(admin));

    await assert.rejects(issueWithKey(admin, await createDraft(admin)), {
      status: 409,
      code: 'idempotency_key_reused',
    });
  });

  it('stores no refusal', async () => {
    const draft = await createDraft(admin, {date: '2027-01-08'});
    await assert.rejects(issueWithKey(admin, draft), {status: 422});
    await admin.patch(`/documents/${draft.id}`, {date: '2027-01-07'});

    assert.equal((await issueWithKey(admin, draft)).status, 'issued');
  });

  it('keeps keys separate per member', async () => {
    const manager = await addMember(server, admin, 'manager');

    assert.notEqual(
      (await createClientWithKey(manager)).id,
      (await createClientWithKey(admin)).id,
    );
  });

  it('checks access before returning a stored response', async () => {
    const manager = await addMember(server, admin, 'manager');
    await createClientWithKey(manager);
    await admin.patch(`/members/${manager.member.id}`, {role: 'member'});

    await assert.rejects(createClientWithKey(manager), {status: 403});
  });
});
