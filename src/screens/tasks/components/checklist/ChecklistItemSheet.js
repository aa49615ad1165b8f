import {checklistItemSchema} from '@kaambahi/domain/schemas/checklistItems';
import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import {FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useForm} from '~hooks/forms/useForm';

const titleSchema = checklistItemSchema.pick({title: true});

/** Edits the item `record`, and passes the changed fields to `onSave`. */
export const ChecklistItemSheet = ({record, onSave, ...sheetProps}) => {
  const {t} = useTranslation();
  const form = useForm({
    schema: titleSchema,
    initialValues: {title: record.title},
    onSubmit: fields =>
      onSave(pickChanges(record, fields)).then(sheetProps.onClose),
  });

  return (
    <FormSheet {...sheetProps} form={form} submitLabel={t('common.save')}>
      <TextField
        autoFocus
        name="title"
        label={t('tasks.checklist.item')}
        onSubmitEditing={() => form.submit()}
      />
    </FormSheet>
  );
};
