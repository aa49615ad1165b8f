import Wallet from 'lucide-react-native/icons/wallet';
import {EmptyState, RecordList} from '~components';
import {useTranslation} from '~context/TranslationContext';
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
