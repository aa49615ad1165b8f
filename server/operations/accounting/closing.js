import {planClosing, planReopening} from '@kaambahi/domain/accounting/closing';
import {planClosings} from '@kaambahi/domain/gst/filing';
import {getMonthPeriod} from '@kaambahi/domain/gst/periods';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {loadFiler} from '../gstReturns/records.js';
import {recordHistory} from '../history.js';

const HISTORY_RECORD_ID = 'closing';

export const recordMonthHistory = (context, action, details) =>
  recordHistory(context, HISTORY_RECORD_ID, action, details);

export const listMonthHistory = ({store, orgId}) =>
  store.history.listByRecord(orgId, HISTORY_RECORD_ID);

/** `planChange` returns the new `closedThrough`. */
const createOperation = (action, planChange) => async (context, details) => {
  const {store, orgId, today} = context;
  // Waits for each ledger write and import in progress, and makes later ones wait.
  const organisation = await store.organisations.lock(orgId);
  const closedThrough = planChange(
    organisation,
    getMonthPeriod(details.month),
    today,
  );

  await store.organisations.saveClosing(orgId, {
    closedThrough,
    closings: planClosings(await loadFiler(context), closedThrough),
  });
  await recordMonthHistory(context, action, details);
  announceChange(context, 'organisation', FINANCE_TEAM);
  return {closedThrough};
};

export const closeMonth = createOperation('closed', planClosing);

export const reopenMonth = createOperation('reopened', planReopening);
