import {hasFinanceRole} from '@kaambahi/domain/roles';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useImportMenuAction} from '~hooks/imports/useImportMenuAction';
import {useImportAction} from '~hooks/imports/useImports';
import {useClientCounts, useClientList} from '~hooks/clients/useClients';
import {useCurrentMember} from '~hooks/useSession';
import {ClientRow} from './components/ClientRow';

const FILTERS = {active: {archived: false}, archived: {archived: true}};

export const ClientsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const canEdit = hasFinanceRole(useCurrentMember());
  const [query, setQuery] = useState('');
  const [filterKey, setFilterKey] = useState('active');
  const list = useClientList({...FILTERS[filterKey], q: query});
  const counts = useClientCounts();
  const importAction = useImportAction('clients');
  const importMenuAction = useImportMenuAction('clients');
  const openEditor = () => navigation.navigate('ClientEditor');
  const filterOptions = Object.keys(FILTERS).map(key => ({
    value: key,
    label: t(`clients.${key}`),
    count: counts?.[key],
  }));

  return (
    <ListPage
      title={t('clients.title')}
      subtitle={t(canEdit ? 'clients.subtitle' : 'projects.clients.subtitle')}
      actions={[canEdit && importMenuAction]}
      createLabel={t('clients.new')}
      onCreate={canEdit ? openEditor : undefined}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('clients.search'),
      }}
      filter={{
        options: filterOptions,
        value: filterKey,
        onChange: setFilterKey,
      }}
      list={list}
      renderRow={client => <ClientRow client={client} />}
      empty={{
        icon: Users,
        message: t(canEdit ? 'clients.empty' : 'projects.clients.empty'),
        action: canEdit && {label: t('clients.add'), onPress: openEditor},
        secondaryAction: canEdit && importAction,
      }}
    />
  );
};
