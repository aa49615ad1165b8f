import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {timeActions} from '~redux/actions/timeActions';
import {queueActions} from '~redux/queue/queueActions';
import {
  listMinutes,
  logTime,
  startTimer,
  stopTimer,
  toIndiaInstant,
} from '../support/time.js';
import {describeOffline} from './support/offlineSuite.js';

const FRIDAY = '2027-01-01';
const SATURDAY = '2027-01-02';

describeOffline('a timer on two devices', fixture => {
  const startOffline = (time, date = FRIDAY) =>
    fixture.queueEntry({
      date: null,
      minutes: null,
      timerStartedAt: toIndiaInstant(time, date),
    });

  const stopOffline = (timer, time) =>
    fixture.device.dispatch(
      timeActions.stopTimer(timer, toIndiaInstant(time, FRIDAY)),
    );

  const discardTimer = timer =>
    fixture.device.dispatch(timeActions.deleteEntry(timer));

  const startOnOtherDevice = (time, date) =>
    startTimer(fixture.staff, fixture.project, toIndiaInstant(time, date));

  async function startAndStopOnOtherDevice() {
    const timer = await startOnOtherDevice('10:00', FRIDAY);
    fixture.device.setOnline(true);
    await fixture.device.refreshCache();
    await stopTimer(fixture.staff, timer, toIndiaInstant('12:00', FRIDAY));
    return timer;
  }

  /** This device's start sends Friday's timer to its Needs attention, and the other device then saves its own stop. */
  async function stopLongTimerOnBothDevices() {
    const {id} = await startOnOtherDevice('10:00', FRIDAY);
    await startOffline('10:00', SATURDAY);
    await fixture.device.sendQueue();
    return logTime(fixture.staff, fixture.project, {
      id,
      date: FRIDAY,
      minutes: 60,
    });
  }

  /** Sends the queue, and returns the minutes of the finished entries and of those in Needs attention. */
  async function sendAndListMinutes() {
    await fixture.device.sendQueue();
    return {
      saved: await listMinutes(fixture.staff, '?running=false'),
      refused: _.map(fixture.device.getRefused(), 'record.minutes'),
    };
  }

  it("saves an offline hour that arrives after the next day's timer", async () => {
    await stopOffline(await startOffline('10:00'), '11:00');
    await startOnOtherDevice('10:00', SATURDAY);

    assert.deepEqual(await sendAndListMinutes(), {saved: [60], refused: []});
  });

  it('keeps a note that was added while that timer ran', async () => {
    const timer = await fixture.device.dispatch(
      timeActions.updateEntry(await startOffline('10:00'), {note: 'Survey'}),
    );
    await stopOffline(timer, '11:00');
    await startOnOtherDevice('10:00', SATURDAY);

    await fixture.device.sendQueue();

    assert.deepEqual(await listMinutes(fixture.staff, '?q=Survey'), [60]);
    assert.deepEqual(fixture.device.getRefused(), []);
  });

  it('reports no overflow of a day that the real duration fits', async () => {
    await logTime(fixture.staff, fixture.project, {
      date: FRIDAY,
      minutes: 1320,
    });
    await stopOffline(await startOffline('10:00'), '11:00');
    await startOnOtherDevice('15:00', FRIDAY);

    assert.deepEqual(await sendAndListMinutes(), {
      saved: [60, 1320],
      refused: [],
    });
  });

  it('saves nothing for a timer that was started and discarded offline', async () => {
    await discardTimer(await startOffline('22:00'));
    await startOnOtherDevice('02:00', SATURDAY);

    assert.deepEqual(await sendAndListMinutes(), {saved: [], refused: []});
  });

  it('asks about a long offline timer that was never stopped', async () => {
    await startOffline('10:00');
    await startOnOtherDevice('10:00', SATURDAY);

    assert.deepEqual(await sendAndListMinutes(), {
      saved: [],
      refused: [840, 600],
    });
  });

  it('does not offer an hour that the other device saved from Needs attention', async () => {
    const timer = await startOffline('10:00');
    await fixture.device.sendQueue();
    fixture.device.setOnline(false);
    await stopOffline(timer, '11:00');
    const {leftovers} = await startOnOtherDevice('10:00', SATURDAY);
    await fixture.staff.post('/time-entries', {
      ...leftovers[0].fields,
      minutes: 60,
    });

    assert.deepEqual(await sendAndListMinutes(), {saved: [60], refused: []});
  });

  it('does not save an hour from Needs attention that the other device has saved', async () => {
    await stopLongTimerOnBothDevices();
    const [{key}] = fixture.device.getRefused();

    await fixture.device.dispatch(
      queueActions.editOperation(key, {minutes: 60}),
    );

    assert.deepEqual((await sendAndListMinutes()).saved, [60]);
  });

  it('sends an edit of that hour while its copy is in Needs attention', async () => {
    const entry = await stopLongTimerOnBothDevices();
    await fixture.device.refreshCache();

    await fixture.device.dispatch(
      timeActions.updateEntry(entry, {minutes: 90}),
    );

    assert.deepEqual((await sendAndListMinutes()).saved, [90]);
  });

  it("keeps the other device's entry when its stale timer is discarded", async () => {
    await discardTimer(await startAndStopOnOtherDevice());

    assert.deepEqual((await sendAndListMinutes()).saved, [120]);
    assert.deepEqual(_.map(fixture.device.getRefused(), 'problem.code'), [
      'timer_stopped',
    ]);
  });

  it('keeps that entry when it arrives while the discard is being confirmed', async () => {
    const timer = await startAndStopOnOtherDevice();
    await fixture.device.refreshCache();

    await discardTimer(timer);

    assert.deepEqual((await sendAndListMinutes()).saved, [120]);
  });
});
