import {commentChangesSchema} from '@kaambahi/domain/schemas/comments';
import {FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useRecordForm} from '~hooks/forms/useRecordForm';

export const RefusedCommentSheet = ({title, record, onSave, onClose}) => {
  const {t} = useTranslation();
  const form = useRecordForm({
    record,
    schema: commentChangesSchema,
    defaultValues: {body: ''},
    updateRecord: (id, changes) => onSave(changes),
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <TextField
        name="body"
        label={t('unsent.commentLabel')}
        preset="multiline"
      />
    </FormSheet>
  );
};
