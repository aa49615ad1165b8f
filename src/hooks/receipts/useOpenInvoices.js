import {openInvoices} from '~redux/queries/receivableQueries';
import {useQuery} from '../data/useQuery';

/** Returns a client's unpaid invoices, oldest first, and the client's usual TDS rate. */
export function useOpenInvoices(clientId) {
  const {data, request} = useQuery(openInvoices, clientId);
  return {
    client: data?.client,
    invoices: data?.items,
    tdsRate: data?.client.tdsRate,
    request,
  };
}
