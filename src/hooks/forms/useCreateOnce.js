import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useRecordId} from '../data/useRecordId';

/**
 * Returns the `id` that a form makes its record under, and `createOnce(createRecord)`, which
 * passes it that id. If an earlier attempt was saved and only its response was lost, this
 * shows that record, as `formatRecord` words it, and resolves to it.
 */
export function useCreateOnce(formatRecord) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const id = useRecordId();

  async function createOnce(createRecord) {
    try {
      return await createRecord(id);
    } catch (error) {
      const record = error.code === 'duplicate_record' && error.params?.record;
      if (!record) {
        throw error;
      }
      await dialogs.alert({
        title: t('common.alreadySaved.title'),
        message: t('common.alreadySaved.message', {
          summary: formatRecord(record),
        }),
      });
      return record;
    }
  }

  return {id, createOnce};
}
