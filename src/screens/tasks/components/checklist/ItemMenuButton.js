import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {IconButton} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useChecklistActions} from '~hooks/tasks/useChecklist';

export const ItemMenuButton = ({item, checklist, onEdit}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {moveItem, deleteItem, restoreItem} = useChecklistActions();
  const index = checklist.indexOf(item);

  async function deleteWithUndo() {
    await deleteItem(item.id);
    dialogs.showToast({
      message: t('tasks.checklist.deleted'),
      action: {
        label: t('tasks.checklist.undo'),
        onPress: () => restoreItem(item),
      },
    });
  }

  const openMenu = () =>
    dialogs.chooseAction({
      title: item.title,
      actions: [
        {label: t('common.edit'), icon: Pencil, onPress: onEdit},
        index > 0 && {
          label: t('tasks.checklist.moveUp'),
          icon: ArrowUp,
          onPress: () => moveItem(item, index - 1),
        },
        index < checklist.length - 1 && {
          label: t('tasks.checklist.moveDown'),
          icon: ArrowDown,
          onPress: () => moveItem(item, index + 1),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: deleteWithUndo,
        },
      ],
    });

  return (
    <IconButton
      icon={Ellipsis}
      color="textSecondary"
      label={t('tasks.checklist.actions', {title: item.title})}
      onPress={openMenu}
    />
  );
};
