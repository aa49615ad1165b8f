import {runDailyJob} from '../../server/jobs/daily.js';
import {signIn} from './accounts.js';
import {createDraft} from './billing.js';

/** By default, monthly drafts of ₹2,360 from 31 January 2027. */
export async function createRule(api, fields = {}) {
  const templateDocId = fields.templateDocId ?? (await createDraft(api)).id;
  return api.post('/recurring-rules', {
    frequency: 'monthly',
    startDate: '2027-01-31',
    autoIssue: false,
    ...fields,
    templateDocId,
  });
}

export const createRuleFromDraft = async (api, draftFields, fields) =>
  createRule(api, {
    ...fields,
    templateDocId: (await createDraft(api, draftFields)).id,
  });

export const updateRule = (api, {id}, changes) =>
  api.patch(`/recurring-rules/${id}`, changes);

/** Moves the clock to noon on `date`, and returns a new API client for `account`. */
export function signInOn(server, account, date) {
  server.clock.setTime(`${date}T06:30:00.000Z`);
  return signIn(server, account);
}

export async function runDailyJobOn(server, account, date) {
  const api = await signInOn(server, account, date);
  await runDailyJob(server.parts);
  return api;
}

/** Returns the invoices that the rule has made, oldest first. */
export async function listRuns(api, {id}) {
  const {items} = await api.get(`/documents?recurringId=${id}&detailed=true`);
  return items.reverse();
}

export const listRunDates = async (api, rule) =>
  (await listRuns(api, rule)).map(run => run.date);
