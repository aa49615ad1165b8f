import {importListing} from '@kaambahi/domain/listings/imports';
import _ from 'lodash';
import {
  addImportDetails,
  createImportedRecordStore,
} from './importedRecords.js';
import {selectPage} from './table.js';

export function createImportStores(getTable) {
  const documents = getTable('documents');
  const importedNumbers = getTable('importedNumbers');
  const imports = getTable('imports');
  const listImports = (match, filter) =>
    selectPage(importListing, imports.list(match), filter).map(record => ({
      ...record,
      memberName: getTable('members').find({id: record.memberId}).name,
    }));

  function listNumbersByImport(orgId, importId) {
    const countsByNumber = _.countBy(importedNumbers.list({orgId}), 'number');
    return importedNumbers
      .list({orgId, importId})
      .map(row => ({...row, isShared: countsByNumber[row.number] > 1}));
  }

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
          .map(document => addImportDetails(getTable, document));
      },
      saveClients: clients => getTable('clients').replaceAll(clients),
      saveItems: items => getTable('items').replaceAll(items),
      insertInvoices: invoices => documents.replaceAll(invoices),
      insertHistory: events => getTable('history').replaceAll(events),
    },
    importedFiles: {
      find: (orgId, id) => listImports({orgId, id}, {})[0] ?? null,
      list: (orgId, filter) => listImports({orgId}, filter),
      insert: record =>
        imports.insert({...record, undoneAt: null, keptCount: null}),
      saveUndo: ({id, undoneAt, keptCount}) =>
        imports.update({id}, {undoneAt, keptCount}),
    },
    importedRecords: createImportedRecordStore(getTable),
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
      listByImport: listNumbersByImport,
      removeByImport: (orgId, importId, keptNumbers) =>
        importedNumbers.remove(
          row =>
            _.isMatch(row, {orgId, importId}) &&
            !keptNumbers.includes(row.number),
        ),
      listByPrefix: (orgId, prefix) => importedNumbers.list({orgId, prefix}),
    },
  };
}
