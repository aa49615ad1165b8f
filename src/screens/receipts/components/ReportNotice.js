import {useNavigation} from '@react-navigation/native';
import {isReportedNear} from '@kaambahi/domain/bank/lines';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {isStanding} from '@kaambahi/domain/ledger/allocations';
import {formatMoney, isPositive} from '@kaambahi/domain/money';
import _ from 'lodash';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useInvoicePayments} from '~hooks/payments/usePayments';

/** Says what to check before confirming a client's report. */
export const ReportNotice = ({report}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {
    invoiceId,
    invoiceNumber: number,
    invoiceBalance,
    replacementId,
    allocations,
  } = report;
  // Its reference may be mistyped, in which case nothing else connects the two.
  const similarPayment = useInvoicePayments(invoiceId).records.find(
    payment =>
      isStanding(payment) &&
      _.some(allocations, {invoiceId, amount: payment.amount}) &&
      isReportedNear(payment, report),
  );

  if (replacementId) {
    return (
      <Notice
        tone="warning"
        message={t('paymentLinks.review.replaced', {number})}
        action={{
          label: t('paymentLinks.review.openReplacement'),
          onPress: () => navigation.replace('Invoice', {id: replacementId}),
        }}
      />
    );
  }
  if (similarPayment) {
    return (
      <Notice
        tone="warning"
        message={t('paymentLinks.review.similar', {
          number,
          amount: formatMoney(similarPayment.amount, report.currency),
          date: formatDate(similarPayment.date),
        })}
      />
    );
  }
  if (allocations.length > 1) {
    return (
      <Notice
        message={t('paymentLinks.review.several', {
          invoiceCount: allocations.length,
        })}
      />
    );
  }
  return isPositive(invoiceBalance) ? (
    <Notice
      message={t('paymentLinks.review.advice', {
        number,
        balance: formatMoney(invoiceBalance, report.currency),
      })}
    />
  ) : (
    <Notice
      tone="warning"
      message={t('paymentLinks.review.noBalance', {number})}
    />
  );
};
