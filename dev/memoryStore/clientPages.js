import _ from 'lodash';

export function createClientPageStores(getTable) {
  const accountLinks = getTable('accountLinks');
  const quoteLinks = getTable('quoteLinks');
  const questions = getTable('questions');

  return {
    accountLinks: {
      findByToken: token => accountLinks.find({token, revokedAt: null}),
      lockByClient: _.noop,
      listByClient: (orgId, clientId) => accountLinks.list({orgId, clientId}),
      insert: accountLinks.insert,
      revoke: ({orgId, id}, revokedAt) =>
        accountLinks.update({orgId, id}, {revokedAt}),
    },
    quoteLinks: {
      findByToken: token => quoteLinks.find({token}),
      findByQuote: (orgId, quoteId) => quoteLinks.find({orgId, quoteId}),
      insert: quoteLinks.insert,
    },
    questions: {
      listByInvoice: (orgId, invoiceId) =>
        questions.list({orgId, invoiceId}).map(question => ({
          ...question,
          ..._.pick(getTable('comments').find({id: question.id}), [
            'body',
            'createdAt',
          ]),
        })),
      listUnanswered: orgId => questions.list({orgId, answerDate: null}),
      insert: questions.insert,
      moveUnanswered: (orgId, invoiceId, newInvoiceId) =>
        questions.update(
          {orgId, invoiceId, answerDate: null},
          {invoiceId: newInvoiceId},
        ),
      saveAnswerDate: (orgId, id, answerDate) =>
        questions.update({orgId, id}, {answerDate}),
    },
  };
}
