import _ from 'lodash';
import {sumTax} from '../documents/breakdown.js';
import {groupRows, omitClientTax, sumAmounts} from '../gst/gstr1/amounts.js';
import {isCreditNote} from '../gst/gstr1/sections.js';
import {isTaxBorne} from '../gst/supply.js';
import {sumMoneyBy, ZERO} from '../money.js';
import {
  createCredit,
  createDebit,
  deriveId,
  listTaxCredits,
  negateLine,
  SALES_ACCOUNTS,
} from './lines.js';

const ITEM_FIELDS = ['gstRate', 'hsnSac', 'zeroRateKind'];

function listSaleLines(document) {
  const {supplyType, taxOption, taxSummaryInr, lines} = document;
  const taxes = omitClientTax({taxOption, ...sumAmounts(taxSummaryInr)});
  return [
    ...groupRows(lines, ITEM_FIELDS).map(group =>
      createCredit(SALES_ACCOUNTS[supplyType], sumMoneyBy(group, 'taxable'), {
        item: _.pick(group[0], ITEM_FIELDS),
      }),
    ),
    ...listTaxCredits(taxes),
    createDebit('refundableGst', isTaxBorne(document) ? taxes.igst : ZERO),
  ];
}

/** `document` is an invoice or a credit note, with its lines in rupees. */
export function buildDocumentPosting(document) {
  const {type, status, date, number, totalInr, isImported} = document;
  const lines = [
    createDebit('client', totalInr, {bill: number}),
    ...(isImported ? [] : listSaleLines(document)),
  ];
  lines.push(
    createCredit(
      isImported ? 'opening' : 'roundOff',
      sumMoneyBy(lines, 'amount'),
    ),
  );
  return {
    kind: isImported ? 'opening' : type,
    voidDate: status === 'cancelled' ? date : null,
    amount: document.currencyTotal,
    document,
    lines: isCreditNote(document) ? lines.map(negateLine) : lines,
    ..._.pick(document, ['id', 'clientId', 'date', 'number', 'currency']),
  };
}

function listAdvanceTaxLines(event) {
  const tax = sumTax(event);
  if (event.section === 'reclaimable') {
    return [createDebit('refundableGst', tax), createCredit('advanceGst', tax)];
  }
  const lines = [createDebit('advanceGst', tax), ...listTaxCredits(event)];
  return event.section === 'at' ? lines : lines.map(negateLine);
}

/** `event` is a result of placeAdvanceEvent, so its tax is posted in the month that declares it. */
export const buildAdvanceTaxPosting = event => ({
  id: deriveId(event.recordId, event.kind),
  kind: 'advance_tax',
  date: event.date,
  event,
  amount: ZERO,
  lines: listAdvanceTaxLines(event),
});
