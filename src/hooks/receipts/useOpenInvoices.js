import {openInvoices} from '~redux/queries/receivableQueries';
import {useQuery} from '../data/useQuery';

/** Returns a client and their unpaid invoices, oldest first, as they would be without the receipt `replacesId`. */
export function useOpenInvoices(clientId, replacesId) {
  const {data, request} = useQuery(openInvoices, {clientId, replacesId});
  return {client: data?.client, invoices: data?.items, request};
}
