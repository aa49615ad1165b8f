import {redactMember} from '@kaambahi/domain/members/erasure';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {listTimesheetLineIds} from '@kaambahi/domain/timeBilling/timeLines';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {getDocument} from '../documents/reading.js';

// Ordered by id, not by name, so that erasing a name moves no row.
const ROW_KEY_FIELDS = ['date', 'memberId', 'taskTitle'];

/** Returns the timesheet page's rows, one for each day, person and task. Empty if there is no page. */
export async function loadTimesheet({store, orgId}, document) {
  const lineIds = new Set(listTimesheetLineIds(document));
  if (lineIds.size === 0) {
    return [];
  }
  const namesById = _.keyBy(document.timesheetNames, 'memberId');
  const entries = await store.timeBilling.listRows(orgId, document.id);
  const groups = _.groupBy(
    entries.filter(({timeLineId}) => lineIds.has(timeLineId)),
    entry => _.at(entry, ROW_KEY_FIELDS).join(),
  );
  const rows = _.map(groups, group => ({
    ..._.pick(group[0], ROW_KEY_FIELDS),
    memberName: namesById[group[0].memberId].memberName,
    minutes: sumMinutes(group),
  }));
  return _.sortBy(rows, ROW_KEY_FIELDS);
}

export async function getDocumentTimesheet(context, {id}) {
  const document = await getDocument(context, {id});
  return {items: await loadTimesheet(context, document), next: null};
}

/** Removes the member's name from every timesheet page, and drops the uploaded PDFs that show it. */
export async function eraseTimesheetNames(context, memberId) {
  const {store, orgId} = context;
  const documents = await store.timeBilling.lockDocumentsNaming(
    orgId,
    memberId,
  );
  for (const document of documents) {
    await store.timeBilling.saveTimesheetNames(
      redactMember(document, memberId),
    );
  }
  announceChange(context, 'documents', FINANCE_TEAM);
}
