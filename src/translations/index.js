import {REFUSALS} from '@kaambahi/domain/refusals/index';
import {createInstance} from 'i18next';
import _ from 'lodash';
import {initReactI18next} from 'react-i18next';
import approvals from './en/approvals.json';
import attachments from './en/attachments.json';
import auth from './en/auth.json';
import bankLines from './en/bankLines.json';
import changes from './en/changes.json';
import clientPages from './en/clientPages.json';
import clients from './en/clients.json';
import comments from './en/comments.json';
import common from './en/common.json';
import contracts from './en/contracts.json';
import creditNotes from './en/creditNotes.json';
import deletionRequests from './en/deletionRequests.json';
import dependents from './en/dependents.json';
import documents from './en/documents.json';
import eInvoices from './en/eInvoices.json';
import emails from './en/emails.json';
import expenses from './en/expenses.json';
import gstReturns from './en/gstReturns.json';
import home from './en/home.json';
import imports from './en/imports.json';
import items from './en/items.json';
import links from './en/links.json';
import members from './en/members.json';
import menu from './en/menu.json';
import monthEnd from './en/monthEnd.json';
import notifications from './en/notifications.json';
import organisation from './en/organisation.json';
import paymentLinks from './en/paymentLinks.json';
import payments from './en/payments.json';
import proforma from './en/proforma.json';
import projects from './en/projects.json';
import proposals from './en/proposals.json';
import receipts from './en/receipts.json';
import receivables from './en/receivables.json';
import recurring from './en/recurring.json';
import reminders from './en/reminders.json';
import remittances from './en/remittances.json';
import reports from './en/reports.json';
import search from './en/search.json';
import settings from './en/settings.json';
import statements from './en/statements.json';
import supplies from './en/supplies.json';
import tasks from './en/tasks.json';
import time from './en/time.json';
import timeBilling from './en/timeBilling.json';
import timesheet from './en/timesheet.json';
import toBill from './en/toBill.json';
import unsent from './en/unsent.json';

const english = {
  approvals,
  attachments,
  auth,
  bankLines,
  changes,
  clientPages,
  clients,
  comments,
  common,
  contracts,
  creditNotes,
  deletionRequests,
  dependents,
  documents,
  eInvoices,
  emails,
  expenses,
  gstReturns,
  home,
  imports,
  items,
  links,
  members,
  menu,
  monthEnd,
  notifications,
  organisation,
  paymentLinks,
  payments,
  proforma,
  projects,
  proposals,
  receipts,
  receivables,
  recurring,
  refusals: _.mapValues(REFUSALS, 'message'),
  reminders,
  remittances,
  reports,
  search,
  settings,
  statements,
  supplies,
  tasks,
  time,
  timeBilling,
  timesheet,
  toBill,
  unsent,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {en: {translation: english}},
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: {escapeValue: false},
});
