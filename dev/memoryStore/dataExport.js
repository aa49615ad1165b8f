import _ from 'lodash';

export function createDataExportStores(getTable) {
  const listRows = (name, orgId) => getTable(name).list({orgId});
  const findName = (name, id) => getTable(name).find({id}).name;

  const listDocumentParts = (documents, field) =>
    documents.flatMap(({id, number, date, [field]: parts}) =>
      parts.map((part, index) => ({
        ...part,
        date,
        documentId: id,
        documentNumber: number,
        lineNumber: index + 1,
      })),
    );

  const addSortOrder = row => ({...row, sortOrder: row.order});
  const addClientName = row => ({
    ...row,
    clientName: findName('clients', row.clientId),
  });
  const listAllocations = orgId =>
    listRows('allocations', orgId).map(row => ({
      ...addClientName(row),
      invoiceNumber: getTable('documents').find({id: row.invoiceId})?.number,
    }));

  // Any other file holds the table of its name, unchanged.
  const readers = {
    organisations: orgId => getTable('organisations').list({id: orgId}),
    mails: orgId =>
      listRows('mails', orgId).filter(({id}) =>
        getTable('comments').find({mailId: id}),
      ),
    documents: orgId =>
      listRows('documents', orgId).map(document => ({
        ...document,
        clientName:
          document.buyer?.name ?? findName('clients', document.clientId),
      })),
    document_lines: orgId =>
      listDocumentParts(listRows('documents', orgId), 'lines'),
    document_taxes: orgId =>
      listDocumentParts(
        _.filter(listRows('documents', orgId), 'number'),
        'taxSummary',
      ),
    document_counters: orgId => listRows('counters', orgId),
    receipts: orgId => listRows('receipts', orgId).map(addClientName),
    payments: orgId => _.filter(listAllocations(orgId), {kind: 'payment'}),
    adjustments: orgId => _.reject(listAllocations(orgId), {kind: 'payment'}),
    tasks: orgId => listRows('tasks', orgId).map(addSortOrder),
    checklist_items: orgId =>
      listRows('checklistItems', orgId).map(addSortOrder),
    time_entries: orgId =>
      listRows('timeEntries', orgId).map(entry => ({
        ...entry,
        memberName: findName('members', entry.memberId),
        projectName: findName('projects', entry.projectId),
      })),
  };

  return {
    dataExport: {
      tryStartSnapshot: _.stubTrue,
      readBatches: (orgId, tableName) =>
        _.chunk(
          readers[tableName]?.(orgId) ??
            listRows(_.camelCase(tableName), orgId),
          250,
        ),
    },
  };
}
