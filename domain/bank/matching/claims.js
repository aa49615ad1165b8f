import _ from 'lodash';
import {
  calculateBalanceAfter,
  TDS_TOLERANCE_PAISE,
} from '../../ledger/allocator.js';
import {addMoney, isPositive} from '../../money.js';
import {getNetPaise, listDeductions, prepareInvoice} from './deductions.js';
import {PENALTIES} from './scores.js';

/** Tracks the invoices and receipts that other deposits' first suggestions would use up. */
export function createClaims(ledger) {
  const penaltiesById = new Map();
  const remaindersById = new Map();

  /** Returns `invoice` with the balance that other deposits leave, or undefined if they leave none. */
  const getRemainder = invoice =>
    penaltiesById.has(invoice.id) ? remaindersById.get(invoice.id) : invoice;

  function reduceBalance(allocation, isCertain) {
    const invoice = getRemainder(ledger.invoicesById[allocation.invoiceId]);
    if (!invoice) {
      return;
    }
    const balance = calculateBalanceAfter(invoice, allocation);
    const amountTds = addMoney(invoice.amountTds, allocation.tds);
    const dependsOnGuess = invoice.dependsOnGuess || !isCertain;
    const remainder = prepareInvoice({
      ...invoice,
      balance,
      amountTds,
      dependsOnGuess,
      isRemainder: true,
    });
    if (isPositive(balance)) {
      remaindersById.set(invoice.id, remainder);
    } else {
      remaindersById.delete(invoice.id);
    }
  }

  return {
    getRemainder,

    isClaimed: ({id}) => penaltiesById.has(id),

    isClaimedByGuess: ({id}) =>
      penaltiesById.get(id) === PENALTIES.claimedByGuess,

    /** Lists the clients with a part-claimed invoice that `paise` would complete. */
    listClientsOwing: paise =>
      [...remaindersById.values()]
        .filter(invoice =>
          listDeductions(ledger.clientsById[invoice.clientId].tdsRate).some(
            deduction =>
              Math.abs(getNetPaise(invoice, deduction) - paise) <=
              TDS_TOLERANCE_PAISE,
          ),
        )
        .map(({clientId}) => clientId),

    /** `records` are invoices or receipts. */
    getPenalty: records =>
      Math.min(
        0,
        ..._.reject(records, 'isRemainder').map(
          ({id}) => penaltiesById.get(id) ?? 0,
        ),
      ),

    addMatch({receipts, allocations}, isCertain) {
      const ids = receipts
        ? _.map(receipts, 'id')
        : _.map(allocations, 'invoiceId');
      if (!receipts) {
        allocations.forEach(allocation => reduceBalance(allocation, isCertain));
      }
      for (const id of ids) {
        penaltiesById.set(
          id,
          isCertain ? PENALTIES.claimedForCertain : PENALTIES.claimedByGuess,
        );
      }
    },
  };
}
