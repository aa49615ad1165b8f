import {getMonthRange} from '@kaambahi/domain/calendar';
import {formatMonth} from '@kaambahi/domain/dateFormats';
import Wallet from 'lucide-react-native/icons/wallet';
import {useState} from 'react';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {usePaymentList} from '~hooks/payments/usePayments';
import {PaymentSummary} from '~screens/payments/components/PaymentSummary';

/** The payments of one month. Params: `{date}`, any day in that month. */
export const CollectedScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const {date} = route.params;
  const [query, setQuery] = useState('');
  const list = usePaymentList({...getMonthRange(date), q: query});

  const renderRow = payment => (
    <PaymentSummary
      payment={payment}
      title={payment.clientName}
      subtitle={payment.invoiceNumber}
      caption={t(`payments.methods.${payment.method}`)}
      onPress={() => navigation.navigate('Invoice', {id: payment.invoiceId})}
    />
  );

  return (
    <ListPage
      title={t('receivables.collected.title')}
      subtitle={formatMonth(date)}
      list={list}
      renderRow={renderRow}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('receivables.collected.search'),
      }}
      empty={{icon: Wallet, message: t('receivables.collected.empty')}}
    />
  );
};
