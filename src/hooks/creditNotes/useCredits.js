import {creditActions, documentAdjustments} from '~redux/actions/creditActions';
import {documents} from '~redux/slices/documentsSlice';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useRecordList} from '../data/useRecordList';

/** Returns every note against the invoice. `request.hasData` waits for their lines. */
export function useInvoiceCreditNotes(originalInvoiceId) {
  const {records, request} = useRecordList(
    documents,
    {originalInvoiceId, detailed: true},
    {loadsAllPages: true},
  );
  const hasData = request.hasData && records.every(documents.hasDetails);
  return {notes: records, request: {...request, hasData}};
}

/** `filter` is `{invoiceId}` or `{creditNoteId}`. Voided adjustments are left to the document's history. */
export function useActiveAdjustments(filter, options) {
  const {data = [], request} = useQuery(documentAdjustments, filter, options);
  return {adjustments: data.filter(({voidedAt}) => !voidedAt), request};
}

export const useCreditActions = () => useActions(creditActions);
