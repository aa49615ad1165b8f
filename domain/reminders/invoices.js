import _ from 'lodash';
import {isOverdue} from '../documents/status.js';
import {fillInOrder, subtractMoney, sumMoneyBy} from '../money.js';

// Eight PDFs, each with the largest logo, still fit the usual 25 MB limit of a mail.
export const MAX_LISTED_INVOICE_COUNT = 8;

/** `invoices` are ordered by due date, here and below. */
export const takeListedInvoices = invoices =>
  invoices.slice(0, MAX_LISTED_INVOICE_COUNT);

/** An imported invoice has no PDF. */
export const takeAttachedInvoices = invoices =>
  _.reject(takeListedInvoices(invoices), 'isImported');

/** A manual reminder is about `invoiceId`, or else the overdue invoices, or else all unpaid ones. */
export function selectRemindedInvoices(unpaidInvoices, {invoiceId, today}) {
  if (invoiceId) {
    return _.filter(unpaidInvoices, {id: invoiceId});
  }
  const overdueInvoices = unpaidInvoices.filter(invoice =>
    isOverdue(invoice, today),
  );
  return overdueInvoices.length > 0 ? overdueInvoices : unpaidInvoices;
}

/** Gives each of a client's unpaid `invoices` the `coveredAmount` that their money on account and credit would settle. */
export function coverInvoices(invoices, accountCredit) {
  const amounts = fillInOrder(accountCredit, _.map(invoices, 'balance'));
  return invoices.map((invoice, index) => ({
    ...invoice,
    coveredAmount: amounts[index],
  }));
}

export const isCovered = ({balance, coveredAmount}) =>
  balance === coveredAmount;

export const sumUncovered = invoices =>
  subtractMoney(
    sumMoneyBy(invoices, 'balance'),
    sumMoneyBy(invoices, 'coveredAmount'),
  );
