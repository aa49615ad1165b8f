import {useState} from 'react';
import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatMoney, isPositive} from '@kaambahi/domain/money';
import {Card, DetailRow} from '~components';
import {ActionStrip} from '~components/content/ActionStrip';
import {HeadlineAmount} from '~components/content/HeadlineAmount';
import {useTranslation} from '~context/TranslationContext';
import {useShareReceipt} from '~hooks/receipts/useReceipts';
import {ReceiptEmailSheet} from './ReceiptEmailSheet';

function buildPill(t, {voidedAt, voucherNumber}) {
  if (voidedAt) {
    return {label: t('payments.voided'), tone: 'neutral'};
  }
  return (
    voucherNumber && {label: t('receipts.kinds.advance.label'), tone: 'info'}
  );
}

export const ReceiptSummary = ({receipt}) => {
  const {t} = useTranslation();
  const shareReceipt = useShareReceipt();
  const [isEmailOpen, setIsEmailOpen] = useState(false);
  const {amount, tds, unapplied, voidedAt, openingKind} = receipt;

  return (
    <Card>
      <HeadlineAmount
        label={t(
          openingKind ? `receipts.opening.${openingKind}` : 'receipts.received',
        )}
        amount={amount}
        currency={receipt.currency}
        pill={buildPill(t, receipt)}
        caption={formatDate(receipt.date)}
        isCancelled={Boolean(voidedAt)}
      />
      {isPositive(tds) && (
        <DetailRow
          label={t('payments.tds.label')}
          value={formatMoney(tds, receipt.currency)}
        />
      )}
      {isPositive(unapplied) && (
        <DetailRow
          isStrong
          label={t('receipts.leftToApply')}
          value={formatMoney(unapplied, receipt.currency)}
        />
      )}
      {!openingKind && (
        <ActionStrip
          actions={[
            {
              icon: Share2,
              label: t('receipts.share'),
              onPress: () => shareReceipt(receipt),
            },
            !voidedAt && {
              icon: Mail,
              label: t('emails.action'),
              onPress: () => setIsEmailOpen(true),
            },
          ]}
        />
      )}
      {isEmailOpen && (
        <ReceiptEmailSheet
          receipt={receipt}
          onClose={() => setIsEmailOpen(false)}
        />
      )}
    </Card>
  );
};
