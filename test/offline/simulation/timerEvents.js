import {addMinutes} from '@kaambahi/domain/calendar';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {timeEntries} from '~redux/slices/timeEntriesSlice';
import {
  buildStopEdit,
  canStartTimer,
  findTimer,
  startTimer,
  stopTimer,
  TIMER_START,
} from './edits.js';

// In these events, direct API calls stand for the member's other device.

const NEXT_DAY_START = addMinutes(TIMER_START, 25 * 60);

const fetchRunningTimer = async account =>
  (await account.get('/time-entries?running=true')).items[0];

/** Starts and stops a timer offline, and reconnects while the other device runs a later one. */
export async function sendTimerLate(simulation, {device, account, usesTimer}) {
  const {random, project, savedEdits} = simulation;
  if (
    !usesTimer ||
    !canStartTimer(savedEdits) ||
    (await fetchRunningTimer(account))
  ) {
    return;
  }
  const marker = simulation.createMarker();
  device.setOnline(false);
  savedEdits.push({
    marker,
    device,
    ...(await startTimer({device, project, marker})),
  });
  // A request in flight can end the session, which hides the timer.
  if (!findTimer(device)) {
    return;
  }
  savedEdits.push({device, ...(await stopTimer({device, random}))});

  // A locked week refuses it.
  const {status, body} = await account.send('POST', '/time-entries', {
    projectId: project.id,
    timerStartedAt: NEXT_DAY_START,
  });
  await device.sendQueue();
  if (status === 201) {
    await account.delete(`/time-entries/${body.id}`);
  }
}

/** Discards a timer that the other device has stopped, whose minutes must survive. */
export async function discardStaleTimer(
  {random, savedEdits},
  {device, account},
) {
  const timer = findTimer(device);
  if (!timer || timer.id !== (await fetchRunningTimer(account))?.id) {
    return;
  }
  const edit = buildStopEdit(timer, random);
  const {items} = await account.post(`/time-entries/${timer.id}/stop`, {
    stoppedAt: addMinutes(timer.timerStartedAt, edit.minutes),
  });
  // Any leftovers belong to the other device.
  savedEdits.push({device, ...edit, minutes: sumMinutes(items)});
  await device.dispatch(timeEntries.queueRemove(timer.id));
}
