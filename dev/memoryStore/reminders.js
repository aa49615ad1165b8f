import {isOverdue} from '@kaambahi/domain/documents/status';
import {clientListing} from '@kaambahi/domain/listings/clients';
import {isPositive} from '@kaambahi/domain/money';
import _ from 'lodash';
import {listWaitingAllocations} from './paymentReports.js';
import {selectPage} from './table.js';

const INVOICE_FIELDS = [
  'id',
  'clientId',
  'number',
  'poNumber',
  'date',
  'dueDate',
  'currency',
  'total',
  'balance',
  'isImported',
  'irnStatus',
];
const MAIL_FIELDS = ['status', 'recipient', 'failureReason', 'createdAt'];

export function createReminderStores(getTable) {
  const reminders = getTable('reminders');
  const schedules = getTable('reminderSchedules');
  const exclusions = getTable('reminderExclusions');
  const documents = getTable('documents');

  const listWithMails = match =>
    reminders.list(match).flatMap(reminder =>
      getTable('mails')
        .list({id: reminder.mailId})
        .map(mail => ({...reminder, ..._.pick(mail, MAIL_FIELDS)})),
    );

  function listOverdueClients(orgId, {today, id, ...page}) {
    const clients = getTable('clients')
      .list(_.pickBy({orgId, id}))
      .filter(client =>
        documents
          .list({clientId: client.id})
          .some(document => isOverdue(document, today)),
      );
    return selectPage(clientListing, clients, page).map(client => ({
      ..._.pick(client, ['id', 'name', 'email', 'currency']),
      isExcluded: Boolean(exclusions.find({clientId: client.id})),
    }));
  }

  return {
    reminders: {
      findSchedule(orgId) {
        const schedule = schedules.find({orgId});
        return schedule && _.omit(schedule, 'orgId');
      },
      saveSchedule: (orgId, schedule) =>
        schedules.replace(
          {orgId},
          {...schedule, orgId, version: schedule.version + 1},
        ),
      findExclusion: (orgId, clientId) => exclusions.find({orgId, clientId}),
      insertExclusion: (orgId, clientId) =>
        exclusions.replace({clientId}, {orgId, clientId}),
      removeExclusion: (orgId, clientId) =>
        exclusions.remove({orgId, clientId}),
      lockByClient: _.noop,
      listOverdueClients,
      listUnpaidInvoices: (orgId, clientIds) =>
        _.sortBy(documents.list({orgId}), ['dueDate', 'id'])
          .filter(
            ({clientId, balance}) =>
              clientIds.includes(clientId) && isPositive(balance),
          )
          .map(invoice => _.pick(invoice, INVOICE_FIELDS)),
      listWaitingReports: orgId => listWaitingAllocations(getTable, {orgId}),
      findByMail: (orgId, mailId) => listWithMails({orgId, mailId})[0] ?? null,
      listByClients: (orgId, clientIds) =>
        clientIds.flatMap(clientId => listWithMails({orgId, clientId})),
      insert: reminders.insert,
      update: reminder => reminders.update({mailId: reminder.mailId}, reminder),
    },
  };
}
