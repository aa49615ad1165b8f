import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useMarkRecordRead} from '~hooks/notifications/useMarkRecordRead';
import {useProjectAccess} from '~hooks/projects/useProjectAccess';
import {useProject} from '~hooks/projects/useProjects';
import {useTaskDeletion} from '~hooks/tasks/useTaskDeletion';
import {useTask} from '~hooks/tasks/useTasks';
import {CommentThread} from '~screens/comments/components/CommentThread';
import {TaskTimeSection} from '~screens/timesheet/components/TaskTimeSection';
import {ChecklistSection} from './components/checklist/ChecklistSection';
import {TaskSummary} from './components/TaskSummary';

export const TaskScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  const {task, request} = useTask(id);
  const {project} = useProject(task?.projectId);
  const {canManage, canEditTasks} = useProjectAccess(project);
  const deleteTask = useTaskDeletion(task);
  useMarkRecordRead(id);

  return (
    <Page
      isCompact
      isScrollable={false}
      title={t('tasks.task')}
      request={request}
      actions={[
        canManage &&
          canEditTasks && {
            icon: Trash,
            label: t('tasks.delete.action'),
            onPress: deleteTask,
          },
        canEditTasks && {
          icon: Pencil,
          label: t('tasks.edit'),
          onPress: () => navigation.navigate('TaskEditor', {id}),
        },
      ]}>
      <CommentThread
        parentType="task"
        parentId={id}
        header={
          <>
            <TaskSummary task={task} isEditable={canEditTasks} />
            <ChecklistSection taskId={id} isEditable={canEditTasks} />
            <TaskTimeSection task={task} />
          </>
        }
      />
    </Page>
  );
};
