import {PROJECT_STATUSES} from '@kaambahi/domain/projects/status';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import {useState} from 'react';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProjectCounts, useProjectList} from '~hooks/projects/useProjects';
import {useCurrentMember} from '~hooks/useSession';
import {ProjectRow} from './components/ProjectRow';

const FILTER_KEYS = ['open', ...PROJECT_STATUSES];

const toFilter = key => (key === 'open' ? {open: true} : {status: key});

export const ProjectsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const canCreate = hasFinanceRole(useCurrentMember());
  const [query, setQuery] = useState('');
  const [filterKey, setFilterKey] = useState('open');
  const list = useProjectList({...toFilter(filterKey), q: query});
  const counts = useProjectCounts();
  const openEditor = () => navigation.navigate('ProjectEditor');
  const options = FILTER_KEYS.map(key => ({
    value: key,
    label: t(`projects.statuses.${key}`),
    count: counts?.[key],
  }));

  return (
    <ListPage
      title={t('projects.title')}
      subtitle={t(canCreate ? 'projects.subtitle' : 'projects.ownSubtitle')}
      createLabel={t('projects.new')}
      onCreate={canCreate ? openEditor : undefined}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('projects.search'),
      }}
      filter={{options, value: filterKey, onChange: setFilterKey}}
      list={list}
      renderRow={project => <ProjectRow project={project} />}
      empty={{
        icon: FolderKanban,
        message: t(canCreate ? 'projects.empty' : 'projects.noneOpen'),
        action: canCreate && {label: t('projects.add'), onPress: openEditor},
      }}
    />
  );
};
