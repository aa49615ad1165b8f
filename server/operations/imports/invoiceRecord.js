import {toClientKey} from '@kaambahi/domain/clients';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {openBalance} from '@kaambahi/domain/documents/balance';
import {NEW_DRAFT_STATE} from '@kaambahi/domain/documents/draft';
import {snapshotParties} from '@kaambahi/domain/documents/parties';
import {resolveSupply} from '@kaambahi/domain/gst/supply';
import {
  convertToRupees,
  formatMoney,
  subtractMoney,
  ZERO,
} from '@kaambahi/domain/money';
import {quoteText, RowError} from '../../spreadsheets/cells.js';
import {buildRecord} from '../records.js';

// The other software reported the lines and the tax, so only the debt is kept.
const IMPORTED_STATE = {
  ...NEW_DRAFT_STATE,
  type: 'invoice',
  isImported: true,
  taxTreatment: 'none',
  lines: [],
  taxOption: null,
  taxSummary: [],
  taxSummaryInr: [],
  unbilledTax: ZERO,
  discount: ZERO,
  cgst: ZERO,
  sgst: ZERO,
  igst: ZERO,
  roundOff: ZERO,
  terms: null,
  pdfUrl: null,
};

export const buildInvoice = (context, organisation, {client, ...invoice}) =>
  openBalance({
    // Not a spread first: Node 20 would create a hidden class for each later field of each invoice.
    clientId: client.id,
    ...resolveSupply({}, {organisation, client}),
    ...IMPORTED_STATE,
    ...buildRecord(context, invoice),
    ...snapshotParties(organisation, client),
    subtotal: invoice.total,
    subtotalInr: convertToRupees(invoice.total, invoice),
    totalInr: convertToRupees(invoice.total, invoice),
    amountPaid: subtractMoney(invoice.total, invoice.balance),
  });

/** True if a row gives exactly what `stored` was imported with. */
export const isExactRepeat = (stored, invoice, directory) =>
  stored.openingBalance === invoice.balance &&
  ['date', 'dueDate', 'total', 'exchangeRate'].every(
    field => stored[field] === invoice[field],
  ) &&
  stored.clientId === directory.findClient(invoice.identity)?.id;

/** A numbered document is frozen, so a row may only repeat it, before or after later payments. */
export function assertSameInvoice(stored, invoice, directory) {
  const number = quoteText(stored.number);
  if (!stored.isImported) {
    throw new RowError(`${number} is the number of a document issued here.`);
  }
  const isSameClient =
    toClientKey(stored.clientName) === toClientKey(invoice.identity.name) ||
    stored.clientId === directory.findClient(invoice.identity)?.id;
  if (!isSameClient || stored.date !== invoice.date) {
    throw new RowError(
      `${number} was already imported for ${quoteText(stored.clientName)}, dated ${formatDate(stored.date)}. Each invoice needs its own number.`,
    );
  }
  const isSameAmount =
    stored.currency === invoice.currency &&
    [stored.openingBalance, stored.balance].includes(invoice.balance) &&
    [stored.total, invoice.balance].includes(invoice.total);
  if (!isSameAmount) {
    throw new RowError(
      `${number} was already imported with a total of ${formatMoney(stored.total, stored.currency)}, of which ${formatMoney(stored.balance, stored.currency)} is owed. An import cannot change it: record a payment instead, or cancel it and import it again.`,
    );
  }
}
