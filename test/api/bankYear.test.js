import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import _ from 'lodash';
import {gradeSecondHalf, gradeYear} from '../support/bankYear/gradeYear.js';

const {payments, unrelated} = gradeYear(1);

describe('a generated year of 500 deposits', () => {
  it('has the right first suggestion for 95% of client payments', () => {
    assert.equal(payments.length, 450);
    assert.ok(_.filter(payments, 'isFirstRight').length >= 0.95 * 450);
  });

  it('marks no wrong suggestion as certain once payers are remembered', () => {
    const grades = Object.values(gradeSecondHalf(1)).flat();

    assert.deepEqual(
      _.filter(grades, {isCertain: true, isFirstRight: false}),
      [],
    );
  });

  it('marks no wrong suggestion as certain', () => {
    const grades = [...payments, ...unrelated];

    assert.deepEqual(
      _.filter(grades, {isCertain: true, isFirstRight: false}),
      [],
    );
  });
});
