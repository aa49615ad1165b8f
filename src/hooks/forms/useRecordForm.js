import _ from 'lodash';
import {useEditForm} from './useEditForm';

/**
 * Returns `useEditForm` for a record whose fields are those of `defaultValues`.
 * `confirmSave(fields, id)` can stop the save. `formatValues(fields)` returns the
 * text of any fields that are stored in another form.
 */
export function useRecordForm({
  defaultValues,
  formatValues = () => ({}),
  confirmSave = () => true,
  onSaved,
  ...options
}) {
  return useEditForm({
    ...options,
    newValues: defaultValues,
    toValues: fields =>
      _.mapValues(
        defaultValues,
        (defaultValue, name) =>
          formatValues(fields)[name] ?? fields[name] ?? defaultValue,
      ),
    async onSubmit(values, {id, saveFields}) {
      const fields = _.pick(values, Object.keys(defaultValues));
      if (await confirmSave(fields, id)) {
        onSaved(await saveFields(fields));
      }
    },
  });
}
