import {TASK_STATUSES} from '@kaambahi/domain/projects/status';
import _ from 'lodash';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {selectColumn} from '~redux/slices/tasksSlice';
import {useErrorMessage} from '../useErrorMessage';
import {TASK_STATUS_STYLES} from './taskStatusStyles';
import {useTaskActions} from './useTasks';

/** Lists the reorderings that "Move to" offers, for people who cannot drag. */
const listPositions = (index, taskCount) =>
  [
    index > 1 && {key: 'top', icon: ArrowUpToLine, index: 0},
    index > 0 && {key: 'up', icon: ArrowUp, index: index - 1},
    index < taskCount - 1 && {key: 'down', icon: ArrowDown, index: index + 1},
  ].filter(Boolean);

/** Returns the ways to move a task. They report their own failures, because gestures call them. */
export function useTaskMoves() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const getErrorMessage = useErrorMessage();
  const store = useStore();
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
          action: {
            label: t('tasks.undoMove'),
            onPress: () => restoreTask(task),
          },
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

    /** Asks for a column, or for a position within the task's own. */
    function choosePosition(task) {
      const column = selectColumn(store.getState(), task);
      const positions = listPositions(
        _.findIndex(column, {id: task.id}),
        column.length,
      );
      return chooseColumn(
        task,
        positions.map(({key, icon, index}) => ({
          label: t(`tasks.positions.${key}`),
          icon,
          onPress: () => moveTask(task, {status: task.status, index}),
        })),
      );
    }

    return {moveTask, chooseColumn, choosePosition};
  }, [t, dialogs, getErrorMessage, store, actions]);
}
