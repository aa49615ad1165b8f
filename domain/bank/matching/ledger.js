import _ from 'lodash';
import {isForeign} from '../../currencies.js';
import {isExport} from '../../gst/supply.js';
import {
  getBankReference,
  isSameReference,
  mayIdentifyTransfer,
  normaliseReference,
} from '../../ledger/references.js';
import {toPaise} from '../../money.js';
import {getReferenceKey, toKey} from '../narration.js';
import {getPayerKey} from '../payerKeys.js';
import {prepareInvoice} from './deductions.js';
import {createNameIndex} from './names.js';

// A shorter number, or one without letters, turns up in narrations by chance.
const DISTINCTIVE_NUMBER = /^(?=.*\d)(?=.*\D).{5,}$/;

const buildTransfer = receipts => ({
  ..._.pick(receipts[0], ['clientId', 'date', 'reference']),
  paise: _.sumBy(receipts, receipt => toPaise(receipt.amount)),
  receipts,
});

/** Clients quote an invoice's number with every instalment, so it identifies none of them. */
function clearOwnNumber(receipt, invoicesByNumber) {
  const {reference, shares} = receipt;
  const isOwnNumber =
    toKey(reference) in invoicesByNumber ||
    shares.some(share => isSameReference(share.invoiceNumber, reference));
  return isOwnNumber ? {...receipt, reference: null} : receipt;
}

function getTransferKey({id, isWhole, clientId, date, reference}) {
  if (mayIdentifyTransfer(reference)) {
    return `${clientId}|${normaliseReference(reference)}`;
  }
  return isWhole ? id : `${clientId}|${date}|${toKey(reference)}`;
}

/** Receipts with one reference, or typed on one day, may be one transfer or several. */
const listTransfers = receipts =>
  Object.values(_.groupBy(receipts, getTransferKey))
    .flatMap(group =>
      group.length > 1 ? [group, ..._.chunk(group, 1)] : [group],
    )
    .map(buildTransfer);

/** Returns the invoices that may be paid from abroad, each with the `valuePaise` of its balance, by client and by value. */
function indexRemittedInvoices(allInvoices) {
  const invoices = allInvoices
    .filter(invoice => isForeign(invoice) || isExport(invoice))
    .map(invoice => ({...invoice, valuePaise: toPaise(invoice.balanceInr)}));
  return {
    byClient: _.groupBy(invoices, 'clientId'),
    byValue: _.sortBy(invoices, 'valuePaise'),
  };
}

/** Indexes the records once, so that no deposit scans them all. */
export function createLedger({clients, receipts, reports, payers, ...records}) {
  const invoices = records.invoices.map(prepareInvoice);
  // A foreign balance is never compared with a deposit's amount.
  const invoicesByClient = _.groupBy(_.reject(invoices, isForeign), 'clientId');
  // Copies, because matching fills in a missing `tdsRate`.
  const clientsById = _.keyBy(clients.map(_.clone), 'id');
  const invoicesByNumber = _.groupBy(invoices, ({number}) =>
    DISTINCTIVE_NUMBER.exec(toKey(number))?.at(0),
  );
  const [linkedReceipts, unlinkedReceipts] = _.partition(
    receipts.map(receipt => clearOwnNumber(receipt, invoicesByNumber)),
    'bankLineId',
  );
  const transfers = listTransfers(unlinkedReceipts);

  return {
    clientsById,
    findClientsByName: createNameIndex(clients),
    payersByKey: _.groupBy(
      payers,
      payer => payer.payerKey || getPayerKey(payer),
    ),
    invoicesById: _.keyBy(invoices, 'id'),
    invoicesByClient,
    invoicesByNumber,
    remittedInvoices: indexRemittedInvoices(invoices),
    linkedReceiptsByReference: _.groupBy(linkedReceipts, receipt =>
      getReferenceKey({reference: getBankReference(receipt)}),
    ),
    transfersByPaise: _.groupBy(transfers, 'paise'),
    transfersByClient: _.groupBy(transfers, 'clientId'),
    transfersByReference: _.groupBy(transfers, getReferenceKey),
    reportsByAmount: _.groupBy(_.reject(reports, isForeign), 'amount'),
    reportsByReference: _.groupBy(reports, getReferenceKey),
  };
}

/** Returns the records that `index` holds under any of `keys`. */
export const lookUpAll = (index, keys) => keys.flatMap(key => index[key] ?? []);
