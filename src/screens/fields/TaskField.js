import _ from 'lodash';
import {useMemo} from 'react';
import {SelectField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProjectTaskList} from '~hooks/tasks/useTasks';
import {useCurrentMember} from '~hooks/useSession';

const ProjectTaskField = ({projectId, ...fieldProps}) => {
  const {t} = useTranslation();
  const member = useCurrentMember();
  const {records, request} = useProjectTaskList(projectId);
  const options = useMemo(
    () =>
      _.sortBy(records, [
        task => task.status === 'done',
        task => task.assigneeId !== member.id,
      ]).map(task => ({
        value: task.id,
        label: task.title,
        description: t(`tasks.statuses.${task.status}`),
      })),
    [records, member.id, t],
  );

  return (
    <SelectField
      {...fieldProps}
      options={options}
      request={request}
      emptyMessage={t('tasks.noneInProject')}
    />
  );
};

/** Picks one of a project's tasks, offering the member's unfinished ones first. */
export const TaskField = ({projectId, ...overrides}) => {
  const {t} = useTranslation();
  const fieldProps = {
    label: t('tasks.task'),
    isOptional: true,
    isClearable: true,
    ...overrides,
  };

  return projectId ? (
    <ProjectTaskField {...fieldProps} projectId={projectId} />
  ) : (
    <SelectField
      {...fieldProps}
      isDisabled
      options={[]}
      placeholder={t('tasks.chooseProjectFirst')}
    />
  );
};
