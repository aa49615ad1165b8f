import {useState} from 'react';
import {v7 as uuidv7} from 'uuid';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';

/**
 * Returns the `id` of the next record, and `createOnce(createRecord)`, which passes it that id.
 * If an earlier attempt was saved and only its response was lost, this resolves to that record.
 * A form, whose values may have changed since, gives `formatRecord` to show what was saved.
 */
export function useCreateOnce(formatRecord) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const [id, setId] = useState(() => uuidv7());

  async function findOrCreateRecord(createRecord) {
    try {
      return await createRecord(id);
    } catch (error) {
      const record = error.code === 'duplicate_record' && error.params?.record;
      if (!record) {
        throw error;
      }
      if (formatRecord) {
        await dialogs.alert({
          title: t('common.alreadySaved.title'),
          message: t('common.alreadySaved.message', {
            summary: formatRecord(record),
          }),
        });
      }
      return record;
    }
  }

  async function createOnce(createRecord) {
    const record = await findOrCreateRecord(createRecord);
    setId(uuidv7());
    return record;
  }

  return {id, createOnce};
}
