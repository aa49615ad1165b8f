import {createQuery} from '../cache/queries';
import {sendRead, sendWrite} from '../cache/requests';
import {createUncachedList} from '../queries/uncachedList';

// Everything that decides who is reminded of what. A reminder is logged as a comment.
const PLAN_RESOURCES = [
  'reminderSchedule',
  'documents',
  'clients',
  'comments',
  'paymentReports',
  'bankLines',
];

export const reminderSchedule = createQuery({
  name: 'reminderSchedule',
  dependsOn: ['reminderSchedule'],
  request: services => services.reminders.getSchedule(),
});

export const recipientCounts = createQuery({
  name: 'reminderRecipientCounts',
  dependsOn: PLAN_RESOURCES,
  request: services => services.reminders.countRecipients(),
});

export const reminderRecipients = createUncachedList({
  name: 'reminderRecipients',
  dependsOn: PLAN_RESOURCES,
  request: (services, query) => services.reminders.listRecipients(query),
});

export const reminderActions = {
  fetchPreview: params =>
    sendRead(services => services.reminders.preview(params)),

  sendReminder: (clientId, fields) =>
    sendWrite(['comments'], services =>
      services.reminders.send(clientId, fields),
    ),

  createReminderText: params => (dispatch, getState, services) =>
    services.reminders.createText(params),

  fetchRecipientCounts: () => recipientCounts.fetchData(),

  updateSchedule: changes =>
    sendWrite(['reminderSchedule'], services =>
      services.reminders.updateSchedule(changes),
    ),

  updateExclusion: (clientId, isExcluded) =>
    sendWrite(['reminderSchedule'], services =>
      services.reminders.updateExclusion(clientId, isExcluded),
    ),
};
