import {sendWrite} from '../cache/requests';
import {documents} from '../slices/documentsSlice';

export const quoteActions = {
  sendQuote: (id, expectedTotal) =>
    documents.saveRecord(service => service.send(id, expectedTotal)),
  acceptQuote: id => documents.saveRecord(service => service.accept(id)),
  declineQuote: id => documents.saveRecord(service => service.decline(id)),
  convertToInvoice: id =>
    documents.saveRecord(service => service.convert(id, {to: 'invoice'})),
  convertToProject: (id, name) =>
    sendWrite(['documents', 'projects'], services =>
      services.documents.convert(id, {to: 'project', name}),
    ),
};
