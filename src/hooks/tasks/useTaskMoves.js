import {TASK_STATUSES} from '@kaambahi/domain/projects/status';
import _ from 'lodash';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '~context/DialogContext';
import {useErrorMessage} from '../useErrorMessage';
import {TASK_STATUS_STYLES} from './taskStatusStyles';
import {useTaskActions} from './useTasks';

/** Returns the ways to move a task. They report their own failures, because gestures call them. */
export function useTaskMoves() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const getErrorMessage = useErrorMessage();
  const actions = useTaskActions();

  return useMemo(() => {
    const showError = error =>
      dialogs.showToast({message: getErrorMessage(error), tone: 'danger'});

    const restoreTask = task =>
      actions
        .updateTask(task.id, _.pick(task, ['status', 'order', 'completedAt']))
        .catch(showError);

    function offerUndo(task, status) {
      if (status !== task.status) {
        dialogs.showToast({
          message: t('tasks.moved', {status: t(`tasks.statuses.${status}`)}),
          onPress: () => restoreTask(task),
        });
      }
    }

    const moveTask = (task, target) =>
      actions
        .moveTask(task, target)
        .then(() => offerUndo(task, target.status), showError);

    /** Asks for a column. `extraActions` are listed after the columns. */
    const chooseColumn = (task, extraActions = []) =>
      dialogs.chooseAction({
        title: t('tasks.moveTo'),
        message: task.title,
        actions: [
          ..._.without(TASK_STATUSES, task.status).map(status => ({
            label: t(`tasks.statuses.${status}`),
            icon: TASK_STATUS_STYLES[status].icon,
            onPress: () => moveTask(task, {status}),
          })),
          ...extraActions,
        ],
      });

    return {moveTask, chooseColumn};
  }, [t, dialogs, getErrorMessage, actions]);
}
