import _ from 'lodash';
import {selectMember} from '~redux/slices/sessionSlice';
import {fetchSession} from '~redux/actions/sessionActions';
import {addMember, createAdmin} from '../../support/accounts.js';
import {createProject} from '../../support/work.js';
import {createStatusFault, FAULTS} from '../support/faultyProxy.js';
import {startTestDevice} from '../support/testDevice.js';
import {createOtherProject, deleteOtherTasks} from './colleagueEvents.js';
import {findTimer, stopTimer} from './edits.js';
import {EVENTS} from './events.js';
import {assertInvariants} from './invariants.js';
import {createLiveUpdates} from './liveUpdates.js';
import {createRandom} from './random.js';

const EVENT_COUNT = 75;
const FAULT_PROBABILITY = 0.25;
const NETWORK_FAULTS = [
  ...Object.values(_.omit(FAULTS, 'none')),
  ...[429, 500, 503].map(createStatusFault),
];

// Signing in reads the organisation in a batch.
const isSignInRequest = ({url, body}) =>
  url === '/auth/login' || (url === '/batch' && !body.includes('/sync/'));

function enableFaults({device}, random) {
  device.proxy.chooseFault = request =>
    !isSignInRequest(request) && random.nextBoolean(FAULT_PROBABILITY)
      ? random.pickItem(NETWORK_FAULTS)
      : FAULTS.none;
}

async function createSimulation(server, seed) {
  const admin = await createAdmin(server);
  const members = [
    await addMember(server, admin, 'member'),
    await addMember(server, admin, 'member'),
  ];
  const project = await createProject(admin, {
    memberIds: _.map(members, 'member.id'),
  });
  const deliveries = [];
  const createActor = async (account, usesTimer) => ({
    account,
    usesTimer,
    device: await startTestDevice(server, deliveries),
  });
  const actors = [
    await createActor(members[0], false),
    await createActor(members[0], false),
    await createActor(members[1], true),
  ];
  // The admin's device edits nothing. It holds the balances and documents that members may not see.
  const observer = await createActor(admin, false);
  await observer.device.signIn(admin);
  let markerCount = 0;

  return {
    server,
    admin,
    project,
    deliveries,
    accounts: [admin, ...members],
    actors,
    observer,
    otherProject: await createOtherProject(admin),
    liveUpdates: createLiveUpdates(server, [...actors, observer]),
    random: createRandom(seed),
    savedEdits: [],
    savedTicks: [],
    rejectedMarkers: [],
    createMarker: () => `[edit ${++markerCount}]`,
  };
}

async function signInIfExpired({device, account}) {
  if (!device.select(selectMember)) {
    device.setOnline(true);
    await device.signIn(account);
    await device.waitForSender();
  }
}

async function runEvent(simulation) {
  const {random, actors} = simulation;
  const actor = random.pickItem(actors);
  await signInIfExpired(actor);
  try {
    await random.pickItem(EVENTS)(simulation, actor);
  } catch (error) {
    // The session can expire between two saves.
    if (error.code !== 'unauthenticated') {
      throw error;
    }
  }
  await actor.device.waitForSender();
}

async function recoverDevice({random, savedEdits}, actor) {
  const {device} = actor;
  device.proxy.chooseFault = null;
  await device.sendQueue();
  // Fails if the session was revoked, which the device learns only from a request.
  await device.dispatch(fetchSession()).catch(() => signInIfExpired(actor));
  if (findTimer(device)) {
    savedEdits.push({device, ...(await stopTimer({device, random}))});
    await device.sendQueue();
  }
}

/** Runs two members on three devices through random edits and faults, then checks the outcome. */
export async function runSimulation(server, seed) {
  const simulation = await createSimulation(server, seed);
  const {actors, observer, savedEdits} = simulation;
  try {
    actors.forEach((actor, index) =>
      enableFaults(actor, createRandom(`${seed}/${index}`)),
    );
    for (let index = 0; index < EVENT_COUNT; index += 1) {
      await runEvent(simulation);
    }
    for (const actor of actors) {
      await recoverDevice(simulation, actor);
    }
    await deleteOtherTasks(simulation);
    await simulation.liveUpdates.syncAndCheckCaches();
    await assertInvariants(simulation);
    return {
      editCount: savedEdits.length,
      refusedCount: _.sumBy(actors, ({device}) => device.getRefused().length),
    };
  } finally {
    await Promise.all([...actors, observer].map(({device}) => device.stop()));
  }
}
