import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {
  createClient,
  createDraft,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

describeApi('search', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const listIds = async path => _.map((await admin.get(path)).items, 'id');

  async function createPayment(api, {clientName, reference}) {
    const client = await createClient(api, {name: clientName});
    const invoice = await createInvoice(api, {clientId: client.id});
    return recordPayment(api, invoice, {reference});
  }

  async function createDocumentsOfRenamedClient() {
    const {id: clientId} = await createClient(admin, {name: 'Lotus Agro'});
    const invoice = await createInvoice(admin, {clientId});
    const draft = await createDraft(admin, {clientId});
    await admin.patch(`/clients/${clientId}`, {name: 'Zenith Agro'});
    return {invoice, draft};
  }

  it("finds only a draft by its client's new name", async () => {
    const {draft} = await createDocumentsOfRenamedClient();

    assert.deepEqual(await listIds('/documents?q=zenith'), [draft.id]);
  });

  it('finds only an issued invoice by its printed name', async () => {
    const {invoice} = await createDocumentsOfRenamedClient();

    assert.deepEqual(await listIds('/documents?q=lotus'), [invoice.id]);
  });

  it('pages through payments that match in different fields', async () => {
    const byNumber = await createPayment(admin, {clientName: 'Lotus'});
    const byName = await createPayment(admin, {clientName: 'Depot 0001'});
    await createPayment(admin, {clientName: 'Orion'});
    const byReference = await createPayment(admin, {
      clientName: 'Zenith',
      reference: 'UTR0001',
    });

    const {items, next} = await admin.get('/payments?q=0001&limit=2');
    const laterIds = await listIds(`/payments?q=0001&limit=2&after=${next}`);

    assert.deepEqual(
      [..._.map(items, 'id'), ...laterIds],
      [byReference.id, byName.id, byNumber.id],
    );
  });

  it('lists a payment that matches in two fields once', async () => {
    const {id} = await createPayment(admin, {
      clientName: 'Lotus',
      reference: 'LOTUS-7',
    });

    assert.deepEqual(await listIds('/payments?q=lotus'), [id]);
  });

  for (const resource of ['payments', 'receipts']) {
    it(`finds ${resource} by a word of the client and a shorter one of the reference`, async () => {
      await createPayment(admin, {clientName: 'Lotus', reference: 'CHQ-X'});
      await createPayment(admin, {clientName: 'Orion', reference: 'CHQ-Y'});

      const {items} = await admin.get(`/${resource}?q=chq+lotus`);

      assert.deepEqual(_.map(items, 'reference'), ['CHQ-X']);
    });
  }

  for (const resource of ['clients', 'documents', 'payments']) {
    it(`finds no ${resource} of another organisation`, async () => {
      await createPayment(await createAdmin(server), {
        clientName: 'Depot 0001',
        reference: 'UTR0001',
      });

      assert.deepEqual(await listIds(`/${resource}?q=0001`), []);
    });
  }
});
