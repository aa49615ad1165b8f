import {formatDate} from '@kaambahi/domain/dateFormats';
import {memo} from 'react';
import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

/** With `hidesInvoice`, for one invoice's list, the reference is the title. */
export const PaymentReportRow = memo(({report, hidesInvoice}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      title={hidesInvoice ? report.reference : report.clientName}
      amount={report.amount}
      currency={report.currency}
      pill={{label: t('paymentLinks.reports.pill'), tone: 'warning'}}
      subtitle={hidesInvoice ? undefined : report.invoiceNumber}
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
