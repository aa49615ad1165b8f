import {Refusal} from '@kaambahi/domain/refusals/index';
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

/** Returns `{invoices, heldInvoices}`. A client is reminded only of the first. */
export async function separateHeldInvoices(context, unpaidInvoices) {
  const heldIds = await getHeldInvoiceIds(context);
  const [heldInvoices, invoices] = _.partition(unpaidInvoices, ({id}) =>
    heldIds.has(id),
  );
  return {invoices, heldInvoices};
}

export async function requireRemindableInvoices(context, unpaidInvoices) {
  const {invoices, heldInvoices} = await separateHeldInvoices(
    context,
    unpaidInvoices,
  );
  if (invoices.length === 0) {
    throw new Refusal(
      heldInvoices.length > 0
        ? 'reminder_payment_waiting'
        : 'reminder_not_needed',
    );
  }
  return invoices;
}

/** Returns those of a reminder's invoices that still have a balance. */
export async function listStillUnpaid({store, orgId}, {clientId, invoiceIds}) {
  const ids = new Set(invoiceIds);
  const invoices = await store.reminders.listUnpaidInvoices(orgId, [clientId]);
  return invoices.filter(({id}) => ids.has(id));
}
