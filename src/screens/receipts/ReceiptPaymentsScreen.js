import Wallet from 'lucide-react-native/icons/wallet';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {usePaymentList} from '~hooks/payments/usePayments';
import {PaymentSummary} from '~screens/payments/components/PaymentSummary';

/** The payments that one transfer made. Params: `{receiptId}`. */
export const ReceiptPaymentsScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const list = usePaymentList({receiptId: route.params.receiptId});

  const renderRow = payment => (
    <PaymentSummary
      payment={payment}
      title={payment.invoiceNumber}
      onPress={() => navigation.push('Invoice', {id: payment.invoiceId})}
    />
  );

  return (
    <ListPage
      title={t('receipts.invoices')}
      subtitle={list.records[0]?.clientName}
      list={list}
      renderRow={renderRow}
      empty={{icon: Wallet, message: t('common.notCached')}}
    />
  );
};
