import {quoteActions} from '~redux/actions/quoteActions';
import {nextStages, quoteContract} from '~redux/queries/contractQueries';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useDocumentList} from '../documents/useDocuments';

export const useQuoteActions = () => useActions(quoteActions);

export function useContract(quoteId, options) {
  const {data, request} = useQuery(quoteContract, quoteId, options);
  return {contract: data, request};
}

export function useNextStages({isNeeded = true} = {}) {
  const {data, request} = useQuery(nextStages, isNeeded);
  return {stages: data, request};
}

/** Returns an uncancelled invoice of the quote or of one of its stages, if any. */
export const useInvoiceOfQuote = sourceQuoteId =>
  useDocumentList({sourceQuoteId}).records.find(
    invoice => invoice.status !== 'cancelled',
  );
