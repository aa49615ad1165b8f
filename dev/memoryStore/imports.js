import {subtractMoney, sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';

export function createImportStores(getTable) {
  const documents = getTable('documents');
  const importedNumbers = getTable('importedNumbers');
  const getOpeningBalance = ({id, total}) =>
    subtractMoney(
      total,
      sumMoneyBy(
        getTable('allocations').list({invoiceId: id, kind: 'opening'}),
        'amount',
      ),
    );

  return {
    imports: {
      lockByOrganisation: _.noop,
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
      saveClients: clients => getTable('clients').replaceAll(clients),
      saveItems: items => getTable('items').replaceAll(items),
      insertInvoices: invoices => documents.replaceAll(invoices),
      insertHistory: events => getTable('history').replaceAll(events),
    },
    importedFiles: {insert: record => getTable('imports').insert(record)},
    importedNumbers: {
      insertMany: (orgId, importId, numbers) =>
        importedNumbers.replaceAll(
          numbers.map(row => ({
            ...row,
            orgId,
            importId,
            id: `${importId}:${row.number}`,
          })),
        ),
      countKnown: (orgId, numbers) =>
        _.intersection(_.map(importedNumbers.list({orgId}), 'number'), numbers)
          .length,
      findInSeries: (orgId, {prefix, financialYear, sequence}) =>
        importedNumbers.find({orgId, prefix, financialYear, sequence}),
      listByPrefix: (orgId, prefix) => importedNumbers.list({orgId, prefix}),
    },
  };
}
