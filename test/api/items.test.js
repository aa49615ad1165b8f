import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {buildLine, createDraft, createItem} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

describeApi('items', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  for (const fields of [
    {kind: 'service', hsnSac: '12'},
    {kind: 'service', hsnSac: '847130'},
    {kind: 'product', hsnSac: '84713'},
  ]) {
    it(`refuses code ${fields.hsnSac} for a ${fields.kind}`, () =>
      assertFieldError(createItem(admin, fields), 'hsnSac'));
  }

  it('refuses to make a service of a product that keeps its HSN code', async () => {
    const {id} = await createItem(admin, {kind: 'product', hsnSac: '8471'});

    await assertFieldError(
      admin.patch(`/items/${id}`, {kind: 'service'}),
      'hsnSac',
    );
  });

  it('edits an item whose stored code is no longer accepted', async () => {
    const item = await createItem(admin, {kind: 'service'});
    await server.parts.store.items.update({...item, hsnSac: '12'});

    assertFields(await admin.patch(`/items/${item.id}`, {active: false}), {
      active: false,
      hsnSac: '12',
    });
  });

  it('returns decimals as strings', async () => {
    const {id} = await createItem(admin, {
      unitPrice: '₹1,250.5',
      gstRate: 0.25,
    });

    assertFields(await admin.get(`/items/${id}`), {
      unitPrice: '1250.50',
      gstRate: '0.25',
    });
  });

  for (const [field, value] of Object.entries({
    name: ' ',
    kind: 'other',
    unitPrice: '',
    hsnSac: 'SAC',
    gstRate: 101,
  })) {
    it(`rejects ${field}="${value}"`, () =>
      assertFieldError(createItem(admin, {[field]: value}), field));
  }

  it('changes only the fields that are sent', async () => {
    const item = await createItem(admin, {active: false});
    await admin.patch(`/items/${item.id}`, {unit: 'day'});

    assert.deepEqual(await admin.get(`/items/${item.id}`), {
      ...item,
      version: 2,
      unit: 'day',
    });
  });

  it('filters and counts deactivated items', async () => {
    const active = await createItem(admin);
    const {id} = await createItem(admin);
    await admin.patch(`/items/${id}`, {active: false});

    assert.deepEqual((await admin.get('/items?active=true')).items, [active]);
    assert.deepEqual(await admin.get('/items/counts'), {
      active: 1,
      inactive: 1,
    });
  });

  it('changes no draft when edited', async () => {
    const {id: itemId, unit} = await createItem(admin);
    const draft = await createDraft(admin, {
      lines: [buildLine({itemId, unit})],
    });
    await admin.patch(`/items/${itemId}`, {
      unit: 'day',
      unitPrice: 5,
      gstRate: 5,
    });

    assert.deepEqual(await admin.get(`/documents/${draft.id}`), draft);
  });
});
