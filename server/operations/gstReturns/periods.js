import {formatMonth} from '@kaambahi/domain/dateFormats';
import {getFilingForm, resolveReturnPeriod} from '@kaambahi/domain/gst/filing';
import {
  calculateRevision,
  summariseExports,
} from '@kaambahi/domain/gst/gstr1/revisions';
import {
  formatPeriod,
  getMonth,
  getPeriodStatus,
} from '@kaambahi/domain/gst/periods';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';
import {loadFiler, loadReturnRecords} from './records.js';

// Months and quarters overlap, so they share one history, and each entry names its period.
const HISTORY_RECORD_ID = 'gstr1';

const FILING_REFUSAL_CODES = {
  in_progress: 'period_not_ended',
  filed: 'period_already_filed',
};

export const isDateFiled = async ({store, orgId}, date) =>
  Boolean(await store.gstReturns.findFiledMonth(orgId, getMonth(date)));

export const loadPeriodLocks = async ({store, orgId}) => ({
  closedThrough: (await store.organisations.find(orgId)).closedThrough,
  filedMonths: await store.gstReturns.listFiledMonths(orgId),
});

export function assertNotFiled(date, isFiled) {
  if (isFiled) {
    throw new Refusal('period_filed', {month: formatMonth(date)});
  }
}

/**
 * Rejects a `date` in a filed month. The caller holds `organisations.lockShared`,
 * so the month cannot be filed between this check and the commit.
 */
export const assertPeriodOpen = async (context, date) =>
  assertNotFiled(date, await isDateFiled(context, date));

export const listFiledMonths = async ({store, orgId}) => ({
  months: await store.gstReturns.listFiledMonths(orgId),
});

export async function getFiling({store, orgId, today}, period) {
  const filedMonths = await store.gstReturns.listFiledMonths(orgId);
  const history = await store.history.listByRecord(orgId, HISTORY_RECORD_ID);
  return {
    status: getPeriodStatus(period, filedMonths, today),
    filedMonths: _.intersection(period.months, filedMonths),
    history: history.filter(
      ({details}) =>
        details.period.from <= period.to && details.period.to >= period.from,
    ),
  };
}

/** Compares `records` with the last export of each month that their return has yet to report. */
export async function getLastExport({store, orgId}, records, filedMonths) {
  const {months, iffMonths, isQuarterly} = records.period;
  const exportedMonths = await store.gstReturns.listExportedMonths(
    orgId,
    _.union(iffMonths, _.difference(months, filedMonths)),
  );
  const hasOnlyIffExports =
    isQuarterly && !_.some(exportedMonths, {month: _.last(months)});
  return hasOnlyIffExports ? null : summariseExports(records, exportedMonths);
}

export async function markPeriodFiled(context, {expectedRevision, ...fields}) {
  const {store, orgId} = context;
  // Waits for each issue and cancellation in progress, and makes later ones wait.
  await store.organisations.lock(orgId);
  const records = await loadReturnRecords(context, fields.period);
  const {period} = records;
  const params = {period: formatPeriod(period)};
  const {status, filedMonths} = await getFiling(context, period);
  if (status !== 'open') {
    throw new Refusal(FILING_REFUSAL_CODES[status], params);
  }
  const lastExport = await getLastExport(context, records, filedMonths);
  const isUnexpected =
    expectedRevision !== null &&
    expectedRevision !== calculateRevision(records);
  if (lastExport?.isOutdated || isUnexpected) {
    throw new Refusal('return_changed', params);
  }

  await store.gstReturns.insertFiledMonths(
    orgId,
    _.difference(period.months, filedMonths),
    getFilingForm(period),
  );
  await recordHistory(context, HISTORY_RECORD_ID, 'filed', {period});
  announceChange(context, 'gstReturns', FINANCE_TEAM);
  return getFiling(context, period);
}

/** Unlocking a quarter leaves its IFFs filed, so that it does not repeat their documents. */
export async function unlockPeriod(context, {reason, ...fields}) {
  const {store, orgId} = context;
  await store.organisations.lock(orgId);
  const period = resolveReturnPeriod(fields.period, await loadFiler(context));
  const removedCount = await store.gstReturns.removeFiledMonths(
    orgId,
    _.difference(period.months, period.iffMonths),
  );
  if (removedCount === 0) {
    throw new Refusal('period_not_filed', {period: formatPeriod(period)});
  }
  await recordHistory(context, HISTORY_RECORD_ID, 'unlocked', {period, reason});
  announceChange(context, 'gstReturns', FINANCE_TEAM);
  return getFiling(context, period);
}
