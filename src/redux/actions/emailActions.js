import {sendWrite} from '../cache/requests';

// The server logs each e-mail as a comment in the client's thread.
const sendEmail = request =>
  sendWrite(['comments'], services => request(services.emails));

export const emailActions = {
  emailDocument: (documentId, fields) =>
    sendEmail(service => service.sendDocument(documentId, fields)),
  emailClient: (clientId, fields) =>
    sendEmail(service => service.sendMessage(clientId, fields)),
  retryEmail: (commentId, fields) =>
    sendEmail(service => service.retry(commentId, fields)),
};
