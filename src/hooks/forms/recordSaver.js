import {FIRST_VERSION} from '@kaambahi/domain/edits/versions';
import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import _ from 'lodash';
import {v7 as uuidv7} from 'uuid';

/**
 * Saves one form's fields to one record, however often it is submitted. `record` is undefined
 * for a new one. `toFields(record)` returns a saved record in the shape of the form's fields.
 */
export function createRecordSaver(record, toFields) {
  const id = record?.id ?? uuidv7();
  // The `{record, fields}` that the user's edits start from. Undefined until the record exists.
  let base;
  // Every attempt since `base`. The server may hold any whose response was lost.
  let attempts = [];

  function setBase(saved, fields) {
    base = {record: saved, fields};
    attempts = [];
  }

  const rebase = saved => setBase(saved, toFields(saved));

  const isOwnAttempt = saved =>
    (!base && saved.version === FIRST_VERSION) ||
    attempts.some(fields => _.isEmpty(pickChanges(toFields(saved), fields)));

  const getBaseFields = () => base?.fields ?? {};

  const getChanges = fields => pickChanges(getBaseFields(), fields);

  function sendFields(fields, {createRecord, updateRecord, extraFields}) {
    if (!base) {
      return createRecord({...fields, ...extraFields, id});
    }
    // A record whose edits are queued has no version.
    const {version} = base.record;
    const changes = {
      ...getChanges(fields),
      ...extraFields,
      ...(version && {expectedVersion: version}),
    };
    return updateRecord(id, changes, {fields, record: base.record});
  }

  /** If someone else has changed the record, rejects with an error that holds it as `params.record`. */
  async function saveFields(fields, options) {
    attempts.push(fields);
    try {
      const saved = await sendFields(fields, options);
      setBase(saved, fields);
      return saved;
    } catch (error) {
      const saved = error.params?.record;
      if (!saved || !isOwnAttempt(saved)) {
        throw error;
      }
      rebase(saved);
      return saveFields(fields, options);
    }
  }

  if (record) {
    rebase(record);
  }
  return {id, saveFields, rebase, getBaseFields, getChanges};
}
