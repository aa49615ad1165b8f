import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {IconButton} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCommentActions} from '~hooks/comments/useComments';

export const CommentMenuButton = ({comment: {id, parentType}, onEdit}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {deleteComment} = useCommentActions();

  async function confirmDelete() {
    const isConfirmed = await dialogs.confirm({
      title: t(`comments.${parentType}.delete`),
      message: t('comments.deleteWarning'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteComment(id);
    }
  }

  const openMenu = () =>
    dialogs.chooseAction({
      title: t(`comments.${parentType}.label`),
      actions: [
        {label: t('common.edit'), icon: Pencil, onPress: onEdit},
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDelete,
        },
      ],
    });

  return (
    <IconButton
      icon={Ellipsis}
      color="textSecondary"
      label={t(`comments.${parentType}.actions`)}
      onPress={openMenu}
    />
  );
};
