import {sendWrite} from '../cache/requests';

const changeAccountLink = request =>
  sendWrite(['clients'], services => request(services.clientPages));

const changeQuestion = request =>
  sendWrite(['comments', 'documents', 'notifications'], services =>
    request(services.clientPages),
  );

export const clientPageActions = {
  getOrCreateAccountLink: clientId =>
    changeAccountLink(service => service.getOrCreateAccountLink(clientId)),
  revokeAccountLink: clientId =>
    changeAccountLink(service => service.revokeAccountLink(clientId)),
  getOrCreateQuoteLink: quoteId => (dispatch, getState, services) =>
    services.clientPages.getOrCreateQuoteLink(quoteId),
  replyToQuestion: (id, fields) =>
    changeQuestion(service => service.replyToQuestion(id, fields)),
  resolveQuestion: id => changeQuestion(service => service.resolveQuestion(id)),
};
