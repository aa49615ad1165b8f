import fc from 'fast-check';
import _ from 'lodash';

const SEED = 20270107;
const NESTING_DEPTH = 20_000;
const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** Returns the same `count` values for the same `seedOffset`. */
export const generateValues = (arbitrary, count, seedOffset = 0) =>
  fc.sample(arbitrary, {seed: SEED + seedOffset, numRuns: count});

const WRONG_TYPES = [
  null,
  true,
  [],
  [null],
  [[]],
  {},
  {toString: 1},
  {length: 1e9},
];
const NUMBERS = [0, -1, 0.001, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e308, 1e9, 1e10];
const MAPS = [
  {[NIL_ID]: 1},
  {'99-00': 99999999},
  {name: 2 ** 31},
  {constructor: 0},
];
const NUMBER_TEXTS = ['NaN', '1e999999999', '9'.repeat(400)];
const TEXTS = [
  '',
  'a\0b',
  '\ud800',
  '\u200b',
  `'"%_\\\r\n{{x}}$1 😀`,
  '__proto__',
  'x'.repeat(10_000),
];
const DATES = [
  '2027-02-30',
  '0000-00-00',
  '+275760-09-13',
  '2000-01-01',
  '2099-12-31',
  '2099-12',
  '2027-13',
];
const INSTANTS = [
  '2027-01-07T24:61:00Z',
  '2000-01-01T00:00:00+23:59',
  '2099-12-31T23:59:59.999999999-23:59',
];
const IDS = [
  NIL_ID,
  `${NIL_ID}_2027-W01`,
  `${NIL_ID}_2027-W54`,
  `/media/${NIL_ID}`,
];

const encodeCursor = fields =>
  Buffer.from(
    JSON.stringify({
      id: NIL_ID,
      memberId: NIL_ID,
      name: 'a',
      date: '2027-01-07',
      startDate: '2027-01-07',
      createdAt: '2027-01-07T00:00:00Z',
      order: 1,
      balanceDue: '1.00',
      ...fields,
    }),
  ).toString('base64url');

const CURSORS = [
  ...INSTANTS.map(createdAt => ({createdAt})),
  {name: 'a\0b'},
  {order: 1e308},
  {order: 5e-324},
  {balanceDue: `${'9'.repeat(20)}.99`},
].map(encodeCursor);

const toJson = value => JSON.stringify(value);

const DEEP_ARRAY = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const DEEP_OBJECT = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`;

// These are JSON texts, because JSON.stringify cannot write the last four.
const BAD_JSON = [
  ...[WRONG_TYPES, MAPS, NUMBERS, TEXTS].flat().map(toJson),
  ...generateValues(fc.json(), 4),
  '1e999',
  '{"__proto__":{"role":"admin"}}',
  DEEP_ARRAY,
  DEEP_OBJECT,
];

export const toBadValue = json => ({json, value: JSON.parse(json)});
const BAD_VALUES = BAD_JSON.map(toBadValue);
const BAD_FORMATS = [NUMBER_TEXTS, DATES, INSTANTS, IDS]
  .flat()
  .map(toJson)
  .map(toBadValue);
const BAD_CURSORS = CURSORS.map(toJson).map(toBadValue);

/** Returns `{json, value}` for each value to try. A bad date or id is ordinary text to a free-text field. */
export const listBadValues = ({path, isFreeText} = {}) => [
  ...BAD_VALUES,
  ...(isFreeText ? [] : BAD_FORMATS),
  ...(path === 'after' ? BAD_CURSORS : []),
];

export const BAD_BODIES = [
  '{"a":',
  'null',
  '[]',
  '"text"',
  '\0',
  DEEP_ARRAY,
  DEEP_OBJECT,
  `a${'[b]'.repeat(100)}=1`,
];

export const BAD_BODY_HEADERS = [
  {'Content-Encoding': 'gzip'},
  {'Content-Type': 'application/json; charset=klingon'},
  {'Content-Type': 'multipart/form-data'},
  {'Idempotency-Key': 'k'.repeat(5000)},
];

/** Already percent-encoded. */
export const BAD_PATH_SEGMENTS = [
  '%00',
  '%E0%A4',
  '..%2F..%2Fpackage.json',
  '__proto__',
  'x'.repeat(5000),
  ..._.initial(IDS),
];

/** Returns copies of `bytes` that are cut short or have a byte replaced. */
export function corruptFile(bytes) {
  const edits = generateValues(
    fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)),
    12,
  );
  return edits.flatMap(([index, byte]) => [
    bytes.subarray(0, index),
    Buffer.from(bytes).fill(byte, index, index + 1),
  ]);
}
