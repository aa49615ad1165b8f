import _ from 'lodash';
import {addCreditedTaxable, createDocumentStores} from './documents.js';

export function createContractStores(getTable) {
  const documents = getTable('documents');
  const {find: findDocument} = createDocumentStores(getTable).documents;
  const listUncancelled = match =>
    _.reject(documents.list({...match, type: 'invoice'}), {
      status: 'cancelled',
    });
  const isArchived = ({clientId, projectId}) =>
    getTable('clients').find({id: clientId, archived: true}) ||
    getTable('projects').find({id: projectId, status: 'archived'});

  return {
    contracts: {
      lockDocumentOrQuote(orgId, id) {
        const document = findDocument(orgId, id);
        return document?.stage
          ? findDocument(orgId, document.sourceQuoteId)
          : document;
      },
      listInvoices: (orgId, {quoteId, projectId}) =>
        [
          ...listUncancelled({orgId, sourceQuoteId: quoteId}),
          ...(projectId
            ? listUncancelled({orgId, projectId, sourceQuoteId: null})
            : []),
        ].map(invoice => addCreditedTaxable(documents, invoice)),
      listOpenQuotes: orgId =>
        _(documents.list({orgId, status: 'accepted'}))
          .reject(isArchived)
          .map(quote => ({
            ...quote,
            stageInvoices: listUncancelled({sourceQuoteId: quote.id}),
          }))
          .filter(quote => quote.stageInvoices.length < quote.stages.length)
          .sortBy(['date', 'id'])
          .value(),
    },
  };
}
