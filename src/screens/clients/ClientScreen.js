import {hasFinanceRole} from '@kaambahi/domain/roles';
import Pencil from 'lucide-react-native/icons/pencil';
import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClient} from '~hooks/clients/useClients';
import {useCurrentMember} from '~hooks/useSession';
import {ClientFooter} from './components/ClientFooter';
import {ClientTabs} from './components/ClientTabs';

/** Params: `{id, tab?}`. */
export const ClientScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {id, tab = 'overview'} = route.params;
  const {client, request} = useClient(id);
  const hasFinanceAccess = hasFinanceRole(useCurrentMember());
  const editAction = {
    icon: Pencil,
    label: t('clients.edit'),
    onPress: () => navigation.navigate('ClientEditor', {id}),
  };

  return (
    <Page
      title={client?.name ?? t('clients.client')}
      subtitle={client?.archived && t('clients.archived')}
      request={request}
      isScrollable={false}
      actions={[hasFinanceAccess && client && editAction]}
      footer={
        hasFinanceAccess &&
        tab !== 'messages' && (
          <ClientFooter
            client={client}
            documentType={tab === 'proposals' ? 'quote' : 'invoice'}
          />
        )
      }>
      <ClientTabs
        client={client}
        hasFinanceAccess={hasFinanceAccess}
        selectedTab={tab}
        onChange={nextTab => navigation.setParams({tab: nextTab})}
      />
    </Page>
  );
};
