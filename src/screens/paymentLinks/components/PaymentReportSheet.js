import {formatRupees, isPositive} from '@kaambahi/domain/money';
import {
  AmountField,
  Button,
  ButtonRow,
  DateField,
  FormSheet,
  Notice,
  SubmitButton,
  TextField,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useReportReview} from '~hooks/paymentLinks/useReportReview';
import {useToday} from '~hooks/useToday';
import {PaymentAmountFields} from '~screens/payments/components/PaymentAmountFields';

export const PaymentReportSheet = ({report, onClose}) => {
  const {t} = useTranslation();
  const today = useToday();
  const {form, invoice, tdsRate, confirmDismissal} = useReportReview(
    report,
    onClose,
  );
  const hasBalance = isPositive(report.invoiceBalance);

  return (
    <FormSheet
      form={form}
      title={t('paymentLinks.review.title')}
      subtitle={`${report.clientName} · ${report.invoiceNumber}`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('paymentLinks.dismiss.action')}
            onPress={confirmDismissal}
          />
          {hasBalance && <SubmitButton label={t('common.confirm')} />}
        </ButtonRow>
      }>
      {hasBalance ? (
        <Notice
          message={t('paymentLinks.review.advice', {
            balance: formatRupees(report.invoiceBalance),
          })}
        />
      ) : (
        <Notice tone="warning" message={t('paymentLinks.review.noBalance')} />
      )}
      <TextField
        name="reference"
        preset="verbatim"
        label={t('payments.reference')}
      />
      {invoice ? (
        <PaymentAmountFields
          isAmountKnown
          invoice={invoice}
          tdsRate={tdsRate}
        />
      ) : (
        <AmountField name="amount" label={t('payments.amount')} />
      )}
      <DateField name="date" label={t('payments.date')} maximumDate={today} />
    </FormSheet>
  );
};
