import _ from 'lodash';
import {
  findDocumentProblems,
  findSellerProblems,
  isCodeNotice,
} from '../problems.js';
import {isReverseCharge, isZeroRated} from '../supply.js';
import {calculateTotals, negateAmounts} from './amounts.js';

const MAX_LISTED_DOCUMENT_COUNT = 100;

const LISTED_FIELDS = ['id', 'type', 'number', 'clientId', 'buyerName'];
const RECLAIMABLE_FIELDS = [
  'kind',
  'date',
  'receiptId',
  'voucherNumber',
  'buyerName',
];

const summariseRows = rows => ({count: rows.length, ...calculateTotals(rows)});

const summariseInvoices = invoices => ({
  count: invoices.length,
  ...calculateTotals(_.flatMap(invoices, 'rates')),
});

const summariseNotes = notes => ({
  count: notes.length,
  ...calculateTotals(_.flatMap(notes, 'rates').map(negateAmounts)),
});

/** Sums those of the `b2b` invoices and `cdnr` notes that match `predicate`. */
function summariseRegistered({b2b, cdnr}, predicate) {
  const parts = [
    summariseInvoices(b2b.filter(predicate)),
    summariseNotes(cdnr.filter(predicate)),
  ];
  return {count: _.sumBy(parts, 'count'), ...calculateTotals(parts)};
}

const attachDocument = (problem, document) => ({
  ...problem,
  ..._.pick(document, LISTED_FIELDS),
  ...(problem.lineNumbers && {
    lineCodes: problem.lineNumbers.map(
      number => document.lines[number - 1].hsnSac,
    ),
  }),
});

/** Groups the problems by code, each with the first documents that have it. */
export function listProblems({gstin, reportedDocuments, excludedDocuments}) {
  const refused = reportedDocuments.flatMap(document =>
    findDocumentProblems(document).map(problem =>
      attachDocument(problem, document),
    ),
  );
  // These charged tax that this return does not declare.
  const undeclared = _.filter(
    excludedDocuments,
    ({isImported, sellerGstin}) => !isImported && sellerGstin,
  ).map(document =>
    attachDocument(
      {code: 'seller_gstin_other', gstin: document.sellerGstin},
      document,
    ),
  );
  return [
    ...findSellerProblems(gstin).map(problem => ({
      ...problem,
      count: 1,
      documents: [],
    })),
    ..._.map(
      _.groupBy([...refused, ...undeclared], 'code'),
      (documents, code) => ({
        code,
        count: documents.length,
        documents: documents.slice(0, MAX_LISTED_DOCUMENT_COUNT),
      }),
    ),
  ];
}

/** Returns the problems and totals of a return. Credit notes and adjusted advances count negatively. */
export function summariseGstr1(gstr1) {
  const sections = {
    b2b: summariseInvoices(gstr1.b2b),
    b2cl: summariseInvoices(gstr1.b2cl),
    b2cs: summariseRows(gstr1.b2cs),
    // Left out when empty, as it always is for a firm with only Indian clients.
    ...(gstr1.exp.length > 0 && {exp: summariseInvoices(gstr1.exp)}),
    cdnr: summariseNotes(gstr1.cdnr),
    cdnur: summariseNotes(gstr1.cdnur),
    nil: summariseRows(gstr1.nil),
    at: summariseRows(gstr1.at),
    txpd: summariseRows(gstr1.txpd.map(negateAmounts)),
  };
  const [imported, issuedHere] = _.partition(
    gstr1.excludedDocuments,
    'isImported',
  );
  const [codeNotices, problems] = _.partition(
    listProblems(gstr1),
    isCodeNotice,
  );
  return {
    ..._.pick(gstr1, ['gstin', 'period', 'revision', 'series']),
    isEmpty: gstr1.series.length === 0 && _.every(sections, {count: 0}),
    problems,
    codeNotices,
    totals: calculateTotals(Object.values(sections)),
    sections,
    includedSupplies: _.pickBy(
      {
        sez: summariseRegistered(gstr1, isZeroRated),
        reverseCharge: summariseRegistered(gstr1, isReverseCharge),
      },
      'count',
    ),
    sentByIff: summariseRegistered(gstr1.sentByIff, _.stubTrue),
    exportAdvances: summariseRows(gstr1.exportAdvances),
    reclaimable: gstr1.reclaimable.map(event => ({
      ..._.pick(event, RECLAIMABLE_FIELDS),
      ...calculateTotals([event]),
    })),
    hsnSections: {
      hsnB2b: summariseRows(gstr1.hsnB2b),
      hsnB2c: summariseRows(gstr1.hsnB2c),
    },
    excludedCounts: {
      imported: imported.length,
      withoutGstin: _.reject(issuedHere, 'sellerGstin').length,
    },
  };
}
