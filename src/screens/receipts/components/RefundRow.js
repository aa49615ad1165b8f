import {useState} from 'react';
import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {ListRow} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useShareReceipt} from '~hooks/receipts/useReceipts';
import {useAsyncPress} from '~hooks/useAsyncPress';
import {UndoAdjustmentButton} from '../../payments/components/UndoAdjustmentButton';
import {ReceiptEmailSheet} from './ReceiptEmailSheet';

/** A refund with a voucher opens the ways to send that voucher. */
export const RefundRow = ({receipt, refund}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const shareReceipt = useShareReceipt();
  const [isEmailOpen, setIsEmailOpen] = useState(false);
  const {voucherNumber, voidedAt} = refund;
  const {handlePress: openMenu} = useAsyncPress(() =>
    dialogs.chooseAction({
      title: voucherNumber,
      actions: [
        {
          icon: Share2,
          label: t('receipts.share'),
          onPress: () => shareReceipt(receipt, refund),
        },
        !voidedAt && {
          icon: Mail,
          label: t('emails.action'),
          onPress: () => setIsEmailOpen(true),
        },
      ],
    }),
  );

  return (
    <>
      <ListRow
        title={t('payments.adjustments.refund.name')}
        subtitle={voucherNumber ?? refund.reference}
        pill={voidedAt && {label: t('payments.voided'), tone: 'neutral'}}
        amount={refund.amount}
        currency={receipt.currency}
        valueTone={voidedAt ? 'neutral' : undefined}
        caption={formatDate(refund.date)}
        onPress={voucherNumber ? openMenu : undefined}
        trailing={!voidedAt && <UndoAdjustmentButton adjustment={refund} />}
      />
      {isEmailOpen && (
        <ReceiptEmailSheet
          receipt={receipt}
          refund={refund}
          onClose={() => setIsEmailOpen(false)}
        />
      )}
    </>
  );
};
