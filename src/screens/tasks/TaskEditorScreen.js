import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useTask} from '~hooks/tasks/useTasks';
import {TaskForm} from './components/TaskForm';

/** Takes `{id}` to edit a task, or a new task's `{projectId, assigneeId, status}`. */
export const TaskEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const {id, ...presets} = route.params;
  const {task, request} = useTask(id);
  const title = t(id ? 'tasks.edit' : 'tasks.new');

  return request.hasData ? (
    <TaskForm title={title} task={task} presets={presets} />
  ) : (
    <Page isCompact title={title} request={request} />
  );
};
