import assert from 'node:assert/strict';
import {it} from 'node:test';
import {calculateCheckCharacter} from './gstin.js';
import {findDocumentProblems, findSellerProblems} from './problems.js';

const SELLER_GSTIN = '27AAPFU0939F1ZV';
const LINE = {hsnSac: '998311', gstRate: '18'};

const completeGstin = prefix => `${prefix}${calculateCheckCharacter(prefix)}`;

const listCodes = ({buyerGstin, ...line}) =>
  findDocumentProblems({
    sellerGstin: SELLER_GSTIN,
    buyerGstin,
    lines: [{...LINE, ...line}],
  }).map(({code}) => code);

for (const [description, fields, expected] of [
  ['an unregistered buyer', {}, []],
  ['a tax deductor', {buyerGstin: completeGstin('29BLRA12345B1D')}, []],
  ['a UN body', {buyerGstin: completeGstin('0717UNO00157UN')}, []],
  [
    'a wrong check character',
    {buyerGstin: '27AAPFU0939F1ZA'},
    ['buyer_gstin_mistyped'],
  ],
  [
    'a letter among the digits of the PAN',
    {buyerGstin: completeGstin('27AAPFUO939F1Z')},
    ['buyer_gstin_mistyped'],
  ],
  ['the seller as buyer', {buyerGstin: SELLER_GSTIN}, ['buyer_gstin_own']],
  ['no HSN for a consumer', {hsnSac: null}, ['hsn_omitted']],
  [
    'no HSN for a registered buyer',
    {hsnSac: null, buyerGstin: '29AAGCB7383J1Z4'},
    ['hsn_missing'],
  ],
  ['a 2-digit HSN', {hsnSac: '99'}, ['hsn_length']],
  ['a 5-digit HSN', {hsnSac: '99831'}, ['hsn_length']],
  ['a 9% rate', {gstRate: '9'}, ['rate_unlawful']],
]) {
  it(`finds [${expected}] for ${description}`, () => {
    assert.deepEqual(listCodes(fields), expected);
  });
}

it('keeps the line numbers after a skipped line', () => {
  const lines = [null, LINE, {...LINE, hsnSac: ''}];

  assert.deepEqual(findDocumentProblems({lines}), [
    {code: 'hsn_omitted', lineNumbers: [3]},
  ]);
});

it('finds a mistyped seller GSTIN', () => {
  const gstin = '27AAPFU0939F1ZA';

  assert.deepEqual(findSellerProblems(gstin), [
    {code: 'seller_gstin_mistyped', gstin},
  ]);
});
