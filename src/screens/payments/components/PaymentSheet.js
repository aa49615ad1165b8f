import {formatRupees} from '@kaambahi/domain/money';
import {
  PAYMENT_METHODS,
  paymentSchema,
} from '@kaambahi/domain/schemas/payments';
import {useTranslation} from 'react-i18next';
import {
  DateField,
  FieldRow,
  FormSheet,
  SegmentedField,
  TextField,
} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useRecordId} from '~hooks/data/useRecordId';
import {useForm} from '~hooks/useForm';
import {usePaymentActions} from '~hooks/usePayments';
import {useToday} from '~hooks/useToday';

export const PaymentSheet = ({invoice, onClose}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const id = useRecordId();
  const today = useToday();
  const {recordPayment} = usePaymentActions();
  const form = useForm({
    schema: paymentSchema,
    initialValues: {
      id,
      invoiceId: invoice.id,
      amount: invoice.balance,
      date: today,
      method: 'bank',
      reference: '',
    },
    async onSubmit(fields) {
      const {amount} = await recordPayment(fields);
      dialogs.showToast({
        message: t('payments.recorded', {amount: formatRupees(amount)}),
      });
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('payments.record')}
      subtitle={t('payments.balance', {
        amount: formatRupees(invoice.balance),
        number: invoice.number,
      })}
      submitLabel={t('payments.save')}
      onClose={onClose}>
      <FieldRow>
        <TextField
          selectTextOnFocus
          name="amount"
          preset="decimal"
          prefix="₹"
          label={t('payments.amount')}
        />
        <DateField name="date" label={t('payments.date')} maximumDate={today} />
      </FieldRow>
      <SegmentedField
        name="method"
        label={t('payments.method')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`payments.methods.${value}`),
        }))}
      />
      <TextField
        isOptional
        name="reference"
        preset="verbatim"
        label={t('payments.reference')}
        placeholder={t('payments.referencePlaceholder')}
      />
    </FormSheet>
  );
};
