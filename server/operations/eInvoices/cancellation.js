import {formatInstant} from '@kaambahi/domain/dateFormats';
import {
  getCancellationDeadline,
  isIrnFinal,
  isIrnPending,
} from '@kaambahi/domain/eInvoices/requirement';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {recordHistory} from '../history.js';
import {withdrawHeldMails} from '../mail/held.js';

/**
 * Applies the portal's rules to the locked `document`, which is about to be cancelled, and returns it.
 * With `isIrnCancelled`, the member states that the portal cancelled the IRN within its 24 hours.
 */
export async function withdrawEInvoice(context, document, {isIrnCancelled}) {
  const {id, type, number, status, eInvoice} = document;
  if (isIrnPending(document)) {
    await context.store.eInvoices.saveStatus(context.orgId, [id], null);
    await withdrawHeldMails(context, [id]);
    return {...document, irnStatus: null};
  }
  if (status === 'cancelled' || !isIrnFinal(document, context.now)) {
    return document;
  }
  if (!isIrnCancelled) {
    throw new Refusal(
      type === 'invoice' ? 'irn_final' : 'credit_note_irn_final',
      {
        number,
        deadline: formatInstant(getCancellationDeadline(eInvoice)),
      },
    );
  }
  await recordHistory(context, id, 'irn_cancellation_stated');
  return document;
}
