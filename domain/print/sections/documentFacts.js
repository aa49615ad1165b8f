import {formatDate} from '../../dateFormats.js';
import {formatState} from '../../gst/states.js';
import {isTaxed, isTaxInvoice} from '../titles.js';

const formatOptionalDate = date => date && formatDate(date);

const FACT_LISTERS = {
  invoice: ({date, dueDate, replacedNumber}) => [
    ['Invoice date', formatDate(date)],
    ['Due date', formatOptionalDate(dueDate)],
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

/** Lists the `[label, value]` pairs that stand beside the client's address. */
export const listDocumentFacts = document => [
  ...FACT_LISTERS[document.type](document),
  ['Place of supply', isTaxed(document) && formatState(document.placeOfSupply)],
  // The seller always charges the tax; Rule 46 still requires the statement.
  ['Reverse charge', isTaxInvoice(document) && 'No'],
];
