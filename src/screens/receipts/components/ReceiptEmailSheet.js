import {formatReceiptSubject} from '@kaambahi/domain/emails';
import {useTranslation} from '~context/TranslationContext';
import {useEmailActions} from '~hooks/emails/useEmails';
import {useOrganisation} from '~hooks/useSession';
import {EmailSheet} from '../../emails/components/EmailSheet';

/** With `refund`, it sends that refund's voucher. */
export const ReceiptEmailSheet = ({receipt, refund, onClose}) => {
  const {t} = useTranslation();
  const organisation = useOrganisation();
  const {emailReceipt} = useEmailActions();
  const {voucherNumber} = refund ?? receipt;

  return (
    <EmailSheet
      attachment={{
        type: voucherNumber ? 'voucher' : 'receipt',
        name: voucherNumber ?? t('emails.theReceipt'),
        subject: formatReceiptSubject(
          {receipt, refund},
          receipt.voucher?.seller ?? organisation,
        ),
        sendEmail: fields =>
          emailReceipt(receipt.id, {...fields, refundId: refund?.id}),
      }}
      clientId={receipt.clientId}
      onClose={onClose}
    />
  );
};
