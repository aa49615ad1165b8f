import {useState} from 'react';
import _ from 'lodash';
import {
  buildReceiptFormValues,
  getUnallocatedValue,
  receiptFormSchema,
  respreadAmount,
  toCorrectionValues,
} from '@kaambahi/domain/ledger/form';
import {isZero, sumMoneyBy, ZERO} from '@kaambahi/domain/money';
import {parseAmount} from '@kaambahi/domain/schemas/payments';
import {useForm} from '~hooks/forms/useForm';
import {useClosedMonths} from '~hooks/monthEnd/useClosedMonths';
import {useCreateMoneyOnce} from '~hooks/payments/useCreateMoneyOnce';
import {useTransferQuestions} from '~hooks/receipts/useTransferQuestions';
import {useToday} from '~hooks/useToday';

/** Money that is known to be for `invoiceIds` goes to those invoices alone. */
function buildInitialValues({client, invoices, invoiceIds, ...fields}) {
  const values = buildReceiptFormValues({client, ...fields});
  const amount = parseAmount(values.amount) ?? ZERO;
  if (fields.onAccount || isZero(getUnallocatedValue(values))) {
    return values;
  }
  return {
    ...values,
    allocations: respreadAmount(amount, {
      invoices: invoiceIds
        ? invoices.filter(({id}) => invoiceIds.includes(id))
        : invoices,
      allocations: values.allocations,
      tdsRate: client.tdsRate,
    }),
  };
}

/** The amount and the allocations each follow the other, until the user has set both. */
export function useReceiptForm({
  client,
  invoices,
  origin,
  replaced,
  onSaved,
  ...start
}) {
  const today = useToday();
  const {isClosed} = useClosedMonths();
  const {id, createOnce} = useCreateMoneyOnce();
  const {confirmExchange, confirmDate, confirmAnotherPart} =
    useTransferQuestions();
  const [initialValues] = useState(() =>
    buildInitialValues({
      client,
      invoices,
      today,
      invoiceIds: origin.invoiceIds ?? (start.invoiceId && [start.invoiceId]),
      ...(replaced && toCorrectionValues(replaced)),
      ...(isClosed(replaced?.date) && {date: today}),
      ..._.omitBy(origin.values, _.isNil),
      ...start.values,
    }),
  );
  const [isAmountTyped, setIsAmountTyped] = useState(
    initialValues.amount !== '',
  );
  const [isAdjusted, setIsAdjusted] = useState(
    initialValues.onAccount.kind !== '',
  );

  async function confirmTransfer(transfer) {
    // A bank's own date and amount need no question.
    if (origin.kind === 'deposit' || replaced?.bankLineId) {
      return true;
    }
    const paidInvoices = invoices.filter(invoice =>
      _.some(transfer.allocations, {invoiceId: invoice.id}),
    );
    return (
      (await confirmAnotherPart(transfer)) &&
      (transfer.date === replaced?.date ||
        confirmDate(transfer.date, paidInvoices))
    );
  }

  const form = useForm({
    schema: receiptFormSchema,
    initialValues,
    async onSubmit(fields) {
      const transfer = {...fields, id, replacesId: replaced?.id};
      if (
        (await confirmExchange(transfer)) &&
        (await confirmTransfer(transfer))
      ) {
        const receipt = await createOnce(async () => {
          await origin.saveTransfer(transfer);
          return transfer;
        });
        onSaved(receipt);
      }
    },
  });

  function handleAmountChange(text) {
    setIsAmountTyped(text !== '');
    if (!isAdjusted) {
      form.setValue(
        'allocations',
        respreadAmount(parseAmount(text) ?? ZERO, {
          invoices,
          allocations: initialValues.allocations,
          tdsRate: client.tdsRate,
        }),
      );
    }
  }

  function handleAdjust(allocations) {
    const hasAllocations = allocations.length > 0;
    setIsAdjusted(hasAllocations || isAmountTyped);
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
