import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {
  activateAccount,
  addMember,
  createAdmin,
  generateGstin,
  registerOwnerEmail,
} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createDraft} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

const SETUP = {name: 'Studio', stateCode: '29', address: '1 MG Road'};

describeApi('organisation', server => {
  it('fills in defaults', async () => {
    const admin = await createAdmin(server);

    assertFields(await admin.get('/organisation'), {
      fyStartMonth: 4,
      invoicePrefix: 'INV',
      termsDays: 30,
      taxRates: ['0', '5', '12', '18', '28'],
    });
  });

  it('makes the owner its admin, with the same token', async () => {
    const admin = await createAdmin(server, {adminName: 'Asha Rao'});

    assertFields(admin.member, {name: 'Asha Rao', role: 'admin'});
  });

  it('requires setup before any module', async () => {
    const owner = await activateAccount(server, registerOwnerEmail(server));

    await assert.rejects(owner.get('/clients'), {
      status: 403,
      code: 'organisation_required',
    });
  });

  it('rejects setup by an address that left OWNER_EMAILS', async () => {
    const owner = await activateAccount(server, registerOwnerEmail(server));
    _.pull(server.parts.settings.ownerEmails, owner.email);

    await assert.rejects(owner.post('/organisation', SETUP), {status: 403});
  });

  it('rejects a second setup', async () => {
    const admin = await createAdmin(server);

    await assert.rejects(admin.post('/organisation', SETUP), {
      status: 409,
      code: 'organisation_exists',
    });
  });

  it('sets up a GSTIN once', async () => {
    const gstin = generateGstin('29');
    await createAdmin(server, {gstin});

    await assert.rejects(createAdmin(server, {gstin: gstin.toLowerCase()}), {
      status: 409,
      code: 'gstin_taken',
    });
  });

  it('changes only the fields that are sent', async () => {
    const admin = await createAdmin(server, {
      termsDays: 7,
      upiId: 'studio@okbank',
      taxRates: [18],
    });
    const original = await admin.get('/organisation');

    assert.deepEqual(await admin.patch('/organisation', {name: 'Renamed'}), {
      ...original,
      version: 2,
      name: 'Renamed',
    });
  });

  for (const [changes, field] of [
    [{stateCode: '27'}, 'gstin'],
    [{bankAccountNumber: '50200012345678'}, 'bankIfsc'],
    [{upiId: 'studio'}, 'upiId'],
    [{termsDays: ''}, 'termsDays'],
  ]) {
    it(`rejects ${JSON.stringify(changes)} at ${field}`, async () => {
      const admin = await createAdmin(server);

      await assertFieldError(admin.patch('/organisation', changes), field);
    });
  }

  it('recalculates drafts when it gains a GSTIN', async () => {
    const admin = await createAdmin(server, {gstin: null});
    const {id} = await createDraft(admin);
    await admin.patch('/organisation', {gstin: generateGstin('29')});

    assert.equal((await admin.get(`/documents/${id}`)).total, '2360.00');
  });

  it('hides bank details, rates and numbering from members', async () => {
    const member = await addMember(server, await createAdmin(server), 'member');

    assert.deepEqual(Object.keys(await member.get('/organisation')).sort(), [
      'address',
      'fyStartMonth',
      'gstin',
      'id',
      'logoUrl',
      'name',
      'stateCode',
    ]);
  });
});
