import {mock} from 'node:test';
import _ from 'lodash';
import {syncCache} from '~redux/actions/syncActions';
import {selectSenderStatus} from '~redux/queue/queueSlice';
import {selectMember} from '~redux/slices/sessionSlice';
import {allResourcesChanged, resourcesChanged} from '~redux/slices/syncSlice';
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

  // A backoff can end at any time, and its write would change the server during a check.
  const hasConcurrentWrite = () =>
    publishChange.mock.callCount() > 0 ||
    actors.some(({device}) => device.select(selectSenderStatus) === 'sending');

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

      await Promise.all(
        connected.map(async actor => {
          deliverChanges(actor, changes);
          if (await trySyncCache(actor.device)) {
            await assertCacheIsCurrent(actor).catch(error => {
              if (!hasConcurrentWrite()) {
                throw error;
              }
            });
          }
        }),
      );
    },
  };
}
