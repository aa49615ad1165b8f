import {calculatePercentage, sumMoney} from '../money.js';
import {applyChanges} from '../schemas/parsing.js';
import {calculateLineAmount} from './totals.js';

/** Sets `discount` from `discountPercent`, if `charges` has one. */
export function applyDiscountPercent(charges) {
  const {lines, discountPercent} = charges;
  if (!discountPercent) {
    return charges;
  }
  const linesAmount = sumMoney(lines.map(calculateLineAmount));
  return {
    ...charges,
    discount: calculatePercentage(linesAmount, discountPercent),
  };
}

/** Edits a draft or a template. A `discount` sent alone ends a percentage that gives another amount. */
export function applyChargeChanges(schema, record, changes) {
  const edited = applyDiscountPercent(applyChanges(schema, record, changes));
  const {discount = edited.discount, discountPercent} = changes;
  return discountPercent === undefined && discount !== edited.discount
    ? applyChanges(schema, record, {...changes, discountPercent: null})
    : edited;
}
