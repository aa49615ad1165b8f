import {composeReminder} from '../../reminders/composition.js';
import {refreshReminder} from '../../reminders/refresh.js';
import {recordDocumentHistory} from '../history.js';

export const reminderKind = {
  queueName: 'bulk_mail',
  isToClient: true,
  isSentAtMostOnce: true,
  refreshParams: refreshReminder,
  compose: composeReminder,
  recordSent: (context, {params}) =>
    recordDocumentHistory(context, params.invoiceIds, 'reminded'),
};
