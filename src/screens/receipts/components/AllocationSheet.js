import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees, isPositive} from '@kaambahi/domain/money';
import {calculateBalanceAfter} from '@kaambahi/domain/payments/allocations';
import {assertPaymentAllowed} from '@kaambahi/domain/payments/receipts';
import {allocationSchema} from '@kaambahi/domain/schemas/receipts';
import {Button, ButtonRow, FormSheet, SubmitButton} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useForm} from '~hooks/forms/useForm';
import {useToday} from '~hooks/useToday';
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
  const today = useToday();
  const form = useForm({
    schema: allocationSchema,
    initialValues: allocation,
    onSubmit(changes) {
      assertPaymentAllowed(invoice, {...changes, date: today}, today);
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
        balance: formatRupees(invoice.balance),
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
