import Wallet from 'lucide-react-native/icons/wallet';
import {EmptyState, RecordList} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useReceiptList} from '~hooks/receipts/useReceipts';
import {ReceiptRow} from '../../receipts/components/ReceiptRow';

export const ClientPaymentsTab = ({client}) => {
  const {t} = useTranslation();
  const list = useReceiptList({clientId: client.id});

  return (
    <RecordList
      list={list}
      renderRow={receipt => <ReceiptRow hidesClient receipt={receipt} />}
      emptyState={
        <EmptyState icon={Wallet} message={t('clients.noPayments')} />
      }
    />
  );
};
