import assert from 'node:assert/strict';
import _ from 'lodash';
import {TODAY} from './server.js';

const WORK_PATHS = {
  client: '/clients',
  project: '/projects',
  task: '/tasks',
  expense: '/expenses?status=submitted',
};

const FINANCE_PATHS = {
  ...WORK_PATHS,
  item: '/items',
  draftInvoice: '/documents?type=invoice&status=draft',
  unpaidInvoice: '/documents?type=invoice&status=partially_paid',
  paidInvoice: '/documents?type=invoice&status=paid',
  draftQuote: '/documents?type=quote&status=draft',
  acceptedQuote: '/documents?type=quote&status=accepted',
  creditNote: '/documents?type=credit_note',
  recurringRule: '/recurring-rules',
  receipt: '/receipts?advance=false',
  advance: '/receipts?advance=true',
  paymentReport: '/payment-reports?status=waiting',
  submittedWeek: '/timesheet-weeks?canApprove=true',
  deposit: '/bank-lines?status=open',
  loggedEmail: '/comments?kind=email_logged',
};

const PATHS_BY_ROLE = {
  admin: {...FINANCE_PATHS, pastImport: '/imports'},
  manager: FINANCE_PATHS,
  member: WORK_PATHS,
};

/** Returns the argument of listScreenParams for `account`, an API client of the demo company. */
export async function findDemoRecords(account) {
  const {email, member} = account;
  const records = {today: TODAY, email, member};
  for (const [name, path] of _.toPairs(PATHS_BY_ROLE[member?.role])) {
    const {items} = await account.get(path);
    records[name] = items[0];
    assert.ok(records[name], `GET ${path} returned no ${name} for ${email}`);
  }
  return records;
}
