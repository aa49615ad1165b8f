import {useState} from 'react';
import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClient} from '~hooks/clients/useClients';
import {combineRequests} from '~hooks/data/combineRequests';
import {useDocument} from '~hooks/documents/useDocuments';
import {InvoiceForm} from '~screens/invoices/components/InvoiceForm';
import {ProposalForm} from '~screens/proposals/components/ProposalForm';

const FORMS_BY_TYPE = {invoice: InvoiceForm, quote: ProposalForm};

/** Params: `{type, id?, clientId?, projectId?}`. */
export const DocumentEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const {type, id, clientId, projectId} = route.params;
  const {document, request: documentRequest} = useDocument(id);
  const {client, request: clientRequest} = useClient(
    document?.clientId ?? clientId,
  );
  // The client decides the currency and the tax, so the form opens only with both.
  const request = combineRequests([documentRequest, clientRequest]);
  const [isOpen, setIsOpen] = useState(request.hasData);
  if (request.hasData && !isOpen) {
    setIsOpen(true);
  }
  const title = t(`documents.types.${type}.${id ? 'edit' : 'new'}`);
  const TypeForm = FORMS_BY_TYPE[type];

  return isOpen ? (
    <TypeForm
      title={title}
      draft={document}
      initialClient={client}
      initialProjectId={projectId}
    />
  ) : (
    <Page isCompact title={title} request={request} />
  );
};
