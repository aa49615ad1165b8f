import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {createClient, createDraft} from '../support/billing.js';
import {uploadFile} from '../support/media.js';
import {describeApi} from '../support/suites.js';

describeApi("a draft's version", server => {
  let admin, draft;

  beforeEach(async () => {
    admin = await createAdmin(server);
    draft = await createDraft(admin);
  });

  const issueSeenVersion = () =>
    admin.post(`/invoices/${draft.id}/issue`, {expectedVersion: draft.version});

  it('keeps it from being issued to a client that the user has not seen', async () => {
    const client = await createClient(admin, {name: 'Other'});
    await admin.patch(`/documents/${draft.id}`, {clientId: client.id});

    await assert.rejects(issueSeenVersion(), {
      status: 409,
      code: 'record_changed',
    });
  });

  it("changes when its tax follows the client's new state", async () => {
    await admin.patch(`/clients/${draft.clientId}`, {stateCode: '27'});

    await assert.rejects(issueSeenVersion(), {code: 'record_changed'});
  });

  it('does not change when its PDF is attached', async () => {
    const pdf = await admin.get(`/documents/${draft.id}/pdf`);
    await admin.patch(`/documents/${draft.id}`, {
      pdfUrl: await uploadFile(admin, pdf),
    });

    assert.equal((await issueSeenVersion()).status, 'issued');
  });

  it('is in its list row', async () => {
    await admin.patch(`/documents/${draft.id}`, {terms: 'Pay by NEFT.'});

    assert.equal((await admin.get('/documents')).items[0].version, 2);
  });
});
