import _ from 'lodash';
import {getFinancialYear} from '../calendar.js';
import {NEW_DRAFT_STATE} from '../documents/draft.js';
import {
  applyStatus,
  assertIssued,
  assertNotImported,
} from '../documents/status.js';
import {assertDatedSince} from '../ledger/allocations.js';
import {formatMoney, isGreater, isPositive, isZero} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {calculateCreditRupeeAmounts} from './rupeeAmounts.js';
import {calculateCreditTotals, calculateRemainder} from './totals.js';

const GST_YEAR_START_MONTH = 4;

const INHERITED_FIELDS = [
  'clientId',
  'clientName',
  'projectId',
  'seller',
  'buyer',
  'placeOfSupply',
  'taxTreatment',
  'supplyType',
  'taxOption',
  'currency',
  'exchangeRate',
];

/** The last day to declare a note: 30 November after the supply's year (CGST Act, section 34). */
export function getDeclarationDeadline(invoiceDate) {
  const {to} = getFinancialYear(invoiceDate, GST_YEAR_START_MONTH);
  return `${to.slice(0, 4)}-11-30`;
}

function assertTotalAcceptable(
  {subtotal, total},
  {invoice, notes, expectedTotal},
) {
  if (
    isZero(total) &&
    subtotal !== calculateRemainder(invoice, notes).subtotal
  ) {
    throw new Refusal('credit_note_empty');
  }
  if (expectedTotal && expectedTotal !== total) {
    throw new Refusal('credit_note_changed', {
      total: formatMoney(total, invoice.currency),
    });
  }
  // The excess would be owed to a client who never paid it.
  if (
    isPositive(invoice.amountWrittenOff) &&
    isGreater(total, invoice.balance)
  ) {
    throw new Refusal('invoice_written_off', {
      number: invoice.number,
      balance: formatMoney(invoice.balance, invoice.currency),
    });
  }
}

/** Returns a note that lacks only its number. `notes` are the invoice's uncancelled ones. */
export function buildCreditNote(fields, {invoice, notes, today}) {
  const {id, date, reason, expectedTotal} = fields;
  assertIssued(invoice);
  assertNotImported(invoice);
  assertDatedSince(invoice, date, today);
  const totals = calculateCreditTotals(invoice, notes, fields);
  assertTotalAcceptable(totals, {invoice, notes, expectedTotal});
  const rupeeAmounts = calculateCreditRupeeAmounts(invoice, notes, totals);
  const note = {
    ...NEW_DRAFT_STATE,
    ..._.pick(invoice, INHERITED_FIELDS),
    ...totals,
    ...rupeeAmounts,
    id,
    type: 'credit_note',
    date,
    dueDate: null,
    reason,
    terms: null,
    pdfUrl: null,
    originalInvoiceId: invoice.id,
    originalInvoice: _.pick(invoice, ['number', 'date']),
    unusedCredit: totals.total,
    unusedCreditInr: rupeeAmounts.totalInr,
  };
  return applyStatus(note, 'issued');
}
