import {Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useInvoicePayments} from '~hooks/payments/usePayments';
import {InvoicePaymentRow} from './InvoicePaymentRow';

export const InvoicePayments = ({invoiceId}) => {
  const {t} = useTranslation();
  const payments = useInvoicePayments(invoiceId);

  return payments.length > 0 ? (
    <Section isList title={t('payments.title')}>
      {payments.map(payment => (
        <InvoicePaymentRow key={payment.id} payment={payment} />
      ))}
    </Section>
  ) : null;
};
