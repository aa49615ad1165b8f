import _ from 'lodash';
import {buildHsnRows} from './hsn.js';
import {buildSections} from './sections.js';
import {buildSeries} from './series.js';

const CANCELLED = {status: 'cancelled'};

/** Grows with each issue and each cancellation, because neither can be undone. */
export function calculateRevision(documents) {
  const issuedHere = _.reject(documents, 'isImported');
  return issuedHere.length + _.filter(issuedHere, CANCELLED).length;
}

/** Builds the return of `gstin` from the numbered invoices and credit notes dated in `period`. */
export function buildGstr1({gstin, period, documents}) {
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
    revision: calculateRevision(documents),
    reportedDocuments,
    excludedDocuments: _.reject(otherDocuments, CANCELLED),
    ...buildSections(reportedDocuments),
    hsnB2b: buildHsnRows(registered),
    hsnB2c: buildHsnRows(unregistered),
    series: buildSeries(ownDocuments),
  };
}
