import _ from 'lodash';
import {sumTax} from '../../documents/breakdown.js';
import {isEventTaxed, listAdvanceMovements} from '../../gst/advanceEvents.js';
import {listPeriodEvents} from '../../gst/gstr1/advances.js';
import {negateAmounts} from '../../gst/gstr1/amounts.js';
import {formatState} from '../../gst/states.js';
import {matchesRange} from '../../listings/listing.js';
import {negateMoney, ZERO} from '../../money.js';
import {ADVANCE_EVENT_LABELS} from '../narration.js';

const SECTION_LABELS = {at: 'Table 11A', txpd: 'Table 11B'};
const OUTGOING_KINDS = ['applied', 'refunded', 'voided'];

const createTaxColumn = head => row =>
  row.section in SECTION_LABELS ? row[head] : ZERO;

/** In every row, what raises the advance is positive. */
function listRows({advances, period}) {
  const taxed = listPeriodEvents(advances, period).map(event =>
    event.section === 'at' ? event : negateAmounts(event),
  );
  const untaxed = _.reject(advances.flatMap(listAdvanceMovements), isEventTaxed)
    .filter(({date}) => matchesRange(date, period.from, period.to))
    .map(event =>
      OUTGOING_KINDS.includes(event.kind) ? negateAmounts(event) : event,
    );
  return _.sortBy([...taxed, ...untaxed], ['date', 'voucherNumber']);
}

export const buildAdvanceRegister = books => ({
  name: 'Advances',
  textColumns: {
    Date: row => row.date,
    Voucher: row => row.voucherNumber,
    Client: row => row.buyerName,
    GSTIN: row => row.buyerGstin,
    Event: row => ADVANCE_EVENT_LABELS[row.kind],
    'Place of supply': row => formatState(row.placeOfSupply),
    'GST rate (%)': row => row.section && row.gstRate,
    'GSTR-1': row => SECTION_LABELS[row.section],
  },
  amountColumns: {
    'Value (INR)': row => row.taxable,
    'IGST (INR)': createTaxColumn('igst'),
    'CGST (INR)': createTaxColumn('cgst'),
    'SGST/UTGST (INR)': createTaxColumn('sgst'),
    'Tax to reclaim (INR)': row =>
      row.section === 'reclaimable' ? negateMoney(sumTax(row)) : ZERO,
  },
  rows: listRows(books),
});
