import _ from 'lodash';
import {
  isZero,
  subtractMoney,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '../../money.js';
import {isReverseCharge} from '../supply.js';

const AMOUNT_FIELDS = ['taxable', 'igst', 'cgst', 'sgst'];

const mapAmounts = getAmount =>
  _.zipObject(AMOUNT_FIELDS, AMOUNT_FIELDS.map(getAmount));

export const sumAmounts = rows => mapAmounts(field => sumMoneyBy(rows, field));

/** As `sumAmounts`, with the `tax` of all heads. */
export function calculateTotals(rows) {
  const amounts = sumAmounts(rows);
  return {
    ...amounts,
    tax: sumMoney([amounts.igst, amounts.cgst, amounts.sgst]),
  };
}

export const negateAmounts = row => ({
  ...row,
  ...mapAmounts(field => subtractMoney(ZERO, row[field])),
});

export const hasAmounts = row =>
  AMOUNT_FIELDS.some(field => !isZero(row[field]));

/** Splits `rows` into lists that agree in `fields`. */
export const groupRows = (rows, fields) =>
  Object.values(_.groupBy(rows, row => fields.map(field => row[field]).join()));

export const sumNetRows = (rows, fields) =>
  _.sortBy(
    groupRows(rows, fields)
      .map(group => ({..._.pick(group[0], fields), ...sumAmounts(group)}))
      .filter(hasAmounts),
    fields,
  );

/** Under reverse charge the value is the seller's, but the tax is the client's. */
export const omitClientTax = row =>
  isReverseCharge(row) ? {...row, igst: ZERO, cgst: ZERO, sgst: ZERO} : row;
