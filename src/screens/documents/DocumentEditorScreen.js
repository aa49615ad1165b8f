import {useTranslation} from 'react-i18next';
import {Page} from '~components';
import {useClient} from '~hooks/useClients';
import {useDocument} from '~hooks/useDocuments';
import {InvoiceForm} from './components/editor/InvoiceForm';

const FORMS_BY_TYPE = {invoice: InvoiceForm};

/** Params: `{type, id?, clientId?}`. */
export const DocumentEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const {type, id, clientId} = route.params;
  const {document, request: documentRequest} = useDocument(id);
  const {client, request: clientRequest} = useClient(clientId);
  const request = id ? documentRequest : clientRequest;
  const title = t(`documents.types.${type}.${id ? 'edit' : 'new'}`);
  const TypeForm = FORMS_BY_TYPE[type];

  return request.hasData ? (
    <TypeForm title={title} draft={document} initialClient={client} />
  ) : (
    <Page isCompact title={title} request={request} />
  );
};
