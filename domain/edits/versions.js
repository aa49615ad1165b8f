import {Refusal} from '../refusals/index.js';

export const FIRST_VERSION = 1;

/** `expectedVersion` is the version that the caller saw. Without one, the last write wins. */
export function assertVersion(record, expectedVersion) {
  if (expectedVersion && expectedVersion !== record.version) {
    throw new Refusal('record_changed');
  }
}
