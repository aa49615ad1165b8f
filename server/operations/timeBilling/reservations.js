import {isTimeLine} from '@kaambahi/domain/timeBilling/timeLines';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';

function announceBilledChange(context, entries) {
  const memberIds = _.uniq(_.map(entries, 'memberId'));
  if (memberIds.length > 0) {
    announceChange(context, 'timeEntries', {...FINANCE_TEAM, memberIds});
  }
}

/** Each of `rows` is an entry with its `timeLineId`. The caller holds the entries' locks. */
export async function reserveTime(context, draft, rows) {
  const {store, orgId} = context;
  await store.timeBilling.insertRows(orgId, draft.id, rows);
  await store.timeBilling.saveTimesheetNames(draft);
  announceBilledChange(context, rows);
}

/** Frees a cancelled invoice's entries to be billed again. Its timesheet page stays. */
export async function releaseBilledTime(context, documentId) {
  const {store, orgId} = context;
  const entries = await store.timeBilling.releaseRows(orgId, documentId);
  announceBilledChange(context, entries);
}

/** Frees the entries of the draft's time lines that are not among `keptLines`. */
export async function releaseRemovedLines(context, draft, keptLines) {
  const {store, orgId} = context;
  const removedIds = _.difference(
    _.map(draft.lines.filter(isTimeLine), 'timeLineId'),
    _.map(keptLines, 'timeLineId'),
  );
  if (removedIds.length > 0) {
    announceBilledChange(
      context,
      await store.timeBilling.removeRows(orgId, draft.id, removedIds),
    );
  }
}
