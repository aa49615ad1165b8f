import {isAdmin} from '@kaambahi/domain/roles';
import {useState} from 'react';
import {SelectControl} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProject, useProjectList} from '~hooks/projects/useProjects';
import {useFormField} from '~hooks/forms/useFormField';
import {useCurrentMember} from '~hooks/useSession';

export const toProjectOption = project => ({
  value: project.id,
  label: project.name,
  description: project.clientName,
});

/** Picks one of the open projects that the member can work on. */
export const ProjectField = ({
  name,
  onChange,
  selectedLabel,
  ...controlProps
}) => {
  const {t} = useTranslation();
  const member = useCurrentMember();
  const field = useFormField(name, onChange);
  const [query, setQuery] = useState('');
  const list = useProjectList({
    open: true,
    memberId: isAdmin(member) ? undefined : member.id,
    q: query,
  });
  const {project, request} = useProject(field.value);
  const missingLabel = t(
    request.error ? 'common.unavailable' : 'common.loading',
  );

  return (
    <SelectControl
      label={t('projects.project')}
      isClearable={controlProps.isOptional}
      {...controlProps}
      {...field}
      list={list}
      toOption={toProjectOption}
      selectedLabel={
        field.value && (project?.name ?? selectedLabel ?? missingLabel)
      }
      emptyMessage={t('projects.noneOpen')}
      onSearch={setQuery}
    />
  );
};
