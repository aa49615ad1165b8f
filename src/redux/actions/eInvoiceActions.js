import {createQuery} from '../cache/queries';
import {sendRead, sendWrite} from '../cache/requests';

/** Makes no request for a firm that does not use e-invoices. */
export const pendingIrnCounts = createQuery({
  name: 'pendingIrnCounts',
  dependsOn: ['documents', 'organisation'],
  request: async (services, isEnabled) =>
    isEnabled ? services.eInvoices.countPending() : {count: 0},
});

export const pendingEInvoices = createQuery({
  name: 'pendingEInvoices',
  dependsOn: ['documents', 'clients', 'organisation'],
  request: services => services.eInvoices.listPending(),
});

export const downloadEInvoices = today =>
  sendRead(services => services.eInvoices.download(today));

export const eInvoiceActions = {
  sendResults: file =>
    sendWrite(['documents', 'comments', 'mails'], services =>
      services.eInvoices.sendResults(file),
    ),
};
