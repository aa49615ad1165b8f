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
  // The `{version, fields}` that the user's edits start from. Undefined until the record exists.
  let base;
  // Every attempt since `base`. The server may hold any whose response was lost.
  let attempts = [];

  function setBase({version}, fields) {
    base = {version, fields};
    attempts = [];
  }

  const rebase = saved => setBase(saved, toFields(saved));

  const isOwnAttempt = saved =>
    (!base && saved.version === FIRST_VERSION) ||
    attempts.some(fields => _.isEmpty(pickChanges(toFields(saved), fields)));

  const sendFields = (fields, {createRecord, updateRecord}) =>
    base
      ? updateRecord(
          id,
          {...pickChanges(base.fields, fields), expectedVersion: base.version},
          fields,
        )
      : createRecord({...fields, id});

  /** If someone else has changed the record, rejects with an error that holds it as `params.record`. */
  async function saveFields(fields, actions) {
    attempts.push(fields);
    try {
      const saved = await sendFields(fields, actions);
      setBase(saved, fields);
      return saved;
    } catch (error) {
      const saved = error.params?.record;
      if (!saved || !isOwnAttempt(saved)) {
        throw error;
      }
      rebase(saved);
      return saveFields(fields, actions);
    }
  }

  if (record) {
    rebase(record);
  }
  return {id, saveFields, rebase, getBaseFields: () => base?.fields ?? {}};
}
