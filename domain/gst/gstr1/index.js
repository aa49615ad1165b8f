import _ from 'lodash';
import {
  buildAdvanceSections,
  countAdvanceChanges,
  listVouchers,
} from './advances.js';
import {buildHsnRows} from './hsn.js';
import {buildSections} from './sections.js';
import {buildSeries} from './series.js';

const CANCELLED = {status: 'cancelled'};

/** Grows with each change to the period's records, because none can be undone without another. */
export function calculateRevision({period, documents, advances}) {
  const issuedHere = _.reject(documents, 'isImported');
  return (
    issuedHere.length +
    _.filter(issuedHere, CANCELLED).length +
    countAdvanceChanges(advances, period)
  );
}

/** Builds the return of `gstin` from the invoices, credit notes and advances of `period`. */
export function buildGstr1({gstin, period, documents, advances}) {
  const ownAdvances = _.filter(advances, ['voucher.seller.gstin', gstin]);
  const [ownDocuments, otherDocuments] = _.partition(
    documents,
    document => !document.isImported && document.sellerGstin === gstin,
  );
  const reportedDocuments = _.reject(ownDocuments, CANCELLED);
  const [registered, unregistered] = _.partition(
    reportedDocuments,
    'buyerGstin',
  );
  return {
    gstin,
    period,
    revision: calculateRevision({period, documents, advances}),
    reportedDocuments,
    excludedDocuments: _.reject(otherDocuments, CANCELLED),
    ...buildSections(reportedDocuments),
    ...buildAdvanceSections(ownAdvances, period),
    hsnB2b: buildHsnRows(registered),
    hsnB2c: buildHsnRows(unregistered),
    series: buildSeries([
      ...ownDocuments,
      ...listVouchers(ownAdvances, period),
    ]),
  };
}
