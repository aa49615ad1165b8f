import {getIndiaDate} from '@kaambahi/domain/calendar';
import {timesheetWeekListing} from '@kaambahi/domain/listings/timesheetWeeks';
import {addFields} from '@kaambahi/domain/objects';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {canApproveWeek, isWeekApprover} from '@kaambahi/domain/time/approval';
import {
  addWeeks,
  buildOpenWeek,
  getWeekId,
  getWeekRange,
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

const loadWeek = async (context, id) =>
  (await context.store.timesheetWeeks.find(context.orgId, id)) ??
  buildEmptyWeek(context, id);

const isOwnerOrApprover = (week, member) =>
  week.memberId === member.id || isWeekApprover(week, member);

export async function requireVisibleWeek(context, id) {
  const week = await loadWeek(context, id);
  return requireRecord(isOwnerOrApprover(week, context.member) && week);
}

/** The owner has no invitation, and a member may log time from before theirs. */
const getJoiningDate = ({invitedAt, firstWeekStart}, today) =>
  _.min([invitedAt && getIndiaDate(invitedAt), firstWeekStart, today]);

/** Lists who has not submitted the week of `date`, which is last week by default. */
export async function listUnsubmittedWeeks(
  {store, orgId, member, today},
  {date = addWeeks(today, -1)},
) {
  const {from: startDate, to: endDate} = getWeekRange(date);
  const rows = await store.timesheetWeeks.listUnsubmitted(orgId, {
    startDate,
    ...getViewerScope(member),
  });
  const items = _.sortBy(rows, row => row.memberName.toLowerCase())
    .filter(row => getJoiningDate(row, today) <= endDate)
    .map(({invitedAt, firstWeekStart, ...week}) => ({
      ...week,
      id: getWeekId(week.memberId, startDate),
      startDate,
    }));
  return {items, next: null};
}

async function isListedAsUnsubmitted(context, {id, startDate}) {
  const {items} = await listUnsubmittedWeeks(context, {date: startDate});
  return _.some(items, {id});
}

/** A manager may also open a week that they see as unsubmitted, but not read another approver's reason. */
export async function getWeek(context, {id}) {
  const {member} = context;
  const week = await loadWeek(context, id);
  if (isOwnerOrApprover(week, member)) {
    return presentWeek(week, member);
  }
  requireRecord(
    hasFinanceRole(member) && (await isListedAsUnsubmitted(context, week)),
  );
  return presentWeek({...week, reason: null, previousReason: null}, member);
}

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
