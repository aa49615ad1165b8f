import _ from 'lodash';

export function createBilledTimeMethods(getTable) {
  const billedTime = getTable('billedTime');
  const documents = getTable('documents');

  function markEntries(rows, billed) {
    const entryIds = new Set(_.map(rows, 'entryId'));
    getTable('timeEntries').update(({id}) => entryIds.has(id), {billed});
  }

  return {
    listRows: (orgId, documentId) => billedTime.list({orgId, documentId}),
    insertRows(orgId, documentId, rows) {
      for (const row of rows) {
        billedTime.insert({
          ..._.omit(row, 'memberName'),
          orgId,
          documentId,
          released: false,
        });
      }
      markEntries(rows, true);
    },
    releaseRows(orgId, documentId) {
      const rows = billedTime.list({orgId, documentId, released: false});
      billedTime.update({orgId, documentId}, {released: true});
      markEntries(rows, false);
      return rows;
    },
    removeRows(orgId, documentId, timeLineIds) {
      const isRemoved = row =>
        _.isMatch(row, {orgId, documentId, released: false}) &&
        timeLineIds.includes(row.timeLineId);
      const rows = billedTime.list(isRemoved);
      billedTime.remove(isRemoved);
      markEntries(rows, false);
      return rows;
    },
    lockDocumentsNaming: (orgId, memberId) =>
      documents.list({orgId, timesheetNames: [{memberId}]}),
    saveTimesheetNames: ({orgId, id, timesheetNames}) =>
      documents.update({orgId, id}, {timesheetNames, pdfUrl: null}),
  };
}
