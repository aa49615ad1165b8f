import {
  buildOpenWeek,
  getWeekId,
  isInFutureWeek,
} from '@kaambahi/domain/time/weeks';
import {buildRecord} from '../records.js';

export const buildEntry = (context, fields) =>
  buildRecord(context, {
    ...fields,
    memberId: context.member.id,
    weekId: getWeekId(context.member.id, fields.date),
    autoStopped: false,
    billed: false,
  });

/** Returns the day that `entry` must fit, creating its week if needed. The caller holds the member's lock. */
export async function loadDay({store, today}, entry) {
  const {orgId, memberId, date} = entry;
  const isFutureWeek = isInFutureWeek(date, today);
  const day = await store.timeEntries.findDay(entry);
  if (day) {
    const {status, loggedMinutes} = day;
    return {week: {status}, isFutureWeek, loggedMinutes};
  }
  const week = {...buildOpenWeek(memberId, date), orgId};
  if (!isFutureWeek) {
    await store.timesheetWeeks.save(week);
  }
  return {week, isFutureWeek, loggedMinutes: 0};
}
