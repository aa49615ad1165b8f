import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

const FIELDS = {
  name: 'D’Souza Café Pvt. Ltd.',
  gstin: '27AAPFU0939F1ZV',
  stateCode: '27',
};

describeApi('duplicate clients', server => {
  let admin, client;

  beforeEach(async () => {
    admin = await createAdmin(server);
    client = await createClient(admin, FIELDS);
  });

  async function listDuplicateIds(query, api = admin) {
    const {items} = await api.get(
      `/clients/duplicates?${new URLSearchParams(query)}`,
    );
    return items.map(({id}) => id);
  }

  for (const name of [
    "d'souza  café PVT LTD",
    'DSouza Cafe\u0301,\u00A0Pvt Ltd',
  ]) {
    it(`include the same name typed as "${name}"`, async () => {
      assert.deepEqual(await listDuplicateIds({name}), [client.id]);
    });
  }

  it('include another name with the same GSTIN', async () => {
    assert.deepEqual(
      await listDuplicateIds({name: 'Pune branch', gstin: FIELDS.gstin}),
      [client.id],
    );
  });

  it('include an archived client', async () => {
    await admin.patch(`/clients/${client.id}`, {archived: true});

    assert.deepEqual(await listDuplicateIds({name: FIELDS.name}), [client.id]);
  });

  it('exclude a name that only contains the new one', async () => {
    assert.deepEqual(await listDuplicateIds({name: 'D’Souza'}), []);
  });

  it("exclude another organisation's clients", async () => {
    assert.deepEqual(
      await listDuplicateIds({name: FIELDS.name}, await createAdmin(server)),
      [],
    );
  });

  it('are accepted by the API', async () => {
    assert.notEqual((await createClient(admin, FIELDS)).id, client.id);
  });
});
