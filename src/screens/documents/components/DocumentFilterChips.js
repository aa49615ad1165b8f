import {formatDate} from '@kaambahi/domain/dateFormats';
import _ from 'lodash';
import Calendar from 'lucide-react-native/icons/calendar';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import {useState} from 'react';
import {ActionChips, PickerSheet} from '~components';
import {DateFilterSheet} from '~components/dateRange/DateFilterSheet';
import {useTranslation} from '~context/TranslationContext';
import {useProjectList} from '~hooks/projects/useProjects';

const toOption = ({id, name, clientName}) => ({
  value: id,
  label: name,
  description: clientName,
});

const ProjectFilterSheet = ({project, onChange, onClose}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const list = useProjectList({q: query});
  const anyProject = {id: null, name: t('common.anyProject')};
  const records =
    project && !query ? [anyProject, ...list.records] : list.records;

  return (
    <PickerSheet
      title={t('projects.project')}
      list={{...list, records}}
      toOption={toOption}
      selectedValues={[project?.id]}
      onSearch={setQuery}
      onSelect={(id, record) => onChange(id ? record : null)}
      onClose={onClose}
    />
  );
};

/** `dateRange` is from `useDateRange`, and `project` is a record or null. */
export const DocumentFilterChips = ({dateRange, project, onProjectChange}) => {
  const {t} = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const {preset, range} = dateRange;
  const rangeLabel = range
    ? t('reports.range.dates', _.mapValues(range, formatDate))
    : t('common.anyDate');

  return (
    <>
      <ActionChips
        actions={[
          {
            icon: Calendar,
            label: preset ? t(`reports.range.presets.${preset}`) : rangeLabel,
            isSelected: Boolean(range),
            onPress: () => setOpenSheet('date'),
          },
          {
            icon: FolderKanban,
            label: project?.name ?? t('common.anyProject'),
            isSelected: Boolean(project),
            onPress: () => setOpenSheet('project'),
          },
        ]}
      />
      <DateFilterSheet
        dateRange={dateRange}
        isOpen={openSheet === 'date'}
        onClose={closeSheet}
      />
      {openSheet === 'project' && (
        <ProjectFilterSheet
          project={project}
          onChange={onProjectChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
