import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {timeActions} from '~redux/actions/timeActions';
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
  const startOffline = time =>
    fixture.queueEntry({
      date: null,
      minutes: null,
      timerStartedAt: toIndiaInstant(time, FRIDAY),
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
