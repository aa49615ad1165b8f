import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Page, Tabs} from '~components';
import {useClientArchiving} from '~hooks/useClientArchiving';
import {useClient} from '~hooks/useClients';
import {ClientFooter} from './components/ClientFooter';
import {ClientInvoicesTab} from './components/ClientInvoicesTab';
import {ClientOverviewTab} from './components/ClientOverviewTab';
import {ClientPaymentsTab} from './components/ClientPaymentsTab';

const TABS = {
  overview: ClientOverviewTab,
  invoices: ClientInvoicesTab,
  payments: ClientPaymentsTab,
};

export const ClientScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  const {client, request} = useClient(id);
  const {archiveClient} = useClientArchiving(client);
  const [tabKey, setTabKey] = useState('overview');
  const SelectedTab = TABS[tabKey];

  return (
    <Page
      title={client?.name ?? t('clients.client')}
      subtitle={client?.archived && t('clients.archived')}
      request={request}
      isScrollable={false}
      actions={[
        client?.archived === false && {
          icon: Archive,
          label: t('clients.archive.action'),
          onPress: archiveClient,
        },
        client && {
          icon: Pencil,
          label: t('clients.edit'),
          onPress: () => navigation.navigate('ClientEditor', {id}),
        },
      ]}
      footer={<ClientFooter client={client} />}>
      <Tabs
        options={Object.keys(TABS).map(key => ({
          value: key,
          label: t(`clients.tabs.${key}`),
        }))}
        value={tabKey}
        onChange={setTabKey}
      />
      <SelectedTab client={client} />
    </Page>
  );
};
