import {matchesSearch} from '@kaambahi/domain/listings/listing';
import {TASK_STATUSES} from '@kaambahi/domain/projects/status';
import {groupByStatus} from '@kaambahi/domain/projects/tasks';
import _ from 'lodash';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState} from 'react';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useMyTaskList} from '~hooks/tasks/useTasks';
import {useCurrentMember} from '~hooks/useSession';
import {TaskRow} from './components/TaskRow';

const FILTER_KEYS = ['all', ..._.without(TASK_STATUSES, 'done')];

export const MyTasksScreen = ({navigation}) => {
  const {t} = useTranslation();
  const member = useCurrentMember();
  const list = useMyTaskList();
  const [query, setQuery] = useState('');
  const [filterKey, setFilterKey] = useState('all');
  const tasksByFilter = {all: list.records, ...groupByStatus(list.records)};
  const records = tasksByFilter[filterKey].filter(task =>
    matchesSearch([task.title, task.projectName], query.trim()),
  );
  const options = FILTER_KEYS.map(key => ({
    value: key,
    label: t(key === 'all' ? 'common.all' : `tasks.statuses.${key}`),
    count: list.request.isPartial ? undefined : tasksByFilter[key].length,
  }));
  const openEditor = () =>
    navigation.navigate('TaskEditor', {assigneeId: member.id});

  return (
    <ListPage
      title={t('tasks.mine.title')}
      subtitle={t('tasks.mine.subtitle')}
      createLabel={t('tasks.new')}
      onCreate={openEditor}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('tasks.search'),
      }}
      filter={{options, value: filterKey, onChange: setFilterKey}}
      list={{...list, records}}
      renderRow={task => <TaskRow task={task} />}
      empty={{
        icon: ListChecks,
        message: t('tasks.mine.empty'),
        action: {label: t('tasks.add'), onPress: openEditor},
      }}
    />
  );
};
