import _ from 'lodash';
import {getMonth, getReturnPeriod} from '../periods.js';
import {countAdvanceChanges} from './advances.js';

/** A credit note also takes the codes that were supplied for its invoice. */
export const listCodeHolderIds = documents =>
  _.compact(
    _.union(_.map(documents, 'id'), _.map(documents, 'originalInvoiceId')),
  );

/** Grows with each change to the period's records, because none can be undone without another. */
export function calculateRevision({period, documents, advances, codes}) {
  const issuedHere = _.reject(documents, 'isImported');
  const holderIds = new Set(listCodeHolderIds(issuedHere));
  return (
    issuedHere.length +
    _.filter(issuedHere, {status: 'cancelled'}).length +
    _.sumBy(
      codes.filter(({documentId}) => holderIds.has(documentId)),
      'revision',
    ) +
    countAdvanceChanges(advances, period)
  );
}

/** Returns `{month, gstin, revision}` for each month, so that a quarter's export and a month's can be compared. */
export const listMonthRevisions = records =>
  records.period.months.map(month => ({
    month,
    gstin: records.gstin,
    revision: calculateRevision({
      ...records,
      period: getReturnPeriod('month', `${month}-01`),
      documents: records.documents.filter(({date}) => getMonth(date) === month),
    }),
  }));

/** Returns `{exportedAt, isOutdated}`, or null if `exportedMonths` is empty. */
export function summariseExports(records, exportedMonths) {
  const revisions = listMonthRevisions(records);
  const outdatedMonth = exportedMonths.find(
    exported => !revisions.some(revision => _.isMatch(exported, revision)),
  );
  const shownMonth = outdatedMonth ?? _.maxBy(exportedMonths, 'exportedAt');
  return shownMonth
    ? {exportedAt: shownMonth.exportedAt, isOutdated: Boolean(outdatedMonth)}
    : null;
}
