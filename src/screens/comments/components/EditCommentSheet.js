import {commentChangesSchema} from '@kaambahi/domain/schemas/comments';
import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import {FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useCommentActions} from '~hooks/comments/useComments';
import {useForm} from '~hooks/forms/useForm';

export const EditCommentSheet = ({comment, onClose}) => {
  const {t} = useTranslation();
  const {updateComment} = useCommentActions();
  const form = useForm({
    schema: commentChangesSchema,
    initialValues: {body: comment.body},
    async onSubmit(fields) {
      await updateComment(comment.id, pickChanges(comment, fields));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`comments.${comment.parentType}.edit`)}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <TextField
        name="body"
        preset="multiline"
        label={t(`comments.${comment.parentType}.label`)}
      />
    </FormSheet>
  );
};
