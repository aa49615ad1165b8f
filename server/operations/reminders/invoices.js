import {isIrnPending} from '@kaambahi/domain/eInvoices/requirement';
import {sumMoneyBy} from '@kaambahi/domain/money';
import {holdsReminders} from '@kaambahi/domain/questions';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {coverInvoices, isCovered} from '@kaambahi/domain/reminders/invoices';
import _ from 'lodash';
import {listSuggestedInvoiceIds} from '../bankLines/suggestions.js';

/** Returns a Set of the ids of invoices with a reported or suggested payment waiting. */
export async function getHeldInvoiceIds(context) {
  const reports = await context.store.reminders.listWaitingReports(
    context.orgId,
  );
  const suggestedIds = await listSuggestedInvoiceIds(context);
  return new Set([..._.map(reports, 'invoiceId'), ...suggestedIds]);
}

/** Returns a Set of the ids of invoices whose scheduled reminder on `date` waits for an answer. */
export async function getQuestionedInvoiceIds({store, orgId}, date) {
  const questions = await store.questions.listUnanswered(orgId);
  return new Set(
    _.map(
      questions.filter(question => holdsReminders(question, date)),
      'invoiceId',
    ),
  );
}

/** Lists the clients' unpaid invoices, each client's by due date, with their `coveredAmount`. */
export async function listUnpaidInvoices({store, orgId}, clientIds) {
  const invoices = await store.reminders.listUnpaidInvoices(orgId, clientIds);
  const creditsByClient = _.groupBy(
    await store.ledger.listAccountCredits(orgId, clientIds),
    'clientId',
  );
  return _.flatMap(
    _.groupBy(invoices, 'clientId'),
    (clientInvoices, clientId) =>
      coverInvoices(
        clientInvoices,
        sumMoneyBy(creditsByClient[clientId] ?? [], 'amount'),
      ),
  );
}

/** Returns `{invoices, heldInvoices, coveredInvoices}`, without any that awaits its IRN. A client is reminded only of the first. */
export async function separateHeldInvoices(context, unpaidInvoices) {
  const heldIds = await getHeldInvoiceIds(context);
  const [coveredInvoices, owedInvoices] = _.partition(
    _.reject(unpaidInvoices, isIrnPending),
    isCovered,
  );
  const [heldInvoices, invoices] = _.partition(owedInvoices, ({id}) =>
    heldIds.has(id),
  );
  return {invoices, heldInvoices, coveredInvoices};
}

export async function requireRemindableInvoices(context, unpaidInvoices) {
  const {invoices, heldInvoices, coveredInvoices} = await separateHeldInvoices(
    context,
    unpaidInvoices,
  );
  if (invoices.length > 0) {
    return invoices;
  }
  if (heldInvoices.length > 0) {
    throw new Refusal('reminder_payment_waiting');
  }
  if (unpaidInvoices.some(isIrnPending)) {
    throw new Refusal('reminder_irn_pending');
  }
  throw new Refusal(
    coveredInvoices.length > 0 ? 'reminder_covered' : 'reminder_not_needed',
  );
}

/** Returns those of a reminder's invoices that still have a balance. */
export async function listStillUnpaid(context, {clientId, invoiceIds}) {
  const ids = new Set(invoiceIds);
  const invoices = await listUnpaidInvoices(context, [clientId]);
  return invoices.filter(({id}) => ids.has(id));
}
