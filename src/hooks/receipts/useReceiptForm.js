import {sumMoneyBy, ZERO} from '@kaambahi/domain/money';
import {spreadAmount} from '@kaambahi/domain/payments/allocations';
import {parseAmount} from '@kaambahi/domain/schemas/payments';
import {receiptFormSchema} from '@kaambahi/domain/schemas/receipts';
import _ from 'lodash';
import {useState} from 'react';
import {useRecordId} from '../data/useRecordId';
import {useForm} from '../forms/useForm';
import {usePaymentActions} from '../payments/usePayments';
import {useToday} from '../useToday';

/** The amount and the allocations each follow the other, until the user has set both. */
export function useReceiptForm({client, invoices, onSaved}) {
  const id = useRecordId();
  const today = useToday();
  const {recordReceipt} = usePaymentActions();
  const [isAmountTyped, setIsAmountTyped] = useState(false);
  const [isAdjusted, setIsAdjusted] = useState(false);
  const form = useForm({
    schema: receiptFormSchema,
    initialValues: {
      id,
      clientId: client.id,
      amount: '',
      date: today,
      method: 'bank',
      reference: '',
      allocations: [],
    },
    async onSubmit(values) {
      await recordReceipt(_.omit(values, 'amount'));
      onSaved(values);
    },
  });

  function handleAmountChange(text) {
    setIsAmountTyped(text !== '');
    if (!isAdjusted) {
      const amount = parseAmount(text) ?? ZERO;
      form.setValue(
        'allocations',
        spreadAmount(amount, invoices, client.tdsRate),
      );
    }
  }

  function handleAdjust(allocations) {
    const hasAllocations = allocations.length > 0;
    setIsAdjusted(hasAllocations);
    if (!isAmountTyped) {
      form.setValue(
        'amount',
        hasAllocations ? sumMoneyBy(allocations, 'amount') : '',
      );
    }
  }

  return {
    form,
    handleAmountChange,
    handleAdjust,
    handleSpread: () => setIsAdjusted(false),
  };
}
