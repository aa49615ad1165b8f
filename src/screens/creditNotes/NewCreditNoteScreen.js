import _ from 'lodash';
import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useInvoiceCreditNotes} from '~hooks/creditNotes/useCredits';
import {useDocument} from '~hooks/documents/useDocuments';
import {CreditNoteForm} from './components/CreditNoteForm';

/** Params: `{invoiceId}`. */
export const NewCreditNoteScreen = ({route}) => {
  const {t} = useTranslation();
  const {invoiceId} = route.params;
  const {document: invoice, request: invoiceRequest} = useDocument(invoiceId);
  const {notes, request: notesRequest} = useInvoiceCreditNotes(invoiceId);
  const request = invoice ? notesRequest : invoiceRequest;

  return request.hasData ? (
    <CreditNoteForm
      invoice={invoice}
      notes={_.filter(notes, {status: 'issued'})}
    />
  ) : (
    <Page
      isCompact
      title={t('documents.types.credit_note.new')}
      request={request}
    />
  );
};
