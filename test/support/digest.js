import {createContext} from '../../server/operations/context.js';
import {queueDigests} from '../../server/operations/digest/schedule.js';
import {TODAY} from './server.js';
import {toIndiaInstant} from './time.js';

/** Runs the digest job for the organisation of `api`, and leaves the clock at 09:00 on `date`. */
export function runDigestJobOn(server, api, date = TODAY) {
  server.clock.setTime(toIndiaInstant('09:00', date));
  return queueDigests(createContext(server.parts, {orgId: api.member.orgId}));
}
