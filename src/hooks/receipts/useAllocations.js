import {
  isGreater,
  isPositive,
  subtractMoney,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '@kaambahi/domain/money';
import {parseAmount} from '@kaambahi/domain/schemas/payments';
import _ from 'lodash';
import {getSettledAmount} from '@kaambahi/domain/ledger/allocations';
import {buildAllocation, spreadAmount} from '@kaambahi/domain/ledger/allocator';
import {useFormSelector} from '~context/FormContext';

/** Edits the `allocations` of the enclosing form, whose `amount` is the money received. */
export function useAllocations({invoices, tdsRate, onAdjust, onSpread}) {
  const allocations = useFormSelector(form => form.values.allocations);
  const amountText = useFormSelector(form => form.values.amount);
  const setValue = useFormSelector(form => form.setValue);
  const amount = parseAmount(amountText) ?? ZERO;
  const unallocated = subtractMoney(amount, sumMoneyBy(allocations, 'amount'));

  function saveAllocations(nextAllocations) {
    setValue('allocations', nextAllocations);
    onAdjust?.(nextAllocations);
  }

  function addAllocation(invoiceId) {
    const invoice = _.find(invoices, {id: invoiceId});
    const available = isPositive(unallocated) ? unallocated : invoice.balance;
    saveAllocations([
      ...allocations,
      buildAllocation(invoice, tdsRate, available),
    ]);
  }

  const removeAllocation = invoiceId =>
    saveAllocations(_.reject(allocations, {invoiceId}));

  return {
    amount,
    allocations,
    unallocated,
    canSpreadMore:
      isPositive(unallocated) &&
      isGreater(
        sumMoneyBy(invoices, 'balance'),
        sumMoney(allocations.map(getSettledAmount)),
      ),
    removeAllocation,
    clearAllocations: () => saveAllocations([]),

    toggleInvoice: invoiceId =>
      _.some(allocations, {invoiceId})
        ? removeAllocation(invoiceId)
        : addAllocation(invoiceId),

    updateAllocation: (invoiceId, changes) =>
      saveAllocations(
        allocations.map(allocation =>
          allocation.invoiceId === invoiceId
            ? {...allocation, ...changes}
            : allocation,
        ),
      ),

    spreadOldestFirst() {
      setValue('allocations', spreadAmount(amount, invoices, tdsRate));
      onSpread?.();
    },
  };
}
