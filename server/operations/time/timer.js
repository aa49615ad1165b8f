import {addDays, addMinutes} from '@kaambahi/domain/calendar';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {
  ENTRY_FIELDS,
  isTimerRunning,
  sumMinutes,
} from '@kaambahi/domain/time/entries';
import {
  CONFIRMATION_THRESHOLD_MINUTES,
  deriveEntryId,
  getTimerFields,
  getTimerMinutes,
  needsConfirmation,
  splitAtDayLimit,
  splitTimer,
} from '@kaambahi/domain/time/timer';
import {isWeekLocked} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {announceEntryChange, requireOwnEntry} from './access.js';
import {buildEntry, loadDay} from './days.js';

/** Replaces `timer` with an entry per day. Minutes that a day cannot take are returned as `leftovers`. */
async function finishTimer(context, timer, stoppedAt) {
  const {timeEntries} = context.store;
  const result = {items: [], leftovers: []};
  // Nobody saw an automatic stop, so nobody confirmed a long duration.
  const isUnconfirmed =
    timer.autoStopped && needsConfirmation(timer, stoppedAt);

  await timeEntries.remove(timer);
  for (const entry of splitTimer(timer, stoppedAt)) {
    const {accepted, leftover, refusal} = isUnconfirmed
      ? {leftover: entry, refusal: new Refusal('timer_unconfirmed')}
      : splitAtDayLimit(entry, await loadDay(context, entry));
    if (accepted) {
      await timeEntries.insert(accepted);
      result.items.push(accepted);
    }
    if (leftover) {
      result.leftovers.push({
        fields: {
          ..._.pick(leftover, ENTRY_FIELDS),
          // Another device's stop makes an entry with the same id, so only one of them is saved.
          ...(!accepted && {id: leftover.id}),
        },
        problem: refusal.toProblem(),
      });
    }
  }
  await announceEntryChange(context, timer);
  return result;
}

const stopAutomatically = (context, timer, nextTimer) =>
  finishTimer(context, {...timer, autoStopped: true}, nextTimer.timerStartedAt);

/** Of two timers, the later start stops the earlier one, in whichever order they arrive. */
export async function startTimer(context, timer) {
  const {timeEntries} = context.store;
  const runningTimer = await timeEntries.findRunning(timer.memberId);
  if (await timeEntries.find(timer.orgId, timer.id)) {
    throw new Refusal('duplicate_record');
  }
  if (runningTimer && runningTimer.timerStartedAt > timer.timerStartedAt) {
    const {items, leftovers} = await stopAutomatically(
      context,
      timer,
      runningTimer,
    );
    return items.length === 1 ? {...items[0], leftovers} : {items, leftovers};
  }
  const stopped =
    runningTimer && (await stopAutomatically(context, runningTimer, timer));
  await timeEntries.insert(timer);
  return {...timer, leftovers: stopped?.leftovers ?? []};
}

/**
 * A deactivated member cannot confirm a long timer, so its first 12 hours are
 * saved as non-billable.
 */
export async function stopTimerOnDeactivation(context, memberId) {
  const {store, now} = context;
  await store.timeEntries.lockMember(memberId);
  const timer = await store.timeEntries.findRunning(memberId);
  if (!timer) {
    return;
  }
  const isUnconfirmed = needsConfirmation(timer, now);
  await finishTimer(
    context,
    {...timer, autoStopped: true, billable: timer.billable && !isUnconfirmed},
    isUnconfirmed
      ? addMinutes(timer.timerStartedAt, CONFIRMATION_THRESHOLD_MINUTES)
      : now,
  );
}

/** Lists the entries that a stopped timer became, given the first. */
async function listTimerEntries({store, orgId}, firstEntry) {
  const entries = [];
  let entry = firstEntry;
  while (entry) {
    entries.push(entry);
    const nextDate = addDays(firstEntry.date, entries.length);
    entry = await store.timeEntries.find(
      orgId,
      deriveEntryId(firstEntry.id, nextDate),
    );
  }
  return _.filter(entries, {memberId: firstEntry.memberId});
}

async function areReplaceable({store}, entries) {
  for (const {autoStopped, billed, weekId} of entries) {
    if (
      !autoStopped ||
      billed ||
      isWeekLocked(await store.timesheetWeeks.findStatus(weekId))
    ) {
      return false;
    }
  }
  return true;
}

/**
 * A repeated stop changes nothing, with one exception: a stop tapped offline,
 * before another device's start stopped the timer automatically, corrects it.
 */
async function applyLateStop(context, entry, {stoppedAt, timerStartedAt}) {
  const items = await listTimerEntries(context, entry);
  const isEarlier =
    timerStartedAt &&
    getTimerMinutes({timerStartedAt}, stoppedAt) < sumMinutes(items);
  if (!isEarlier || !(await areReplaceable(context, items))) {
    return {items, leftovers: []};
  }
  for (const item of items) {
    await context.store.timeEntries.remove(item);
  }
  const restoredTimer = buildEntry(context, {
    ...entry,
    ...getTimerFields(timerStartedAt),
  });
  return finishTimer(context, restoredTimer, stoppedAt);
}

export async function stopTimer(
  context,
  {id, stoppedAt = context.now, timerStartedAt},
) {
  const {store, orgId, member} = context;
  await store.timeEntries.lockMember(member.id);
  const entry = await requireOwnEntry(
    context,
    await store.timeEntries.find(orgId, id),
  );
  return isTimerRunning(entry)
    ? finishTimer(context, entry, stoppedAt)
    : applyLateStop(context, entry, {stoppedAt, timerStartedAt});
}
