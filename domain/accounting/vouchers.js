import _ from 'lodash';
import {listPeriodEvents} from '../gst/gstr1/advances.js';
import {applyReportedLines} from '../gst/gstr1/lines.js';
import {isErased} from '../ledger/allocations.js';
import {matchesRange} from '../listings/listing.js';
import {isZero, sumMoneyBy} from '../money.js';
import {deriveId, negateLine} from './lines.js';
import {buildReceiptPosting, listAllocationPostings} from './moneyPostings.js';
import {buildAdvanceTaxPosting, buildDocumentPosting} from './salesPostings.js';

// A posting is a balanced set of `lines` that can be voided by itself. Postings with one `id` make a
// voucher. `amount` is the unsigned sum of money or credit, in the client's currency.

// Within a day, a bill is opened before anything is set against it.
const KIND_ORDER = [
  'opening',
  'invoice',
  'credit_note',
  'receipt',
  'tds',
  'application',
  'credit',
  'refund',
  'write_off',
  'advance_tax',
];

const getLineKey = ({account, bill, item}) =>
  JSON.stringify([account, bill, item]);

const sumGroup = group =>
  group.length === 1
    ? group[0]
    : {...group[0], amount: sumMoneyBy(group, 'amount')};

const mergePostings = (postings, id) => ({
  ...sumGroup(postings),
  id,
  lines: _.map(
    _.groupBy(_.flatMap(postings, 'lines'), getLineKey),
    sumGroup,
  ).filter(({amount}) => !isZero(amount)),
});

const reversePosting = posting => ({
  ...posting,
  id: deriveId(posting.id, posting.voidDate),
  parentId: null,
  date: posting.voidDate,
  reversedDate: posting.date,
  lines: posting.lines.map(negateLine),
});

function listPostings({
  period,
  documents,
  codes,
  receipts,
  allocations,
  advances,
}) {
  const [imported, issuedHere] = _.partition(documents, 'isImported');
  return [
    ...[...imported, ...applyReportedLines(issuedHere, codes)].map(
      buildDocumentPosting,
    ),
    ...receipts.map(buildReceiptPosting),
    ...listAllocationPostings(allocations, {receipts, documents}),
    ...listPeriodEvents(advances, period).map(buildAdvanceTaxPosting),
  ];
}

function groupIntoVouchers(postings, {from, to}) {
  const postingsByVoucher = _.groupBy(
    postings.filter(({date}) => matchesRange(date, from, to)),
    ({id, parentId}) => parentId ?? id,
  );
  return _.sortBy(
    _.map(postingsByVoucher, mergePostings).filter(
      ({lines, document}) => document || lines.length > 0,
    ),
    ['date', ({kind}) => KIND_ORDER.indexOf(kind), 'number', 'id'],
  );
}

/**
 * Turns the records of `books.period` into its `vouchers`, in date order. A reversal has a `reversedDate`.
 * `erasedVouchers` are those that the period had until a cancellation or a void removed them.
 */
export function buildVouchers(books) {
  const [erased, postings] = _.partition(listPostings(books), isErased);
  const reversals = _.filter(postings, 'voidDate').map(reversePosting);
  const vouchers = groupIntoVouchers([...postings, ...reversals], books.period);
  return {
    vouchers,
    erasedVouchers: _.differenceBy(
      groupIntoVouchers(erased, books.period),
      vouchers,
      'id',
    ),
  };
}
