import _ from 'lodash';
import {useState} from 'react';
import {SelectField} from '~components';
import {useFormGetter, useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useActiveMembers} from '~hooks/members/useMembers';
import {useProject, useProjectList} from '~hooks/projects/useProjects';
import {toProjectOption} from '~screens/fields/ProjectField';

/** Picks the earlier project that a new one starts from. A company's first project does not see it. */
export const TemplateField = () => {
  const {t} = useTranslation();
  const getForm = useFormGetter();
  const templateId = useFormSelector(form => form.values.templateProjectId);
  const {project} = useProject(templateId);
  const activeIds = _.map(useActiveMembers(), 'id');
  const [query, setQuery] = useState('');
  const list = useProjectList({q: query});

  function proposeTeamAndBudget(id, template) {
    const {values, setValue} = getForm();
    if (template) {
      setValue(
        'memberIds',
        _.union(
          values.memberIds,
          _.intersection(template.memberIds, activeIds),
        ),
      );
      setValue('budgetHours', values.budgetHours || template.budgetHours || '');
    }
  }

  if (list.records.length === 0 && !query && !templateId) {
    return null;
  }
  return (
    <SelectField
      isOptional
      isClearable
      name="templateProjectId"
      label={t('projects.fields.template')}
      placeholder={t('projects.noTemplate')}
      hint={templateId && t('projects.hints.template')}
      selectedLabel={project?.name}
      list={list}
      toOption={toProjectOption}
      onSearch={setQuery}
      onChange={proposeTeamAndBudget}
    />
  );
};
