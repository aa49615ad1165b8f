import {formatDate} from '@kaambahi/domain/dateFormats';
import {calculateBalanceAfter} from '@kaambahi/domain/ledger/allocator';
import {assertPaymentFits} from '@kaambahi/domain/ledger/payments';
import {formatMoney, isPositive} from '@kaambahi/domain/money';
import {allocationSchema} from '@kaambahi/domain/schemas/receipts';
import {Button, ButtonRow, FormSheet, SubmitButton} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useForm} from '~hooks/forms/useForm';
import {PaymentAmountFields} from '~screens/payments/components/PaymentAmountFields';

export const AllocationSheet = ({
  invoice,
  tdsRate,
  allocation,
  onSave,
  onRemove,
  onClose,
}) => {
  const {t} = useTranslation();
  const form = useForm({
    schema: allocationSchema,
    initialValues: allocation,
    onSubmit(changes) {
      assertPaymentFits(invoice, changes);
      onSave(changes);
      onClose();
    },
  });

  function removeAllocation() {
    onRemove();
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={invoice.number}
      subtitle={t('receipts.invoiceSummary', {
        date: formatDate(invoice.date),
        balance: formatMoney(invoice.balance, invoice.currency),
      })}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.remove')}
            onPress={removeAllocation}
          />
          <SubmitButton label={t('common.done')} />
        </ButtonRow>
      }
      onClose={onClose}>
      <PaymentAmountFields
        invoice={invoice}
        tdsRate={tdsRate}
        isAmountKnown={isPositive(calculateBalanceAfter(invoice, allocation))}
      />
    </FormSheet>
  );
};
