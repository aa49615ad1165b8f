import {quoteActions} from '~redux/actions/quoteActions';
import {useActions} from '../data/useActions';
import {useDocumentList} from '../documents/useDocuments';

export const useQuoteActions = () => useActions(quoteActions);

/** Returns the uncancelled invoice that the quote was converted to, if any. */
export const useInvoiceOfQuote = sourceQuoteId =>
  useDocumentList({sourceQuoteId}).records.find(
    invoice => invoice.status !== 'cancelled',
  );
