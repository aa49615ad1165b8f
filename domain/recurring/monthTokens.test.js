import assert from 'node:assert/strict';
import {test} from 'node:test';
import {expandMonths, tokeniseMonths} from './monthTokens.js';

const DATE = '2027-01-31';

test('tokens become the month of the run and the one before', () => {
  const lines = [{description: 'Fee for {Month}, ads for {previous month}'}];

  assert.deepEqual(expandMonths(lines, DATE), [
    {description: 'Fee for January 2027, ads for December 2026'},
  ]);
});

for (const [description, expected = description] of [
  ['Retainer for January', 'Retainer for {month}'],
  ['Retainer, January 2027', 'Retainer, {month}'],
  ['Ads in December, 2026', 'Ads in {previous month}'],
  ['1 January to 31st January'],
  ['January 15 workshop'],
  ['Arrears of January 2026'],
]) {
  test(`"${description}" is tokenised as "${expected}"`, () => {
    assert.deepEqual(tokeniseMonths([{description}], DATE), [
      {description: expected},
    ]);
  });
}
