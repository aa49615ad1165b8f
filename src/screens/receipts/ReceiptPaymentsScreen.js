import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {ListPage} from '~components';
import {usePaymentList} from '~hooks/usePayments';
import {PaymentRow} from '~screens/payments/components/PaymentRow';

const renderRow = payment => <PaymentRow payment={payment} />;

/** The payments that one transfer made. Params: `{receiptId}`. */
export const ReceiptPaymentsScreen = ({route}) => {
  const {t} = useTranslation();
  const list = usePaymentList({receiptId: route.params.receiptId});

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
