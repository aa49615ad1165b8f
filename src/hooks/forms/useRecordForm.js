import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import _ from 'lodash';
import {useState} from 'react';
import {useRecordId} from '../data/useRecordId';
import {useForm} from './useForm';

/**
 * Returns a form that edits `record`, or creates one when there is none.
 * `defaultValues` names the fields. `confirmSave(fields, id)` can stop the save.
 * `formattedValues` overrides the initial text of fields that are stored in another form.
 */
export function useRecordForm({
  record,
  schema,
  defaultValues,
  formattedValues,
  createRecord,
  updateRecord,
  confirmSave = () => true,
  onSaved,
}) {
  const newId = useRecordId();
  // Changes are relative to the record as opened, so that someone else's edit to another field survives.
  const [openedRecord] = useState(record);

  const saveRecord = fields =>
    openedRecord
      ? updateRecord(openedRecord.id, pickChanges(openedRecord, fields))
      : createRecord({...fields, id: newId});

  return useForm({
    schema,
    initialValues: _.mapValues(
      defaultValues,
      (defaultValue, name) =>
        formattedValues?.[name] ?? openedRecord?.[name] ?? defaultValue,
    ),
    async onSubmit(values) {
      const fields = _.pick(values, Object.keys(defaultValues));
      if (await confirmSave(fields, openedRecord?.id ?? newId)) {
        onSaved(await saveRecord(fields));
      }
    },
  });
}
