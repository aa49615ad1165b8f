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

/** Returns the day that `entry` must fit, creating its week if needed. The caller holds the member's lock. */
export async function loadDay({store}, entry) {
  const day = await store.timeEntries.findDay(entry);
  if (day) {
    return {week: {status: day.status}, loggedMinutes: day.loggedMinutes};
  }
  const {orgId, memberId, date} = entry;
  const week = {...buildOpenWeek(memberId, date), orgId};
  await store.timesheetWeeks.save(week);
  return {week, loggedMinutes: 0};
}
