import {useNavigation} from '@react-navigation/native';
import {Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useWaitingReports} from '~hooks/paymentLinks/usePaymentLinks';
import {PaymentReportRow} from './PaymentReportRow';

const MAX_ROW_COUNT = 3;

/** The oldest waiting reports, of one invoice or of all. Renders nothing when none wait. */
export const WaitingReportsSection = ({invoiceId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {records} = useWaitingReports({invoiceId});
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('PaymentReports', {invoiceId}),
  };

  return records.length === 0 ? null : (
    <Section
      isList
      title={t('paymentLinks.reports.title')}
      action={records.length > MAX_ROW_COUNT && seeAllAction}>
      {records.slice(0, MAX_ROW_COUNT).map(report => (
        <PaymentReportRow
          key={report.id}
          report={report}
          hidesInvoice={Boolean(invoiceId)}
        />
      ))}
    </Section>
  );
};
