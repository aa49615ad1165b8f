import {timesheetWeekListing} from '@kaambahi/domain/listings/timesheetWeeks';
import {addFields} from '@kaambahi/domain/objects';
import {canApproveWeek, isWeekApprover} from '@kaambahi/domain/time/approval';
import {
  addWeeks,
  buildOpenWeek,
  getWeekId,
  getWeekStart,
  parseWeekId,
} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {fetchPage} from '../paging.js';
import {requireRecord} from '../records.js';
import {getViewerScope} from './access.js';

export const presentWeek = (week, viewer) =>
  addFields(week, {
    minutes: _.sumBy(week.projects, 'minutes'),
    billableMinutes: _.sumBy(week.projects, 'billableMinutes'),
    projects: _.orderBy(week.projects, ['minutes', 'id'], 'desc').map(
      ({id, name, minutes, billableMinutes}) => ({
        id,
        name,
        minutes,
        billableMinutes,
      }),
    ),
    canApprove: canApproveWeek(week, viewer),
  });

/** A week has no row until it has an entry or is submitted. */
async function buildEmptyWeek({store, orgId}, id) {
  const {memberId, startDate} = parseWeekId(id);
  const owner = requireRecord(await store.members.find(orgId, memberId));
  return {
    ...buildOpenWeek(memberId, startDate),
    orgId,
    memberName: owner.name,
    approverName: null,
    projects: [],
  };
}

export async function requireVisibleWeek(context, id) {
  const {store, orgId, member} = context;
  const week =
    (await store.timesheetWeeks.find(orgId, id)) ??
    (await buildEmptyWeek(context, id));
  const isVisible = week.memberId === member.id || isWeekApprover(week, member);
  return requireRecord(isVisible && week);
}

export const getWeek = async (context, {id}) =>
  presentWeek(await requireVisibleWeek(context, id), context.member);

export async function listWeeks(
  {store, orgId, member},
  {canApprove = false, ...query},
) {
  const page = await fetchPage(timesheetWeekListing, query, filter =>
    store.timesheetWeeks.list(orgId, {
      ...filter,
      ...getViewerScope(member),
      ...(canApprove && {status: 'submitted'}),
      isPendingOnly: canApprove,
    }),
  );
  return {...page, items: page.items.map(week => presentWeek(week, member))};
}

/** Lists who has not submitted the week of `date`, which is last week by default. */
export async function listUnsubmittedWeeks(
  {store, orgId, member, today},
  {date = addWeeks(today, -1)},
) {
  const startDate = getWeekStart(date);
  const weeks = await store.timesheetWeeks.listUnsubmitted(orgId, {
    startDate,
    ...getViewerScope(member),
  });
  const items = _.sortBy(weeks, week => week.memberName.toLowerCase()).map(
    week => ({
      ...week,
      id: getWeekId(week.memberId, startDate),
      startDate,
    }),
  );
  return {items, next: null};
}
