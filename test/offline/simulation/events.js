import {addMinutes} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {queueActions} from '~redux/queue/queueActions';
import {createApiClient} from '../../support/apiClient.js';
import {failAsFullDisk} from '../support/androidStorage.js';
import {revokeSession} from '../support/testDevice.js';
import {makeColleagueChange} from './colleagueEvents.js';
import {EDITS} from './edits.js';
import {toggleItem} from './ticks.js';
import {discardStaleTimer, sendTimerLate} from './timerEvents.js';

// Each event takes the simulation and the actor, `{device, account, usesTimer}`, whose turn it is.

async function saveEdit({random, project, savedEdits}, actor, marker) {
  const edit = await random.pickItem(EDITS)({
    ...actor,
    random,
    project,
    savedEdits,
    marker,
  });
  if (edit) {
    savedEdits.push({marker, device: actor.device, ...edit});
  }
}

/** Does not wait for the sender, so that saves overlap requests in flight. */
async function saveEdits(simulation, actor) {
  for (const marker of _.times(
    simulation.random.pickItem([1, 2, 4]),
    simulation.createMarker,
  )) {
    await saveEdit(simulation, actor, marker);
  }
}

async function saveOnFullDisk(simulation, actor) {
  const {storage} = actor.device;
  const marker = simulation.createMarker();
  storage.beforeWrite = key => key.startsWith('queue:') && failAsFullDisk();
  await saveEdit(simulation, actor, marker).catch(() =>
    simulation.rejectedMarkers.push(marker),
  );
  storage.beforeWrite = null;
}

const toggleConnection = (simulation, {device}) =>
  device.setOnline(!device.isOnline);

const sendQueue = (simulation, {device}) => device.sendQueue();

const restartApp = (simulation, {device}) => device.restartApp();

/** Kills the app after the server has handled a write, and before the response arrives. */
async function crashDuringSend(simulation, {device}) {
  const {chooseFault} = device.proxy;
  async function killAfterDelivery(forward) {
    await forward();
    device.killApp();
  }
  device.proxy.chooseFault = ({key}) => key && killAfterDelivery;
  await device.sendQueue();
  device.proxy.chooseFault = chooseFault;
  await device.restartApp();
}

const refreshCache = (simulation, {device}) =>
  device.refreshCache().catch(_.noop);

function retryRefused({random}, {device}) {
  const operation = random.pickItem(device.getRefused());
  return (
    operation && device.dispatch(queueActions.retryOperation(operation.key))
  );
}

async function expireAccessTokens({server, accounts}) {
  server.clock.setTime(addMinutes(server.clock.getTime().toISOString(), 16));
  for (const account of accounts) {
    const {refreshToken} = account;
    const session = await server.anonymous.post('/auth/refresh', {
      refreshToken,
    });
    Object.assign(account, createApiClient(server.url, session));
  }
}

async function expireSignIn({server}, {device}) {
  await revokeSession(server, device);
  await device.sendQueue();
}

// A week in the wrong state refuses either request, which changes nothing.
async function toggleWeekLock({random, admin}, {account}) {
  const week = random.pickItem(['2026-W53', '2027-W01']);
  const url = `/timesheet-weeks/${account.member.id}_${week}`;
  await (random.nextBoolean(0.6)
    ? account.send('POST', `${url}/submit`, {})
    : admin.send('POST', `${url}/reject`, {reason: 'Incomplete'}));
}

export const EVENTS = [
  ...Array(7).fill(saveEdits),
  ...Array(6).fill(makeColleagueChange),
  ...Array(4).fill(toggleItem),
  ...Array(3).fill(sendQueue),
  ...Array(2).fill(toggleWeekLock),
  ...Array(2).fill(toggleConnection),
  ...Array(2).fill(discardStaleTimer),
  sendTimerLate,
  saveOnFullDisk,
  restartApp,
  crashDuringSend,
  refreshCache,
  retryRefused,
  expireAccessTokens,
  expireSignIn,
];
