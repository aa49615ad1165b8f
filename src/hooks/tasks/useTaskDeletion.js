import {useNavigation} from '@react-navigation/native';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useTaskActions} from './useTasks';

/** Returns a function that confirms, deletes `task` and leaves its screen. */
export function useTaskDeletion(task) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {deleteTask} = useTaskActions();

  return async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('tasks.delete.title'),
      message: t('tasks.delete.message', {title: task.title}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteTask(task.id);
      dialogs.showToast({message: t('tasks.delete.done')});
      navigation.goBack();
    }
  };
}
