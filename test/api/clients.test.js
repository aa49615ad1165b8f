import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createClient, createDraft, createInvoice} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

const CONTACT = {
  contactName: 'Ravi Menon',
  email: ' Ravi@Kaveri.Example',
  phone: '98765 43210',
  gstin: '29 aagcb7383j-1z4',
};

describeApi('clients', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  it('normalises contact fields', async () => {
    assertFields(await createClient(admin, CONTACT), {
      email: 'ravi@kaveri.example',
      phone: '+919876543210',
      gstin: '29AAGCB7383J1Z4',
    });
  });

  it('accepts a GSTIN with a wrong check character', async () => {
    const gstin = '29AAGCB7383J1Z5';

    assertFields(await createClient(admin, {gstin}), {gstin});
  });

  it("rejects a state that differs from the GSTIN's", async () => {
    const {id} = await createClient(admin, CONTACT);

    await assertFieldError(
      admin.patch(`/clients/${id}`, {stateCode: '27'}),
      'gstin',
    );
  });

  it('keeps the id that a create brings', async () => {
    const id = randomUUID();

    assertFields(await createClient(admin, {id}), {id});
  });

  it('rejects an id that is in use', async () => {
    const {id} = await createClient(admin);

    await assert.rejects(createClient(admin, {id}), {
      status: 409,
      code: 'duplicate_record',
    });
  });

  it('clears a blank field and keeps the others', async () => {
    const client = await createClient(admin, {...CONTACT, archived: true});
    await admin.patch(`/clients/${client.id}`, {phone: ''});

    assert.deepEqual(await admin.get(`/clients/${client.id}`), {
      ...client,
      version: 2,
      phone: null,
    });
  });

  it('filters and counts archived clients', async () => {
    await createClient(admin);
    const archived = await createClient(admin, {archived: true});

    assert.deepEqual((await admin.get('/clients?archived=true')).items, [
      archived,
    ]);
    assert.deepEqual(await admin.get('/clients/counts'), {
      active: 1,
      archived: 1,
    });
  });

  it('leaves drafts and cancelled invoices out of balanceDue', async () => {
    const {clientId} = await createInvoice(admin);
    await createDraft(admin, {clientId});
    const cancelled = await createInvoice(admin, {clientId});
    await admin.post(`/invoices/${cancelled.id}/cancel`);

    assert.equal(
      (await admin.get(`/clients/${clientId}`)).balanceDue,
      '2360.00',
    );
  });

  for (const q of [
    'ORGANIC',
    'menon',
    'ravi@',
    'aagcb',
    '43210',
    '98765 43210',
    '+91 98765-43210',
    '098765 43210',
  ]) {
    it(`finds a client by q=${q}`, async () => {
      await createClient(admin, {name: 'Marina', phone: '91234 56789'});
      const {id} = await createClient(admin, CONTACT);

      const {items} = await admin.get(`/clients?q=${encodeURIComponent(q)}`);

      assert.deepEqual(_.map(items, 'id'), [id]);
    });
  }
});
