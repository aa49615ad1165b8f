import {getLocationName} from '../../clients.js';
import {formatDate} from '../../dateFormats.js';
import {formatState} from '../../gst/states.js';
import {
  findLutNumber,
  isExport,
  isReverseCharge,
  isUnderLut,
} from '../../gst/supply.js';
import {isTaxed, isTaxInvoice} from '../titles.js';

const formatOptionalDate = date => date && formatDate(date);

const FACT_LISTERS = {
  invoice: ({date, dueDate, sourceQuoteNumber, replacedNumber, isProforma}) => [
    [isProforma ? 'Date' : 'Invoice date', formatDate(date)],
    ['Due date', formatOptionalDate(dueDate)],
    ['Proposal', sourceQuoteNumber],
    ['Replaces', replacedNumber],
  ],
  quote: ({date, validUntil}) => [
    ['Date', formatDate(date)],
    ['Valid until', formatOptionalDate(validUntil)],
  ],
  credit_note: ({date, originalInvoice}) => [
    ['Credit note date', formatDate(date)],
    ['Against invoice', originalInvoice.number],
    ['Invoice date', formatDate(originalInvoice.date)],
  ],
};

/** A credit note falls under its invoice's LUT. */
const findDocumentLut = ({seller, date, originalInvoice}) =>
  findLutNumber(seller, originalInvoice?.date ?? date);

/** Lists the `[label, value]` pairs that stand beside the client's address. */
export const listDocumentFacts = document => [
  ...FACT_LISTERS[document.type](document),
  ['Place of supply', isTaxed(document) && formatState(document.placeOfSupply)],
  ['Destination', isExport(document) && getLocationName(document.buyer)],
  ['LUT', isUnderLut(document) && findDocumentLut(document)],
  // Rule 46 requires the statement on every tax invoice.
  [
    'Reverse charge',
    isReverseCharge(document) ? 'Yes' : isTaxInvoice(document) && 'No',
  ],
];
