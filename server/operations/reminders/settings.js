import {assertVersion} from '@kaambahi/domain/edits/versions';
import {clientListing} from '@kaambahi/domain/listings/clients';
import {sumMoneyBy} from '@kaambahi/domain/money';
import {getNextRunDate} from '@kaambahi/domain/reminders/officeHours';
import {DEFAULT_SCHEDULE} from '@kaambahi/domain/reminders/schedule';
import {ADMIN_ROLES} from '@kaambahi/domain/roles';
import {announceChange} from '../changes.js';
import {fetchPage} from '../paging.js';
import {requireRecord} from '../records.js';
import {iteratePlans, loadCriteria} from './plans.js';

const announceScheduleChange = context =>
  announceChange(context, 'reminderSchedule', {roles: ADMIN_ROLES});

export const getSchedule = async ({store, orgId}) =>
  (await store.reminders.findSchedule(orgId)) ?? DEFAULT_SCHEDULE;

export async function updateSchedule(context, {expectedVersion, ...changes}) {
  const {store, orgId} = context;
  await store.organisations.lock(orgId);
  const current = await getSchedule(context);
  assertVersion(current, expectedVersion);
  await store.reminders.saveSchedule(orgId, {...current, ...changes});
  announceScheduleChange(context);
  return getSchedule(context);
}

export async function updateExclusion(context, {id, isExcluded}) {
  const {store, orgId} = context;
  requireRecord(await store.clients.find(orgId, id));
  if (isExcluded) {
    await store.reminders.insertExclusion(orgId, id);
  } else {
    await store.reminders.removeExclusion(orgId, id);
  }
  announceScheduleChange(context);
  return {id, isExcluded};
}

const getNextRunCriteria = async context =>
  loadCriteria(
    context,
    await getSchedule(context),
    getNextRunDate(context.now),
  );

const toRecipient = ({client, status, nextDate, invoices}) => ({
  ...client,
  status,
  nextDate,
  invoiceCount: invoices.length,
  balance: sumMoneyBy(invoices, 'balance'),
});

/** Lists what the next run would do for each overdue client, whether or not the schedule is enabled. */
export const listRecipients = (context, query) =>
  fetchPage(clientListing, query, async ({isDue, after, limit}) => {
    const criteria = await getNextRunCriteria(context);
    const recipients = [];
    for await (const plan of iteratePlans(context, criteria, after)) {
      if (isDue === undefined || isDue === (plan.status === 'due')) {
        recipients.push(toRecipient(plan));
      }
      if (recipients.length === limit) {
        break;
      }
    }
    return recipients;
  });

export async function countRecipients(context) {
  const criteria = await getNextRunCriteria(context);
  const counts = {due: 0, skipped: 0};
  for await (const {status} of iteratePlans(context, criteria)) {
    counts[status === 'due' ? 'due' : 'skipped'] += 1;
  }
  return counts;
}
