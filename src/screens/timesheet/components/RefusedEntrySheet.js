import {FormSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useEntryForm} from '~hooks/time/useEntryForm';
import {EntryFields} from './EntryFields';

export const RefusedEntrySheet = ({title, record, onSave, onClose}) => {
  const {t} = useTranslation();
  const form = useEntryForm(record, async ({changes}) => {
    await onSave(changes);
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={t('time.save')}
      onClose={onClose}>
      <EntryFields entry={record} />
    </FormSheet>
  );
};
