import {mock} from 'node:test';
import _ from 'lodash';
import {syncCache} from '~redux/actions/syncActions';
import {selectSenderStatus} from '~redux/queue/queueSlice';
import {selectMember} from '~redux/slices/sessionSlice';
import {
  allResourcesChanged,
  resourcesChanged,
  selectWriteCount,
} from '~redux/slices/syncSlice';
import {TODAY} from '../../support/server.js';
import {isInAudience} from '../support/announcements.js';
import {assertCacheIsCurrent} from './cacheInvariant.js';

/** Resolves with false after a network fault or an expired sign-in. */
async function trySyncCache(device) {
  try {
    await device.dispatch(syncCache(TODAY));
    return true;
  } catch (error) {
    if (error.name !== 'ApiError') {
      throw error;
    }
    return false;
  }
}

/** A stand-in for the sockets, without their timers, so that a seed repeats. */
export function createLiveUpdates(server, actors) {
  const publishChange = mock.method(server.parts.liveUpdates, 'publishChange');
  const disconnectedActors = new Set();

  const isConnected = ({device}) =>
    device.isOnline && device.select(selectMember);

  async function syncAndCheckCache(actor) {
    await actor.device.waitForSender();
    const writeCount = actor.device.select(selectWriteCount);
    if (!(await trySyncCache(actor.device))) {
      return;
    }
    await assertCacheIsCurrent(actor).catch(error => {
      // A backoff can end at any time, and its write needs another sync.
      const hasOverlappedWrite =
        publishChange.mock.callCount() > 0 ||
        actor.device.select(selectWriteCount) !== writeCount ||
        actors.some(
          ({device}) => device.select(selectSenderStatus) === 'sending',
        );
      if (!hasOverlappedWrite) {
        throw error;
      }
    });
  }

  function deliverChanges(actor, changes) {
    const {device, account} = actor;
    const ownChanges = changes.filter(change =>
      isInAudience(account.member, change),
    );
    device.dispatch(resourcesChanged(_.map(ownChanges, 'resource')));
    if (disconnectedActors.delete(actor)) {
      device.dispatch(allResourcesChanged());
    }
  }

  return {
    /** Each connected device syncs only what was announced to it, and must then match the server. */
    async syncAndCheckCaches() {
      const changes = _.map(publishChange.mock.calls, 'arguments[0]');
      publishChange.mock.resetCalls();
      const [connected, disconnected] = _.partition(actors, isConnected);
      disconnected.forEach(actor => disconnectedActors.add(actor));
      connected.forEach(actor => deliverChanges(actor, changes));
      await Promise.all(connected.map(syncAndCheckCache));
    },
  };
}
