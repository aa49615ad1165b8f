import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {EmptyState, RecordList} from '~components';
import {usePaymentList} from '~hooks/payments/usePayments';
import {PaymentRow} from '~screens/payments/components/PaymentRow';

export const ClientPaymentsTab = ({client}) => {
  const {t} = useTranslation();
  const list = usePaymentList({clientId: client.id});

  return (
    <RecordList
      list={list}
      renderRow={payment => <PaymentRow payment={payment} />}
      emptyState={
        <EmptyState icon={Wallet} message={t('clients.noPayments')} />
      }
    />
  );
};
