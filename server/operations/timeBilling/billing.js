import {MAX_LINE_COUNT} from '@kaambahi/domain/limits';
import {ZERO} from '@kaambahi/domain/money';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {
  buildTimeLine,
  groupCharges,
  hasRates,
} from '@kaambahi/domain/timeBilling/charges';
import {isTimeLine} from '@kaambahi/domain/timeBilling/timeLines';
import _ from 'lodash';
import {insertDraft} from '../documents/drafts.js';
import {createId, requireRecord} from '../records.js';
import {reserveTime} from './reservations.js';
import {getLastBillableDate, loadLineDefaults} from './unbilled.js';

const pickTimesheetName = row => _.pick(row, ['memberId', 'memberName']);

async function lockCharges(
  {store, orgId, today},
  project,
  {from, to, groupBy},
) {
  if (!project.clientId) {
    throw new Refusal('project_client_missing');
  }
  const entries = await store.timeBilling.lockApprovedEntries(orgId, {
    projectId: project.id,
    from,
    to: getLastBillableDate(today, to),
  });
  if (entries.length === 0) {
    throw new Refusal('no_hours_to_bill');
  }
  if (!hasRates(project, entries)) {
    throw new Refusal('project_rate_missing');
  }
  const charges = groupCharges(project, entries, groupBy);
  if (charges.length > MAX_LINE_COUNT) {
    throw new Refusal('too_many_time_lines', {maxCount: MAX_LINE_COUNT});
  }
  return charges.map(charge => ({...charge, timeLineId: createId()}));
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

/** Creates a draft of the project's approved, billable, unbilled hours, and reserves them. */
export async function billProjectTime(context, {projectId, id, ...options}) {
  const {store, orgId, today} = context;
  // Erasure holds this lock, so it cannot miss the names that are copied here.
  const organisation = await store.organisations.lockShared(orgId);
  // A simultaneous request waits here, and then finds the entries billed.
  const project = requireRecord(await store.projects.lock(orgId, projectId));
  const charges = await lockCharges(context, project, options);
  const lineSettings = resolveLineSettings(
    options,
    await loadLineDefaults(context, organisation, projectId),
  );
  const rows = charges.flatMap(({timeLineId, work}) =>
    work.map(entry => ({...entry, timeLineId})),
  );

  const draft = await insertDraft(context, {
    id,
    type: 'invoice',
    clientId: project.clientId,
    projectId,
    date: today,
    lines: charges.map(charge => ({
      ...buildTimeLine(project, charge),
      ...lineSettings,
      timeLineId: charge.timeLineId,
    })),
    discount: ZERO,
    terms: organisation.defaultTerms,
    timesheetNames: _.uniqBy(rows, 'memberId').map(pickTimesheetName),
  });
  await reserveTime(context, draft, rows);
  return draft;
}

/**
 * Creates the draft that replaces `invoice`, and moves its entries there. This
 * transaction must have cancelled `invoice`, so that it holds the entries' locks.
 */
export async function createRevisedDraft(context, invoice, fields) {
  const {store, orgId} = context;
  const timesheetNames = invoice.timesheetNames?.map(pickTimesheetName) ?? null;
  const draft = await insertDraft(context, {...fields, timesheetNames});
  if (draft.lines.some(isTimeLine)) {
    const rows = await store.timeBilling.listRows(orgId, invoice.id);
    await reserveTime(context, draft, rows);
  }
  return draft;
}
