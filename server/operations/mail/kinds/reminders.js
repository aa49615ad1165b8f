import {markInvoicesEmailed} from '../../documents/sending.js';
import {composeReminder} from '../../reminders/composition.js';
import {refreshReminder} from '../../reminders/refresh.js';
import {recordDocumentHistory} from '../history.js';

export const reminderKind = {
  queueName: 'bulk_mail',
  isToClient: true,
  isSentAtMostOnce: true,
  refreshParams: refreshReminder,
  compose: composeReminder,
  async recordSent(context, {documentIds, params}) {
    await markInvoicesEmailed(context, documentIds);
    await recordDocumentHistory(context, params.invoiceIds, 'reminded');
  },
};
