import {sendWrite} from '../cache/requests';
import {documents} from '../slices/documentsSlice';

export const quoteActions = {
  sendQuote: draft => documents.saveRecord(service => service.send(draft)),
  acceptQuote: id => documents.saveRecord(service => service.accept(id)),
  declineQuote: id => documents.saveRecord(service => service.decline(id)),
  convertToInvoice: (id, fields) =>
    documents.saveRecord(service =>
      service.convert(id, {...fields, to: 'invoice'}),
    ),
  convertToProject: (id, fields) =>
    sendWrite(['documents', 'projects'], services =>
      services.documents.convert(id, {...fields, to: 'project'}),
    ),
};
