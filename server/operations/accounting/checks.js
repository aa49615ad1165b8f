import {getMonthRange} from '@kaambahi/domain/calendar';
import {usesEInvoices} from '@kaambahi/domain/eInvoices/requirement';
import {sumMoneyBy} from '@kaambahi/domain/money';
import {addWeeks, getWeekStart} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {getViewerScope} from '../time/access.js';
import {listUnsubmittedWeeks} from '../time/weeks.js';
import {getUnbilledTime} from '../timeBilling/unbilled.js';

const MAX_WEEKS_PER_MONTH = 6;

const listEndedWeekStarts = ({from, to}, today) =>
  _.times(MAX_WEEKS_PER_MONTH, index =>
    addWeeks(getWeekStart(from), index),
  ).filter(date => date <= to && date < getWeekStart(today));

/** Counts only members who logged time in the month or the one before, since some never do. */
async function countMissingWeeks(context, {period}) {
  const {store, orgId, today} = context;
  const loggedWeeks = await store.timesheetWeeks.list(orgId, {
    from: getMonthRange(period.from, -1).from,
    to: period.to,
  });
  const weeks = [];
  for (const date of listEndedWeekStarts(period, today)) {
    const {items} = await listUnsubmittedWeeks(context, {date});
    weeks.push(..._.intersectionBy(items, loggedWeeks, 'memberId'));
  }
  return {count: weeks.length, date: weeks[0]?.startDate};
}

const countRecords = records => ({count: records.length});

function sumRecordsUpTo(records, {to}, amountField) {
  const selected = records.filter(({date}) => date <= to);
  return {
    count: selected.length,
    amount: amountField && sumMoneyBy(selected, amountField),
  };
}

/**
 * Each check takes `(context, {period, gstr1, filer})`, where `gstr1` is null without a GSTIN, and
 * returns `{count, amount?, date?}`. An `amount` is in rupees. The screen lists them in this order.
 */
export const CHECKS = {
  missingWeeks: countMissingWeeks,

  unapprovedWeeks: async ({store, orgId, member}, {period: {to}}) =>
    countRecords(
      await store.timesheetWeeks.list(orgId, {
        ...getViewerScope(member),
        status: 'submitted',
        isPendingOnly: true,
        to,
      }),
    ),

  unapprovedExpenses: async ({store, orgId, member}, {period}) =>
    sumRecordsUpTo(
      await store.expenses.list(orgId, {approver: member}),
      period,
      'amount',
    ),

  async unbilledWork(context, {period: {to}}) {
    const {projects} = await getUnbilledTime(context, {to});
    return countRecords(projects);
  },

  drafts: async ({store, orgId, today}, {period: {to}}) =>
    countRecords(
      await store.documents.list(
        orgId,
        {type: 'invoice', status: 'draft', to},
        today,
      ),
    ),

  unsentInvoices: async ({store, orgId, today}, {period: {from, to}}) =>
    countRecords(
      await store.documents.list(
        orgId,
        {type: 'invoice', notSent: true, from, to},
        today,
      ),
    ),

  deposits: async ({store, orgId}, {period}) =>
    sumRecordsUpTo(
      await store.bankLines.list(orgId, {status: 'open'}),
      period,
      'unmatchedAmount',
    ),

  paymentReports: async ({store, orgId}, {period}) =>
    sumRecordsUpTo(
      await store.paymentReports.list(orgId, {status: 'waiting'}),
      period,
    ),

  unappliedMoney: async ({store, orgId}, {period}) =>
    sumRecordsUpTo(
      await store.receipts.list(orgId, {unapplied: true}),
      period,
      'unappliedInr',
    ),

  missingIrns: async ({store, orgId}, {period, filer}) =>
    usesEInvoices(filer)
      ? _.pick(await store.eInvoices.countPending(orgId, period.to), 'count')
      : {count: 0},

  returnProblems: (context, {gstr1}) => ({count: gstr1?.problemCount ?? 0}),
};
