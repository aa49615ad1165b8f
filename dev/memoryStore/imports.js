import {addMoney, subtractMoney, sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';

export function createImportStores(getTable) {
  const documents = getTable('documents');
  const saveAll = (tableName, rows) =>
    rows.forEach(row =>
      getTable(tableName).replace(({id}) => id === row.id, row),
    );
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
      saveClients: clients => saveAll('clients', clients),
      saveItems: items => saveAll('items', items),
      insertInvoices: invoices => saveAll('documents', invoices),
      insertHistory: events => saveAll('history', events),
    },
  };
}
