import assert from 'node:assert/strict';
import {test} from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import _ from 'lodash';
import {applyDiscountPercent} from '../documents/percentDiscount.js';
import {calculateTotals} from '../documents/totals.js';
import {fromPaise, sumMoneyBy, ZERO} from '../money.js';
import {lineSchema} from '../schemas/documents.js';
import {applyRemainder, buildStageFields} from './stageInvoices.js';

const GOODS_CODE = '4911';
const SERVICE_CODE = '998311';

const addTotals = charges => ({
  ...charges,
  ...calculateTotals({...charges, taxTreatment: 'inter_state'}),
});

const buildQuote = ({lines, percents = [30, 40, 30], discountPercent}) =>
  addTotals(
    applyDiscountPercent({
      currency: 'INR',
      discount: ZERO,
      discountPercent,
      lines: lines.map(line => ({description: 'Work', gstRate: '18', ...line})),
      stages: percents.map(percent => ({name: 'Stage', percent})),
    }),
  );

function billStages(quote, stageIndexes) {
  const drafts = [];
  for (const stageIndex of stageIndexes) {
    const fields = buildStageFields(quote, stageIndex, drafts);
    drafts.push(addTotals({...fields, currency: 'INR', status: 'draft'}));
  }
  return drafts;
}

const SERVICE_QUOTE = buildQuote({
  lines: [{hsnSac: SERVICE_CODE, qty: '1', unitPrice: '100000.01'}],
});

test('the last stage takes the odd paisa', () => {
  assert.deepEqual(_.map(billStages(SERVICE_QUOTE, [0, 1, 2]), 'subtotal'), [
    '30000.00',
    '40000.00',
    '30000.01',
  ]);
});

test('the remainder goes to the stage that is billed last', () => {
  assert.equal(billStages(SERVICE_QUOTE, [2, 0, 1])[2].subtotal, '40000.01');
});

test('goods keep their price, and bill a share of their quantity', () => {
  const quote = buildQuote({
    lines: [{hsnSac: GOODS_CODE, qty: '1000', unitPrice: '18.50'}],
  });

  const [{lines}] = billStages(quote, [0]);

  assert.deepEqual(
    lines.map(({qty, unitPrice}) => [qty, unitPrice]),
    [['300', '18.50']],
  );
});

const MIXED_QUOTE = buildQuote({
  lines: [
    {
      description: 'Design',
      hsnSac: SERVICE_CODE,
      qty: '1',
      unitPrice: '10000.00',
    },
    {description: 'Kiosk', hsnSac: GOODS_CODE, qty: '1', unitPrice: '90000.00'},
  ],
  percents: [30, 70],
});

/** Returns the last stage's draft, after `getChanges(lines)` has edited the first's. */
function billAfterEdit(getChanges) {
  const [first] = billStages(MIXED_QUOTE, [0]);
  const edited = addTotals({...first, ...getChanges(first.lines)});
  return addTotals(buildStageFields(MIXED_QUOTE, 1, [edited]));
}

const listAmounts = ({lines}) => _.map(lines, 'taxable');

const lowerDesignPrice = ([design, kiosk]) => ({
  lines: [{...design, unitPrice: '1000.00'}, kiosk],
});

test('the last stage makes up for an edited price', () => {
  assert.deepEqual(listAmounts(billAfterEdit(lowerDesignPrice)), [
    '9000.00',
    '63000.00',
  ]);
});

test('a line that is not its percentage is named the balance', () => {
  assert.equal(
    billAfterEdit(lowerDesignPrice).lines[0].description,
    'Design\nStage: balance of ₹10,000.00',
  );
});

test('the last stage bills the whole of a line that was removed', () => {
  const {lines} = billAfterEdit(([design]) => ({lines: [design]}));

  assert.deepEqual([lines[1].qty, lines[1].unitPrice], ['1', '90000.00']);
});

test('the last stage omits a line that was billed in full', () => {
  const last = billAfterEdit(([design, kiosk]) => ({
    lines: [design, {...kiosk, qty: '1'}],
  }));

  assert.deepEqual(listAmounts(last), ['7000.00']);
});

test('the last stage takes the rest after lines are replaced by one sum', () => {
  const last = billAfterEdit(([design]) => ({
    lines: [{...design, description: 'Advance', unitPrice: '25000.00'}],
  }));

  assert.equal(last.subtotal, '75000.00');
});

test('an added line changes no other stage', () => {
  const last = billAfterEdit(lines => ({
    lines: [...lines, {...lines[0], description: 'Extra page'}],
  }));

  assert.equal(last.subtotal, '70000.00');
});

test('a discount on one stage changes no other', () => {
  assert.equal(
    billAfterEdit(() => ({discount: '5000.00'})).subtotal,
    '70000.00',
  );
});

const keepLines = lines => ({lines});

/** Drafts both stages, edits the last and then the first, and returns the last. */
function editAfterBilling(getFirstChanges, getLastChanges = keepLines) {
  const [first, last] = billStages(MIXED_QUOTE, [0, 1]);
  return addTotals(
    applyRemainder(MIXED_QUOTE, {...last, ...getLastChanges(last.lines)}, [
      {...first, ...getFirstChanges(first.lines)},
    ]),
  );
}

const billWholeKiosk = ([design, kiosk]) => ({
  lines: [design, {...kiosk, qty: '1'}],
});

for (const [edit, getChanges] of Object.entries({
  'an edited price': lowerDesignPrice,
  'a removed line': ([design]) => ({lines: [design]}),
  'a line billed in full': billWholeKiosk,
})) {
  test(`a drafted last stage follows ${edit} as an undrafted one does`, () => {
    assert.deepEqual(
      editAfterBilling(getChanges).lines,
      billAfterEdit(getChanges).lines,
    );
  });
}

test('a drafted last stage gets back a line that is no longer billed in full', () => {
  const [first, last] = billStages(MIXED_QUOTE, [0, 1]);

  const restored = applyRemainder(
    MIXED_QUOTE,
    editAfterBilling(billWholeKiosk),
    [first],
  );

  assert.deepEqual(addTotals(restored).lines, last.lines);
});

test('a drafted last stage keeps its own wording and added lines', () => {
  const {lines} = editAfterBilling(lowerDesignPrice, ([design, kiosk]) => ({
    lines: [
      {...design, description: 'Final design'},
      {...design, description: 'Extra page', unitPrice: '500.00'},
      {...kiosk, description: 'Kiosk'},
    ],
  }));

  assert.deepEqual(_.map(lines, 'description'), [
    'Final design',
    'Extra page',
    'Kiosk',
  ]);
  assert.deepEqual(listAmounts({lines}), ['9000.00', '500.00', '63000.00']);
});

test('a drafted last stage keeps a price that the user set', () => {
  const last = editAfterBilling(lowerDesignPrice, lowerDesignPrice);

  assert.deepEqual(listAmounts(last), ['1000.00', '63000.00']);
});

test('a drafted last stage lowers a discount that its lines no longer cover', () => {
  const last = editAfterBilling(billWholeKiosk, () => ({discount: '20000.00'}));

  assert.equal(last.discount, '7000.00');
});

const lineArbitrary = fc.record({
  hsnSac: fc.constantFrom(GOODS_CODE, SERVICE_CODE),
  qty: fc
    .integer({min: 1000, max: 5_000_000})
    .map(thousandths => String(thousandths / 1000)),
  unitPrice: fc.nat(10_000_000).map(fromPaise),
});

const percentsArbitrary = fc
  .uniqueArray(fc.integer({min: 1, max: 99}), {maxLength: 5})
  .map(bounds =>
    _.sortBy([...bounds, 100]).map(
      (bound, index, sorted) => bound - (sorted[index - 1] ?? 0),
    ),
  );

const quoteArbitrary = fc
  .record({
    lines: fc.array(lineArbitrary, {minLength: 1, maxLength: 4}),
    percents: percentsArbitrary,
    discountPercent: fc.nat(60),
  })
  .map(buildQuote);

const assertForAllQuotes = assertLines =>
  fc.assert(
    fc.property(quoteArbitrary, quote => {
      const drafts = billStages(quote, _.rangeRight(quote.stages.length));
      assertLines(_.flatMap(drafts, 'lines'), quote);
    }),
    {seed: 19, numRuns: 200},
  );

test('the stages of any quote add up to its taxable value', () =>
  assertForAllQuotes((lines, quote) =>
    assert.equal(sumMoneyBy(lines, 'taxable'), quote.subtotal),
  ));

test('the stages of any quote add up to its quantity of goods', () => {
  const sumGoods = lines =>
    _.filter(lines, {hsnSac: GOODS_CODE})
      .reduce((sum, {qty}) => sum.plus(qty), Big(0))
      .toFixed();

  assertForAllQuotes((lines, quote) =>
    assert.equal(sumGoods(lines), sumGoods(quote.lines)),
  );
});

test('the editor accepts every line of a stage', () =>
  assertForAllQuotes(lines =>
    assert.ok(lines.every(line => lineSchema.safeParse(line).success)),
  ));
