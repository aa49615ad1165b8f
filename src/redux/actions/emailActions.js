import {sendWrite} from '../cache/requests';

// The server logs each e-mail as a comment in the client's thread.
const sendEmail = request =>
  sendWrite(['comments'], services => request(services.emails));

const changeMail = request =>
  sendWrite(['mails', 'comments'], services => request(services.emails));

export const emailActions = {
  emailDocument: (documentId, fields) =>
    sendEmail(service => service.sendDocument(documentId, fields)),
  emailReceipt: (receiptId, fields) =>
    sendEmail(service => service.sendReceipt(receiptId, fields)),
  emailClient: (clientId, fields) =>
    sendEmail(service => service.sendMessage(clientId, fields)),
  retryMail: (id, fields) => changeMail(service => service.retry(id, fields)),
  withdrawMail: id => changeMail(service => service.withdraw(id)),
  retryDelayedMails: () => changeMail(service => service.retryDelayed()),
  sendTestMail: fields => changeMail(service => service.sendTest(fields)),
};
