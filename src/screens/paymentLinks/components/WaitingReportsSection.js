import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useWaitingReports} from '~hooks/paymentLinks/usePaymentLinks';
import {PaymentReportRow} from './PaymentReportRow';
import {PaymentReportSheet} from './PaymentReportSheet';

const MAX_ROW_COUNT = 3;

/** The oldest waiting reports, of one invoice or of all. Renders nothing when none wait. */
export const WaitingReportsSection = ({invoiceId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {records} = useWaitingReports({invoiceId});
  const [openReport, setOpenReport] = useState(null);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('PaymentReports', {invoiceId}),
  };

  return (
    <>
      {records.length > 0 && (
        <Section
          isList
          title={t('paymentLinks.reports.title')}
          action={records.length > MAX_ROW_COUNT && seeAllAction}>
          {records.slice(0, MAX_ROW_COUNT).map(report => (
            <PaymentReportRow
              key={report.id}
              report={report}
              hidesInvoice={Boolean(invoiceId)}
              onOpen={setOpenReport}
            />
          ))}
        </Section>
      )}
      {openReport && (
        <PaymentReportSheet
          report={openReport}
          onClose={() => setOpenReport(null)}
        />
      )}
    </>
  );
};
