import _ from 'lodash';
import {addMoney, isPositive} from '../../money.js';
import {calculateBalanceAfter} from '../../payments/allocations.js';
import {prepareInvoice} from './deductions.js';
import {PENALTIES} from './scores.js';

/** Tracks the invoices and payments that other deposits' first suggestions would use up. */
export function createClaims(ledger) {
  const penaltiesById = new Map();
  const remaindersById = new Map();

  /** Returns `invoice` with the balance that other deposits leave, or null if they leave none. */
  const getRemainder = invoice =>
    remaindersById.has(invoice.id) ? remaindersById.get(invoice.id) : invoice;

  function reduceBalance(allocation) {
    const invoice = getRemainder(ledger.invoicesById[allocation.invoiceId]);
    if (!invoice) {
      return;
    }
    const balance = calculateBalanceAfter(invoice, allocation);
    const amountTds = addMoney(invoice.amountTds, allocation.tds);
    remaindersById.set(
      invoice.id,
      isPositive(balance)
        ? prepareInvoice({...invoice, balance, amountTds, isRemainder: true})
        : null,
    );
  }

  return {
    getRemainder,

    isClaimed: ({id}) => penaltiesById.has(id),

    /** `records` are invoices or payments. */
    getPenalty: records =>
      Math.min(
        0,
        ..._.reject(records, 'isRemainder').map(
          ({id}) => penaltiesById.get(id) ?? 0,
        ),
      ),

    addMatch({allocations}, isCertain) {
      for (const allocation of allocations) {
        penaltiesById.set(
          allocation.paymentId ?? allocation.invoiceId,
          isCertain ? PENALTIES.claimedForCertain : PENALTIES.claimedByGuess,
        );
        if (!allocation.paymentId) {
          reduceBalance(allocation);
        }
      }
    },
  };
}
