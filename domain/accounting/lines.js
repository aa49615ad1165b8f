import _ from 'lodash';
import {v5 as uuidv5} from 'uuid';
import {negateMoney, sumMoneyBy} from '../money.js';

// A line is `{account, amount}` in rupees, where a debit is positive. `account` is a key of
// DEFAULT_LEDGER_NAMES, `client`, or `opening` for what an import brought from other software.

export const TAX_HEADS = ['igst', 'cgst', 'sgst'];
export const MONEY_ACCOUNTS = ['bank', 'cash'];
export const SALES_ACCOUNTS = {
  domestic: 'sales',
  export: 'exportSales',
  sez: 'sezSales',
};

export const createDebit = (account, amount, fields) => ({
  account,
  amount,
  ...fields,
});

export const createCredit = (account, amount, fields) =>
  createDebit(account, negateMoney(amount), fields);

export const negateLine = line => ({...line, amount: negateMoney(line.amount)});

export const listTaxCredits = amounts =>
  TAX_HEADS.map(head => createCredit(head, amounts[head]));

export const sumDebits = ({lines}, ...accounts) =>
  sumMoneyBy(
    lines.filter(({account}) => accounts.includes(account)),
    'amount',
  );

export const sumCredits = (voucher, ...accounts) =>
  negateMoney(sumDebits(voucher, ...accounts));

/** Lists the numbers, other than its own, that the client's lines of `voucher` are set against. */
export const listSettledBills = ({lines, number}) =>
  _.without(_.compact(_.map(lines, 'bill')), number);

/** Returns the same UUID for the same `event` of a record, every time. */
export const deriveId = (recordId, event) =>
  uuidv5(`kaambahi:${recordId}/${event}`, uuidv5.URL);
