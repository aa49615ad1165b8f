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
