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
  const standing = _.reject(documents, {status: 'cancelled'});
  const [imported, issuedHere] = _.partition(standing, 'isImported');
  return [
    ...[...imported, ...applyReportedLines(issuedHere, codes)].map(
      buildDocumentPosting,
    ),
    ...receipts.map(buildReceiptPosting),
    ...listAllocationPostings(allocations, {receipts, documents: standing}),
    ...listPeriodEvents(advances, period).map(buildAdvanceTaxPosting),
  ];
}

/** Turns the records of `books.period` into its vouchers, in date order. A reversal has a `reversedDate`. */
export function listVouchers(books) {
  const {from, to} = books.period;
  const postings = _.reject(listPostings(books), isErased);
  const periodPostings = [
    ...postings,
    ..._.filter(postings, 'voidDate').map(reversePosting),
  ].filter(({date}) => matchesRange(date, from, to));
  const vouchers = _.map(
    _.groupBy(periodPostings, ({id, parentId}) => parentId ?? id),
    mergePostings,
  );
  return _.sortBy(
    vouchers.filter(({lines, document}) => document || lines.length > 0),
    ['date', ({kind}) => KIND_ORDER.indexOf(kind), 'number', 'id'],
  );
}
