import _ from 'lodash';
import {getReferenceKey, toKey} from '../narration.js';
import {prepareInvoice, toPaise} from './deductions.js';
import {createNameIndex} from './names.js';

// A shorter number, or one without letters, turns up in narrations by chance.
const DISTINCTIVE_NUMBER = /^(?=.*\d)(?=.*\D).{5,}$/;

const buildTransfer = payments => ({
  clientId: payments[0].clientId,
  date: payments[0].date,
  reference: payments[0].reference,
  paise: _.sumBy(payments, payment => toPaise(payment.amount)),
  payments,
});

/** A receipt is one transfer. Payments entered separately may be one transfer or several. */
function listTransfers(payments) {
  const groups = _.groupBy(
    payments,
    ({receiptId, clientId, date, reference}) =>
      receiptId ?? `${clientId}|${date}|${toKey(reference)}`,
  );
  return Object.values(groups)
    .flatMap(group =>
      group.length > 1 && !group[0].receiptId
        ? [group, ..._.chunk(group, 1)]
        : [group],
    )
    .map(buildTransfer);
}

/** Indexes the records once, so that no deposit scans them all. */
export function createLedger({clients, payments, reports, payers, ...records}) {
  const invoices = records.invoices.map(prepareInvoice);
  const invoicesByClient = _.groupBy(invoices, 'clientId');
  // Copies, because matching fills in a missing `tdsRate`.
  const clientsById = _.keyBy(clients.map(_.clone), 'id');
  const transfers = listTransfers(payments);

  return {
    clientsById,
    findClientsByName: createNameIndex(clients),
    payersByKey: _.groupBy(payers, 'payerKey'),
    invoicesById: _.keyBy(invoices, 'id'),
    invoicesByClient,
    invoicesByNumber: _.groupBy(invoices, ({number}) =>
      DISTINCTIVE_NUMBER.exec(toKey(number))?.at(0),
    ),
    transfersByPaise: _.groupBy(transfers, 'paise'),
    transfersByClient: _.groupBy(transfers, 'clientId'),
    transfersByReference: _.groupBy(transfers, getReferenceKey),
    reportsByAmount: _.groupBy(reports, 'amount'),
    reportsByReference: _.groupBy(reports, getReferenceKey),
  };
}

/** Returns the records that `index` holds under any of `keys`. */
export const lookUpAll = (index, keys) => keys.flatMap(key => index[key] ?? []);
