import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClient} from '~hooks/clients/useClients';
import {ClientForm} from './components/ClientForm';

export const ClientEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const id = route.params?.id;
  const {client, request} = useClient(id);
  const title = t(id ? 'clients.edit' : 'clients.new');

  return request.hasData ? (
    <ClientForm title={title} client={client} />
  ) : (
    <Page isCompact title={title} request={request} />
  );
};
