import {fromPaise, toPaise} from '@kaambahi/domain/money';
import _ from 'lodash';
import {DEPOSIT, WITHDRAWAL} from './statementAmounts.js';

const MAX_LISTED_BREAK_COUNT = 20;
const DEPOSIT_NARRATION =
  /\b(NEFT|RTGS|IMPS|UPI|ACH)\W{1,3}CR\b|^BY (TRANSFER|CASH|CLEARING)/i;
const WITHDRAWAL_NARRATION =
  /\b(NEFT|RTGS|IMPS|UPI|ACH)\W{1,3}DR[-/]|^TO (TRANSFER|CASH|CLEARING)/i;

/** Lists the orders in which the bank may have posted `entries`, likeliest first. */
function listOrders(entries) {
  const dates = _.compact(_.map(entries, 'date'));
  const orders = [entries, [...entries].reverse()];
  const [likeliest, opposite] =
    dates[0] > _.last(dates) ? orders.reverse() : orders;
  // Some banks list the newest day first, but each day's oldest transaction first.
  return [likeliest, _.sortBy(likeliest, 'date'), _.sortBy(opposite, 'date')];
}

/** Splits `entries` at each balance. A step with an unread amount proves nothing, and is left out. */
function listSteps(entries) {
  const steps = [];
  let previousBalance = null;
  let stepEntries = [];
  for (const entry of entries) {
    stepEntries.push(entry);
    if (entry.balance === null) {
      continue;
    }
    if (previousBalance !== null && _.every(stepEntries, 'amount')) {
      const change = toPaise(entry.balance) - toPaise(previousBalance);
      steps.push({entries: stepEntries, change});
    }
    previousBalance = entry.balance;
    stepEntries = [];
  }
  return steps;
}

const sumMovements = ({entries}, sign) =>
  sign * _.sumBy(entries, entry => entry.direction * toPaise(entry.amount));

/** True if the step's change gives the direction of its one entry, which states none. */
const provesDirection = ({entries: [entry, ...others], change}) =>
  others.length === 0 &&
  !entry.isStated &&
  change !== 0 &&
  Math.abs(change) === toPaise(entry.amount);

const isBalanced = (step, sign) =>
  provesDirection(step) || step.change === sumMovements(step, sign);

/** Returns the `steps` of the best order, and `sign`: -1 if the stated deposits lower the balance. */
function findBestFit(entries, {opening, closing}) {
  const stepLists = listOrders(entries).map(order =>
    listSteps(_.compact([opening, ...order, closing])),
  );
  const fits = [1, -1].flatMap(sign =>
    stepLists.map(steps => ({
      sign,
      steps,
      balancedCount: steps.filter(step => isBalanced(step, sign)).length,
    })),
  );
  // One step among many can balance by chance.
  const isCredible = ({sign, steps, balancedCount}) =>
    sign === 1 || balancedCount >= Math.min(2, steps.length / 2);
  return _.maxBy(fits.filter(isCredible), 'balancedCount');
}

/** True if narrations such as `NEFT CR` mostly stand on the side that their columns state. */
const narrationsConfirmColumns = entries =>
  _.sumBy(_.filter(entries, 'isStated'), ({narration, direction}) => {
    if (DEPOSIT_NARRATION.test(narration)) {
      return direction * DEPOSIT;
    }
    return WITHDRAWAL_NARRATION.test(narration) ? direction * WITHDRAWAL : 0;
  }) > 0;

function buildBreak(step, sign) {
  const {row, balance} = _.last(step.entries);
  const expected = toPaise(balance) - step.change + sumMovements(step, sign);
  return {row, balance, expectedBalance: fromPaise(expected)};
}

function listDirections(entries, steps, {isReversed, isOverdraft}) {
  const getAssumed = ({direction}) =>
    isReversed && direction ? -direction : direction;
  const provenDirections = new Map(
    steps
      .filter(provesDirection)
      .map(step => [
        step.entries[0],
        Math.sign(isOverdraft ? -step.change : step.change),
      ]),
  );
  const disprovedDirections = new Set(
    [...provenDirections]
      .filter(([entry, direction]) => getAssumed(entry) !== direction)
      .map(([entry]) => entry.direction),
  );
  return entries.map(entry => {
    const isUnknown =
      !entry.isStated && disprovedDirections.has(entry.direction);
    return (
      provenDirections.get(entry) ?? (isUnknown ? null : getAssumed(entry))
    );
  });
}

/**
 * Lets a statement's running balance decide the direction of each of `entries`, which are
 * `{row, date, narration, amount, direction, isStated, balance}`. `anchors` are entries for
 * the `opening` and `closing` balances. Returns `{directions, balanceCheck}`.
 *
 * A balance that deposits lower means reversed columns, or an overdraft whose balance has no
 * sign. `overdraft` says which; without it, the narrations do.
 */
export function checkRunningBalance(entries, anchors, overdraft) {
  const {sign, steps} = findBestFit(entries, anchors);
  const isOverdraft =
    sign < 0 && (overdraft ?? narrationsConfirmColumns(entries));
  const reading = {isReversed: sign < 0 && !isOverdraft, isOverdraft};
  const breaks = steps.filter(step => !isBalanced(step, sign));
  const balanceCheck = {
    ...reading,
    breakCount: breaks.length,
    breaks: _.take(breaks, MAX_LISTED_BREAK_COUNT).map(step =>
      buildBreak(step, sign),
    ),
  };
  return {
    directions: listDirections(entries, steps, reading),
    balanceCheck: steps.length > 0 ? balanceCheck : null,
  };
}
