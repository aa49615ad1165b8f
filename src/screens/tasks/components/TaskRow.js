import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {memo} from 'react';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useChecklistProgress} from '~hooks/tasks/useChecklist';
import {useDueLabel} from '~hooks/tasks/useDueLabel';
import {StartTimerButton} from '~screens/timesheet/components/StartTimerButton';

export const TaskRow = memo(({task}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const due = useDueLabel(task);
  const progress = useChecklistProgress(task.id);
  const details = [
    task.priority === 'high' && t('tasks.priorityLabels.high'),
    progress.itemCount > 0 && t('tasks.checklist.progress', progress),
    task.projectName,
  ];

  return (
    <ListRow
      title={task.title}
      pill={due.label && due}
      subtitle={_.compact(details).join(' · ')}
      isUnsent={task.isUnsent}
      trailing={<StartTimerButton isCompact task={task} />}
      onPress={() => navigation.navigate('Task', {id: task.id})}
    />
  );
});
