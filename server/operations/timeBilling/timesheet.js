import {sumMinutes} from '@kaambahi/domain/time/entries';
import {listTimesheetLineIds} from '@kaambahi/domain/timeBilling/timeLines';
import _ from 'lodash';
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
