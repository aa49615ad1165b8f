import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listTaxCharges} from './breakdown.js';
import {
  addClientDependents,
  buildNewFormValues,
  documentFormSchema,
  toFormValues,
} from './form.js';
import {calculateFormTotals} from './formTotals.js';

const organisation = {gstin: '29AAKFT4821M1ZL', stateCode: '29', termsDays: 30};
const client = {id: '01a2f4e9-ad64-7004-8727-68415713168f', stateCode: '29'};

const buildLine = fields => ({
  description: 'Consulting',
  qty: '1',
  unitPrice: '1,000',
  gstRate: '18',
  ...fields,
});

const buildValues = fields => ({
  ...buildNewFormValues({
    type: 'invoice',
    organisation,
    client,
    today: '2027-01-07',
  }),
  lines: [buildLine()],
  ...fields,
});

test('a line with an invalid price adds nothing to the live total', () => {
  const values = buildValues({
    lines: [buildLine(), buildLine({unitPrice: '1,'})],
  });

  assert.equal(calculateFormTotals(values, organisation).total, '1180.00');
});

test('a discount above the lines is left out of the live total', () => {
  const values = buildValues({discount: '1001'});

  assert.equal(calculateFormTotals(values, organisation).total, '1180.00');
});

test('a percentage discount is parsed as rupees, rounded half up', () => {
  const values = buildValues({
    lines: [buildLine({unitPrice: '100.05'})],
    discount: '10%',
    discountUnit: 'percent',
  });

  assert.equal(documentFormSchema.parse(values).discount, '10.01');
});

test('a percentage discount reopens as a percentage', () => {
  const fields = documentFormSchema.parse(
    buildValues({discount: '10%', discountUnit: 'percent'}),
  );

  const {discount, discountUnit} = toFormValues(fields);

  assert.deepEqual([discount, discountUnit], ['10', 'percent']);
});

test('tax charges halve each rate and omit the zero rate', () => {
  const values = buildValues({
    lines: [buildLine({gstRate: '0'}), buildLine({gstRate: '0.25'})],
  });

  assert.deepEqual(listTaxCharges(calculateFormTotals(values, organisation)), [
    {name: 'CGST', rate: '0.125', amount: '1.25'},
    {name: 'SGST', rate: '0.125', amount: '1.25'},
  ]);
});

test('a changed client is sent with the unchanged place of supply', () => {
  const fields = {clientId: 'second', placeOfSupply: '29', terms: null};

  assert.deepEqual(addClientDependents({clientId: 'second'}, fields), {
    clientId: 'second',
    placeOfSupply: '29',
  });
});
