import {addMoney, subtractMoney, sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';

export function createImportStores(getTable) {
  const documents = getTable('documents');
  const getOpeningBalance = ({id, total, amountPaid}) =>
    addMoney(
      subtractMoney(total, amountPaid),
      sumMoneyBy(
        getTable('payments').list({invoiceId: id, voidedAt: null}),
        'amount',
      ),
    );

  return {
    imports: {
      lockClients: _.noop,
      lockItems: _.noop,
      listClients: orgId => getTable('clients').list({orgId}),
      listDocumentsByNumbers(orgId, numbers) {
        const numberSet = new Set(numbers.map(_.toUpper));
        return documents
          .list({orgId})
          .filter(({number}) => numberSet.has(number?.toUpperCase()))
          .map(document => ({
            ...document,
            clientName: document.buyer.name,
            openingBalance: getOpeningBalance(document),
          }));
      },
      listNumbers: (orgId, prefix) =>
        _.map(documents.list({orgId, isImported: true}), 'number').filter(
          number => number.toUpperCase().startsWith(prefix),
        ),
      saveClients: clients => getTable('clients').replaceAll(clients),
      saveItems: items => getTable('items').replaceAll(items),
      insertInvoices: invoices => documents.replaceAll(invoices),
      insertHistory: events => getTable('history').replaceAll(events),
    },
  };
}
