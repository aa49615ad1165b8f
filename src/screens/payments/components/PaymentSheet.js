import {isForeign} from '@kaambahi/domain/currencies';
import {isExport} from '@kaambahi/domain/gst/supply';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {proposeFullPayment} from '@kaambahi/domain/ledger/tds';
import {formatMoney} from '@kaambahi/domain/money';
import {paymentSchema} from '@kaambahi/domain/schemas/payments';
import {FormSheet, Notice} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useForm} from '~hooks/forms/useForm';
import {useCreateMoneyOnce} from '~hooks/payments/useCreateMoneyOnce';
import {usePaymentActions} from '~hooks/payments/usePayments';
import {useProposedValues} from '~hooks/receipts/useProposedValues';
import {useTdsBasis} from '~hooks/receipts/useTdsBasis';
import {useTransferQuestions} from '~hooks/receipts/useTransferQuestions';
import {useToday} from '~hooks/useToday';
import {PaymentAmountFields} from './PaymentAmountFields';
import {RemittanceFields} from './RemittanceFields';
import {MethodField, ReceivedDateField, ReferenceField} from './TransferFields';

export const PaymentSheet = ({invoice, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const today = useToday();
  const {id, createOnce} = useCreateMoneyOnce();
  const {confirmExchange, confirmDate, confirmAnotherPart} =
    useTransferQuestions();
  const {recordPayment} = usePaymentActions();
  const tdsBasis = useTdsBasis(invoice.id, invoice);
  const proposal = proposeFullPayment(tdsBasis.invoice, tdsBasis.tdsRate);
  const {clientId, currency} = invoice;

  const form = useForm({
    schema: paymentSchema,
    initialValues: {
      id,
      invoiceId: invoice.id,
      ...proposal,
      currency,
      receivedInr: '',
      chargesInr: '',
      date: today,
      method: 'bank',
      reference: '',
    },
    async onSubmit(fields) {
      const isConfirmed =
        (await confirmExchange(fields)) &&
        (await confirmAnotherPart({
          ...fields,
          clientId,
          allocations: [fields],
        })) &&
        (await confirmDate(fields.date, [invoice]));
      if (isConfirmed) {
        const {amount} = await createOnce(() => recordPayment(fields));
        dialogs.showToast({
          message: t('payments.recorded', {
            amount: formatMoney(amount, currency),
          }),
        });
        onClose();
      }
    },
  });
  useProposedValues(form, proposal);

  function openReceiptEditor() {
    onClose();
    navigation.navigate('ReceiptEditor', {
      clientId,
      invoiceId: invoice.id,
      values: _.pick(form.values, [
        'amount',
        'receivedInr',
        'chargesInr',
        'date',
        'method',
        'reference',
      ]),
    });
  }

  const exceedsBalance =
    form.errors.amount && form.submitError?.code === 'payment_exceeds_balance';

  return (
    <FormSheet
      form={form}
      title={t('payments.record')}
      subtitle={t('payments.balance', {
        amount: formatMoney(invoice.balance, currency),
        number: invoice.number,
      })}
      submitLabel={t('payments.save')}
      onClose={onClose}>
      <PaymentAmountFields {...tdsBasis} />
      {exceedsBalance && (
        <Notice
          message={t('payments.larger.message')}
          action={{
            label: t('payments.larger.action'),
            onPress: openReceiptEditor,
          }}
        />
      )}
      {(isForeign(invoice) || isExport(invoice)) && (
        <RemittanceFields invoices={[invoice]} />
      )}
      <ReceivedDateField />
      <MethodField />
      <ReferenceField onLeave={onClose} />
    </FormSheet>
  );
};
