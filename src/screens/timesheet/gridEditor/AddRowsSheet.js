import {
  getActivityKey,
  getActivityName,
  isBillableByDefault,
} from '@kaambahi/domain/time/entries';
import _ from 'lodash';
import {useMemo, useState} from 'react';
import {PickerSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useWorkableProjects} from '~hooks/projects/useProjects';
import {useOpenTaskList} from '~hooks/tasks/useTasks';
import {useCurrentMember} from '~hooks/useSession';
import {NoProjectSheet} from '../components/NoProjectSheet';

const buildActivity = (project, task) => ({
  projectId: project.id,
  projectName: project.name,
  taskId: task?.id ?? null,
  taskTitle: task?.title ?? null,
  billable: isBillableByDefault(project),
});

/** Lists the member's own tasks, then their projects, then those projects' other tasks. */
function listActivities({projects, tasks, memberId}) {
  const projectsById = _.keyBy(projects, 'id');
  const [ownActivities, otherActivities] = _.partition(
    tasks.filter(task => projectsById[task.projectId]),
    {assigneeId: memberId},
  ).map(group =>
    group.map(task => buildActivity(projectsById[task.projectId], task)),
  );
  return [
    ...ownActivities,
    ...projects.map(project => buildActivity(project)),
    ...otherActivities,
  ];
}

/** Picks the tasks and projects that get a row, among those that have none. */
export const AddRowsSheet = ({editor: {rows, addRow}, onClose}) => {
  const {t} = useTranslation();
  const memberId = useCurrentMember().id;
  const projects = useWorkableProjects();
  const {records: tasks, request} = useOpenTaskList();
  const [selectedKeys, setSelectedKeys] = useState([]);
  const activities = useMemo(
    () =>
      listActivities({projects, tasks, memberId}).filter(
        activity => !_.some(rows, {key: getActivityKey(activity)}),
      ),
    [projects, tasks, memberId, rows],
  );

  function addRowsAndClose() {
    activities
      .filter(activity => selectedKeys.includes(getActivityKey(activity)))
      .forEach(addRow);
    onClose();
  }

  if (projects.length === 0) {
    return <NoProjectSheet onClose={onClose} />;
  }
  return (
    <PickerSheet
      isMultiple
      title={t('timesheet.addRows')}
      options={activities.map(activity => ({
        value: getActivityKey(activity),
        label: getActivityName(activity),
        description: activity.taskId
          ? activity.projectName
          : t('timesheet.noTask'),
      }))}
      request={request}
      selectedValues={selectedKeys}
      emptyMessage={t('timesheet.allRowsAdded')}
      onSelect={key => setSelectedKeys(current => _.xor(current, [key]))}
      onClose={addRowsAndClose}
    />
  );
};
