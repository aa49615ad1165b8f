import {mergeEdits} from '@kaambahi/domain/edits/merge';
import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import _ from 'lodash';
import {useState} from 'react';
import {useDialogs} from '~context/DialogContext';
import {ApiError} from '~services/http/ApiError';
import {createRecordSaver} from './recordSaver';
import {useForm} from './useForm';

/**
 * Returns a form that edits `record`, or creates one when there is none. It never saves a record
 * twice, and shows and merges what someone else has changed meanwhile.
 *
 * - `toFields(record)`: the record as `schema` would parse it. `toValues(fields)`: those as form values.
 * - `newValues`: the initial values without a record.
 * - `createRecord(fields)`, `updateRecord(id, changes, {fields, record})`: resolve to the saved record.
 * - `onSubmit(fields, {id, intent, getChanges, saveFields})`: calls `saveFields(fields, options?)`,
 *   which resolves to the saved record. `options.extraFields` are sent too, but never merged.
 *   With `options.needsReview`, a merge always returns to the form unsaved.
 */
export function useEditForm({
  record,
  schema,
  toFields = _.identity,
  toValues,
  newValues,
  createRecord,
  updateRecord,
  onSubmit,
}) {
  const dialogs = useDialogs();
  const [saver] = useState(() => createRecordSaver(record, toFields));
  const [initialValues] = useState(() =>
    record ? toValues(saver.getBaseFields()) : newValues,
  );
  const form = useForm({
    schema,
    initialValues,
    onSubmit: (parsedFields, {intent, values, markSaved}) =>
      onSubmit(parsedFields, {
        id: saver.id,
        intent,
        getChanges: saver.getChanges,
        saveFields: (fields, options) =>
          saveEdit({fields, values}, {...options, markSaved}),
      }),
  });

  /** Shows the changes in `saved`, and merges them into the form. Resolves to null if the user closes the sheet. */
  async function mergeSavedRecord(saved, {fields, values}, {needsReview}) {
    const sides = {
      base: saver.getBaseFields(),
      mine: fields,
      theirs: _.pick(toFields(saved), Object.keys(fields)),
    };
    const changes = mergeEdits(sides).changes.map(change => ({
      ...change,
      currency: saved.currency,
    }));
    const answer = _.isEmpty(changes)
      ? {isSaving: true}
      : await dialogs.reviewChanges({changes, canSave: !needsReview});
    if (!answer) {
      return null;
    }
    const mergedFields = mergeEdits(sides, answer.choices).value;
    const mergedValues = {
      ...values,
      ...pickChanges(toValues(fields), toValues(mergedFields)),
    };
    saver.rebase(saved);
    form.setValues(mergedValues);
    return {values: mergedValues, isSaving: answer.isSaving};
  }

  async function saveEdit(edit, options) {
    try {
      const saved = await saver.saveFields(edit.fields, {
        createRecord,
        updateRecord,
        extraFields: options.extraFields,
      });
      options.markSaved(edit.values);
      return saved;
    } catch (error) {
      const saved = error.params?.record;
      const merge = saved && (await mergeSavedRecord(saved, edit, options));
      if (!merge) {
        throw error;
      }
      // Two valid edits can be invalid together, which the form then shows.
      const {success, data} = schema.safeParse(merge.values);
      if (!success || !merge.isSaving) {
        throw new ApiError({code: 'changes_merged'});
      }
      const fields = _.pick(data, Object.keys(edit.fields));
      return saveEdit({fields, values: merge.values}, options);
    }
  }

  return form;
}
