import {useNavigation} from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {EmptyState, RequestState, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useMyTaskList} from '~hooks/tasks/useTasks';
import {TaskRow} from '~screens/tasks/components/TaskRow';

const MAX_ROW_COUNT = 5;

export const MyTasksSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {records, request} = useMyTaskList();
  const seeAllAction = {
    label: t('tasks.mine.seeAll', {total: records.length}),
    onPress: () => navigation.navigate('MyTasks'),
  };
  const projectsAction = {
    label: t('home.goToProjects'),
    onPress: () => navigation.navigate('Projects'),
  };

  return (
    <Section
      isList
      title={t('tasks.mine.title')}
      action={records.length > 0 && seeAllAction}>
      {!request.hasData && <RequestState isCompact request={request} />}
      {request.hasData && records.length === 0 && (
        <EmptyState
          isCompact
          icon={ListChecks}
          message={t('tasks.mine.empty')}
          action={projectsAction}
        />
      )}
      {records.slice(0, MAX_ROW_COUNT).map(task => (
        <TaskRow key={task.id} task={task} />
      ))}
    </Section>
  );
};
