import {buildOpenWeek, getWeekId} from '@kaambahi/domain/time/weeks';
import {buildRecord} from '../records.js';

export const buildEntry = (context, fields) =>
  buildRecord(context, {
    ...fields,
    memberId: context.member.id,
    weekId: getWeekId(context.member.id, fields.date),
    autoStopped: false,
    billed: false,
  });

async function findOrCreateWeek(store, {orgId, memberId, weekId, date}) {
  const storedWeek = await store.timesheetWeeks.findStatus(weekId);
  if (storedWeek) {
    return storedWeek;
  }
  const week = {...buildOpenWeek(memberId, date), orgId};
  await store.timesheetWeeks.save(week);
  return week;
}

/** Returns the day that `entry` must fit. The caller holds the member's lock. */
export async function loadDay({store}, entry) {
  const week = await findOrCreateWeek(store, entry);
  const {minutes} = await store.timeEntries.sumOthersOnDate(entry);
  return {week, loggedMinutes: minutes};
}
