import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {Section, TextButton} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {PaymentRow} from '../../payments/components/PaymentRow';
import {RefundRow} from './RefundRow';

const PAGE_SIZE = 25;

/** The invoices that a receipt has paid, and its refunds. */
export const ReceiptUses = ({receipt}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const {items = receipt.shares, refunds = []} = receipt;
  const payments = _.sortBy(items, 'invoiceNumber');

  return payments.length + refunds.length === 0 ? null : (
    <Section isList title={t('receipts.uses')}>
      {payments.slice(0, rowCount).map(payment => (
        <PaymentRow
          key={payment.id}
          payment={{...payment, currency: receipt.currency}}
          title={payment.invoiceNumber}
          subtitle={payment.voidReason}
          onPress={() => navigation.push('Invoice', {id: payment.invoiceId})}
        />
      ))}
      {payments.length > rowCount && (
        <TextButton
          label={t('receipts.showMore', {count: payments.length - rowCount})}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {refunds.map(refund => (
        <RefundRow key={refund.id} receipt={receipt} refund={refund} />
      ))}
    </Section>
  );
};
