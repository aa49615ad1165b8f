import _ from 'lodash';
import {buildAdvanceSections, listVouchers} from './advances.js';
import {buildHsnRows} from './hsn.js';
import {applyReportedLines} from './lines.js';
import {calculateRevision} from './revisions.js';
import {buildSections} from './sections.js';
import {buildSeries} from './series.js';

const CANCELLED = {status: 'cancelled'};

/** Of the results, only `ownDocuments` includes cancelled ones. */
export function splitReturnDocuments({gstin, documents, codes}) {
  const [ownDocuments, otherDocuments] = _.partition(
    documents,
    document => !document.isImported && document.sellerGstin === gstin,
  );
  return {
    ownDocuments,
    reportedDocuments: applyReportedLines(
      _.reject(ownDocuments, CANCELLED),
      codes,
    ),
    excludedDocuments: _.reject(otherDocuments, CANCELLED),
  };
}

/** Builds the return of `gstin` from the invoices, credit notes and advances of `period`. */
export function buildGstr1(records) {
  const {gstin, period, advances} = records;
  const ownAdvances = _.filter(advances, ['voucher.seller.gstin', gstin]);
  const {ownDocuments, reportedDocuments, excludedDocuments} =
    splitReturnDocuments(records);
  const [registered, unregistered] = _.partition(
    reportedDocuments,
    'buyerGstin',
  );
  return {
    gstin,
    period,
    revision: calculateRevision(records),
    reportedDocuments,
    excludedDocuments,
    ...buildSections(reportedDocuments),
    sentByIff: {b2b: [], cdnr: []},
    ...buildAdvanceSections(ownAdvances, period),
    hsnB2b: buildHsnRows(registered),
    // The schema allows no row without a code. For registered clients, that stops the upload instead.
    hsnB2c: _.filter(buildHsnRows(unregistered), 'hsnSac'),
    series: buildSeries([
      ...ownDocuments,
      ...listVouchers(ownAdvances, period),
    ]),
  };
}
