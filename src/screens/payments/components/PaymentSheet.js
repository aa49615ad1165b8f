import {formatRupees} from '@kaambahi/domain/money';
import {proposeFullPayment} from '@kaambahi/domain/payments/tds';
import {paymentSchema} from '@kaambahi/domain/schemas/payments';
import {FormSheet} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useRecordId} from '~hooks/data/useRecordId';
import {useProposedValues} from '~hooks/receipts/useProposedValues';
import {useTdsBasis} from '~hooks/receipts/useTdsBasis';
import {useForm} from '~hooks/forms/useForm';
import {usePaymentActions} from '~hooks/payments/usePayments';
import {useToday} from '~hooks/useToday';
import {PaymentAmountFields} from './PaymentAmountFields';
import {TransferFields} from './TransferFields';

export const PaymentSheet = ({invoice, onClose}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const id = useRecordId();
  const today = useToday();
  const {recordPayment} = usePaymentActions();
  const tdsBasis = useTdsBasis(invoice.id, invoice);
  const proposal = proposeFullPayment(tdsBasis.invoice, tdsBasis.tdsRate);
  const form = useForm({
    schema: paymentSchema,
    initialValues: {
      id,
      invoiceId: invoice.id,
      ...proposal,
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
  useProposedValues(form, proposal);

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
      <PaymentAmountFields {...tdsBasis} />
      <TransferFields />
    </FormSheet>
  );
};
