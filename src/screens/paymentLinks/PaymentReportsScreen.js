import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useWaitingReports} from '~hooks/paymentLinks/usePaymentLinks';
import {PaymentReportRow} from './components/PaymentReportRow';

/** Params: `{invoiceId?}`. */
export const PaymentReportsScreen = ({route}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const list = useWaitingReports({...route.params, q: query});

  return (
    <ListPage
      title={t('paymentLinks.reports.title')}
      subtitle={t('paymentLinks.reports.subtitle')}
      list={list}
      renderRow={report => <PaymentReportRow report={report} />}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('paymentLinks.reports.search'),
      }}
      empty={{icon: CircleCheck, message: t('paymentLinks.reports.empty')}}
    />
  );
};
