import {TASK_PRIORITIES, TASK_STATUSES} from '@kaambahi/domain/projects/status';
import {memo} from 'react';
import {DateField, SegmentedField, SelectField, TextField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useActiveMembers, useMemberName} from '~hooks/members/useMembers';
import {useProject} from '~hooks/projects/useProjects';

export const TaskFields = memo(({addMemberAction}) => {
  const {t} = useTranslation();
  const {project} = useProject(useFormSelector(form => form.values.projectId));
  const assigneeId = useFormSelector(form => form.values.assigneeId);
  const getMemberName = useMemberName();
  const assigneeOptions = useActiveMembers()
    .filter(member => project?.memberIds.includes(member.id))
    .map(member => ({value: member.id, label: member.name}));
  const toOptions = (values, groupKey) =>
    values.map(value => ({value, label: t(`tasks.${groupKey}.${value}`)}));

  return (
    <>
      <TextField name="title" label={t('tasks.fields.title')} />
      <TextField
        isOptional
        name="description"
        label={t('tasks.fields.description')}
        preset="multiline"
      />
      <SelectField
        isOptional
        isClearable
        name="assigneeId"
        label={t('tasks.fields.assignee')}
        options={assigneeOptions}
        createAction={addMemberAction}
        selectedLabel={assigneeId && getMemberName(assigneeId)}
        placeholder={t('tasks.unassigned')}
        emptyMessage={t(
          project ? 'projects.noMembers' : 'tasks.chooseProjectFirst',
        )}
      />
      <DateField
        isOptional
        isClearable
        name="dueDate"
        label={t('tasks.fields.dueDate')}
      />
      <SegmentedField
        name="priority"
        label={t('tasks.fields.priority')}
        options={toOptions(TASK_PRIORITIES, 'priorities')}
      />
      <SelectField
        name="status"
        label={t('tasks.fields.status')}
        options={toOptions(TASK_STATUSES, 'statuses')}
      />
    </>
  );
});
