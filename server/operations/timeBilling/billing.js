import {isForeign} from '@kaambahi/domain/currencies';
import {assertRateApplies} from '@kaambahi/domain/documents/draft';
import {buildExpenseLine} from '@kaambahi/domain/expenses/lines';
import {MAX_LINE_COUNT} from '@kaambahi/domain/limits';
import {ZERO} from '@kaambahi/domain/money';
import {billsHours, isRetainer} from '@kaambahi/domain/projects/billingTypes';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {
  buildTimeLine,
  groupCharges,
} from '@kaambahi/domain/timeBilling/charges';
import {
  getFirstBillableDate,
  isPriced,
  selectReady,
} from '@kaambahi/domain/timeBilling/readyToBill';
import {
  assignExcessWork,
  buildExcessLine,
} from '@kaambahi/domain/timeBilling/retainers';
import {isTimeLine} from '@kaambahi/domain/timeBilling/timeLines';
import _ from 'lodash';
import {insertDraft} from '../documents/drafts.js';
import {getDocument} from '../documents/reading.js';
import {reserveExpenses} from '../expenses/reservations.js';
import {createId, requireRecord} from '../records.js';
import {reserveTime} from './reservations.js';
import {getLastBillableDate, loadLineDefaults} from './unbilled.js';

const pickTimesheetName = row => _.pick(row, ['memberId', 'memberName']);

/** Returns what is ready, with the locked time `entries` of the period. */
async function lockReady({store, orgId, today}, project, options) {
  const filter = {
    projectId: project.id,
    from: options.from,
    to: getLastBillableDate(today, options.to),
  };
  const timeFilter = {
    ...filter,
    from: getFirstBillableDate(project, options.from),
  };
  const entries = billsHours(project)
    ? await store.timeBilling.lockApprovedEntries(orgId, timeFilter)
    : [];
  const ready = selectReady(project, {
    work: entries,
    months: isRetainer(project)
      ? await store.timeBilling.sumMonths(orgId, timeFilter)
      : [],
    expenses: options.includeExpenses
      ? await store.expenses.lockUnbilled(orgId, filter)
      : [],
  });
  return {...ready, entries};
}

/** Returns `{line, work}` for each time line of the draft. */
function planTimeLines(project, {work, excess, entries}, groupBy) {
  const planLine = buildLine => charge => ({
    line: {...buildLine(project, charge), timeLineId: createId()},
    work: charge.work,
  });
  // A week that was approved after the lock adds to `excess`, but has no entries here.
  const excessCharges = excess
    .map(charge => assignExcessWork(charge, entries))
    .filter(({minutes}) => minutes > 0);
  return [
    ...groupCharges(project, work, groupBy).map(planLine(buildTimeLine)),
    ...excessCharges.map(planLine(buildExcessLine)),
  ];
}

function assertLineCount(lineCount) {
  if (lineCount === 0) {
    throw new Refusal('no_hours_to_bill');
  }
  if (lineCount > MAX_LINE_COUNT) {
    throw new Refusal('too_many_time_lines', {maxCount: MAX_LINE_COUNT});
  }
}

function resolveExchangeRate(project, {expenses}, {exchangeRate}) {
  assertRateApplies(exchangeRate, {...project, name: project.clientName});
  if (isForeign(project) && expenses.length > 0 && !exchangeRate) {
    throw new Refusal('exchange_rate_required', {currency: project.currency});
  }
  return exchangeRate ?? null;
}

function resolveLineSettings(options, defaults) {
  const {hsnSac = defaults.hsnSac} = options;
  const gstRate = options.gstRate ?? defaults.gstRate;
  if (gstRate === null) {
    throw new Refusal('time_gst_rate_missing');
  }
  return {
    hsnSac,
    gstRate,
    inTimesheet: options.timesheet ?? defaults.timesheet,
  };
}

/** Creates a draft of the hours and expenses that are ready on the project, and reserves them. */
export async function billProjectTime(context, {projectId, id, ...options}) {
  const {store, orgId, today} = context;
  // Erasure holds this lock, so it cannot miss the names that are copied here.
  const organisation = await store.organisations.lockShared(orgId);
  // A simultaneous request waits here, and then finds the entries billed.
  requireRecord(await store.projects.lock(orgId, projectId));
  const project = await store.projects.find(orgId, projectId);
  if (!project.clientId) {
    throw new Refusal('project_client_missing');
  }
  const ready = await lockReady(context, project, options);
  if (!isPriced(project, ready)) {
    throw new Refusal('project_rate_missing');
  }
  const timeLines = planTimeLines(project, ready, options.groupBy);
  assertLineCount(timeLines.length + ready.expenses.length);
  const {inTimesheet, ...taxFields} = resolveLineSettings(
    options,
    await loadLineDefaults(context, organisation, projectId),
  );
  const exchangeRate = resolveExchangeRate(project, ready, options);
  const lines = [
    ...timeLines.map(({line}) => ({...line, inTimesheet})),
    ...ready.expenses.map(expense =>
      buildExpenseLine(project, expense, exchangeRate),
    ),
  ];
  const rows = timeLines.flatMap(({line: {timeLineId}, work}) =>
    work.map(entry => ({...entry, timeLineId})),
  );

  const draft = await insertDraft(context, {
    id,
    type: 'invoice',
    clientId: project.clientId,
    projectId,
    date: today,
    exchangeRate,
    lines: lines.map(line => ({...line, ...taxFields})),
    discount: ZERO,
    terms: organisation.defaultTerms,
    timesheetNames: _.uniqBy(rows, 'memberId').map(pickTimesheetName),
  });
  await reserveTime(context, draft, rows);
  await reserveExpenses(context, draft);
  // Read again, because reserving time raises the version.
  return getDocument(context, draft);
}

/**
 * Creates the draft that replaces `invoice`, and moves its entries and expenses there.
 * This transaction must have cancelled `invoice`, so that it holds their locks.
 */
export async function createRevisedDraft(context, invoice, fields) {
  const {store, orgId} = context;
  const timesheetNames = invoice.timesheetNames?.map(pickTimesheetName) ?? null;
  const draft = await insertDraft(context, {...fields, timesheetNames});
  if (draft.lines.some(isTimeLine)) {
    const rows = await store.timeBilling.listRows(orgId, invoice.id);
    await reserveTime(context, draft, rows);
  }
  await reserveExpenses(context, draft);
  return getDocument(context, draft);
}
