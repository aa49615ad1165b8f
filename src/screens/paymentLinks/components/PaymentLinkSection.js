import {isDraft} from '@kaambahi/domain/documents/status';
import {isPositive} from '@kaambahi/domain/money';
import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';
import {Button} from '~components';
import {useSharePaymentLink} from '~hooks/paymentLinks/useSharePaymentLink';
import {WaitingReportsSection} from './WaitingReportsSection';

export const PaymentLinkSection = ({invoice}) => {
  const {t} = useTranslation();
  const sharePaymentLink = useSharePaymentLink(invoice);

  if (isDraft(invoice)) {
    return null;
  }
  return (
    <>
      {isPositive(invoice.balance) && (
        <Button
          variant="secondary"
          icon={Link}
          label={t('paymentLinks.share.action')}
          onPress={sharePaymentLink}
        />
      )}
      <WaitingReportsSection invoiceId={invoice.id} />
    </>
  );
};
