import _ from 'lodash';
import {v4 as uuidv4, v7 as uuidv7} from 'uuid';

/*
 * An operation is one queued write, as plain JSON:
 *
 * - `key`: its Idempotency-Key.
 * - `memberId`, `queuedAt`: who saved it, and when.
 * - `resource`, `method`, `recordId`, `fields`: the service call and its body.
 * - `record`: the whole record as the member last saw it.
 * - `localChanges`: for an update, fields that are displayed but not sent.
 * - `results`: for an action, the creates that have the same effect.
 * - `problem`: the server's refusal. It is then not sent until the member retries.
 */

export const buildOperation = (memberId, properties) => ({
  key: uuidv4(),
  memberId,
  queuedAt: new Date().toISOString(),
  ...properties,
});

/** Returns the properties of an operation that creates a record of `resource`. */
export function describeCreate(resource, body, state) {
  const fields = {...body, id: body.id ?? uuidv7()};
  return {
    resource: resource.name,
    method: 'create',
    recordId: fields.id,
    fields,
    record: {...resource.buildUnsentRecord(fields, state), isUnsent: true},
  };
}

/** The key changes, because the server binds a key to one request body. */
export const mergeChanges = (operation, changes, localChanges) => ({
  ...operation,
  key: uuidv4(),
  fields: {...operation.fields, ...changes},
  record: {...operation.record, ...changes, ...localChanges},
});

export const isCreate = operation => operation.method === 'create';

export const isTimerDiscard = ({method, record}) =>
  method === 'remove' && Boolean(record.timerStartedAt);

/** Returns the values of foreign keys, such as `taskId`, in a body or a filter. */
export const getReferencedIds = fields =>
  _.filter(fields, (value, name) => name.endsWith('Id'));
