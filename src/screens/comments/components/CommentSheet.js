import {commentContentSchema} from '@kaambahi/domain/schemas/comments';
import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import {AttachmentsField, FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useForm} from '~hooks/forms/useForm';

/** Edits the comment `record`, and passes the changed fields to `onSave`. */
export const CommentSheet = ({title, record, onSave, onClose}) => {
  const {t} = useTranslation();
  // A comment that release 1.0.0 queued has no `attachments`.
  const {parentType, body, attachments = []} = record;
  const form = useForm({
    schema: commentContentSchema,
    initialValues: {body, attachments},
    async onSubmit(fields) {
      await onSave(pickChanges({body, attachments}, fields));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <TextField
        name="body"
        preset="multiline"
        label={t(`comments.${parentType}.label`)}
      />
      <AttachmentsField name="attachments" />
    </FormSheet>
  );
};
