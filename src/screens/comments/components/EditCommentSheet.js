import {useTranslation} from '~context/TranslationContext';
import {useCommentActions} from '~hooks/comments/useComments';
import {CommentSheet} from './CommentSheet';

export const EditCommentSheet = ({comment, onClose}) => {
  const {t} = useTranslation();
  const {updateComment} = useCommentActions();

  return (
    <CommentSheet
      title={t(`comments.${comment.parentType}.edit`)}
      record={comment}
      onSave={changes => updateComment(comment.id, changes)}
      onClose={onClose}
    />
  );
};
