import {subtractMoney} from '@kaambahi/domain/money';
import {spreadAmount} from '@kaambahi/domain/payments/allocations';
import {createAllocationFormSchema} from '@kaambahi/domain/schemas/bankLines';
import _ from 'lodash';
import {useMemo} from 'react';
import {useForm} from '../forms/useForm';
import {useConfirmDeposit} from './useConfirmDeposit';

/** Starts from `suggestedAllocations` if given, and otherwise from the oldest invoices. */
export function useDepositForm({
  line,
  client,
  invoices,
  suggestedAllocations,
  onSaved,
}) {
  const {id, unmatchedAmount} = line;
  const confirmDeposit = useConfirmDeposit();
  const schema = useMemo(
    () => createAllocationFormSchema(unmatchedAmount),
    [unmatchedAmount],
  );
  const initialAllocations = useMemo(
    () =>
      suggestedAllocations?.map(allocation =>
        _.pick(allocation, ['invoiceId', 'amount', 'tds']),
      ) ?? spreadAmount(unmatchedAmount, invoices, client.tdsRate),
    [suggestedAllocations, unmatchedAmount, invoices, client.tdsRate],
  );

  return useForm({
    schema,
    initialValues: {amount: unmatchedAmount, allocations: initialAllocations},
    async onSubmit({amount, allocations}) {
      const remainder = subtractMoney(unmatchedAmount, amount);
      await confirmDeposit(id, {clientId: client.id, allocations, remainder});
      onSaved();
    },
  });
}
