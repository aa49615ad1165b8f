import {listExpenseIds} from '@kaambahi/domain/expenses/lines';
import _ from 'lodash';
import {publishExpenseChange} from './changes.js';

async function saveInvoiceId(context, ids, invoiceId) {
  const {store, orgId} = context;
  if (ids.length > 0) {
    publishExpenseChange(
      context,
      await store.expenses.saveInvoiceId(orgId, ids, invoiceId),
    );
  }
}

/** The caller holds the locks of the expenses that the draft's lines bill. */
export const reserveExpenses = (context, draft) =>
  saveInvoiceId(context, listExpenseIds(draft.lines), draft.id);

/** Frees the expenses of the invoice's lines that are not among `keptLines`. */
export const releaseExpenses = (context, invoice, keptLines = []) =>
  saveInvoiceId(
    context,
    _.difference(listExpenseIds(invoice.lines), listExpenseIds(keptLines)),
    null,
  );
