import {sumMoneyBy} from '@kaambahi/domain/money';
import {useClient} from '../clients/useClients';
import {useDocumentList} from '../documents/useDocuments';

/** Returns the `invoice` and `tdsRate` that `proposeTds` takes. `invoice` is undefined while it loads. */
export function useTdsBasis(invoiceId, invoice) {
  const {client} = useClient(invoice?.clientId);
  const {records: creditNotes} = useDocumentList({
    type: 'credit_note',
    status: 'issued',
    originalInvoiceId: invoiceId,
  });

  return {
    invoice: invoice && {
      ...invoice,
      creditedTaxable: sumMoneyBy(creditNotes, 'subtotal'),
    },
    tdsRate: client?.tdsRate,
  };
}
