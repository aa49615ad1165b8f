import {formatDate} from '@kaambahi/domain/dateFormats';
import {memo} from 'react';
import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

/** With `hidesInvoice`, for one invoice's list, the reference is the title. */
export const PaymentReportRow = memo(({report, hidesInvoice}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const invoiceCount = report.allocations.length;

  return (
    <ListRow
      title={hidesInvoice ? report.reference : report.clientName}
      amount={report.amount}
      currency={report.currency}
      pill={{label: t('paymentLinks.reports.pill'), tone: 'warning'}}
      subtitle={
        invoiceCount > 1
          ? t('paymentLinks.reports.several', {invoiceCount})
          : !hidesInvoice && report.invoiceNumber
      }
      caption={formatDate(report.date)}
      onPress={() =>
        navigation.navigate('ReceiptEditor', {
          clientId: report.clientId,
          reportId: report.id,
        })
      }
    />
  );
});
