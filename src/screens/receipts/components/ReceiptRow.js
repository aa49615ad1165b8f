import {memo} from 'react';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatMoney, isPositive} from '@kaambahi/domain/money';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

/** Returns the pill of a receipt that is voided or not wholly applied, or else null. */
function buildPill(t, {voidedAt, unapplied, currency, voucherNumber}) {
  if (voidedAt) {
    return {label: t('payments.voided'), tone: 'neutral'};
  }
  return isPositive(unapplied)
    ? {
        label: t('receipts.leaves', {
          context: voucherNumber && 'advance',
          amount: formatMoney(unapplied, currency),
        }),
        tone: 'warning',
      }
    : null;
}

function formatPurpose(t, {voucherNumber, openingKind, shares, reference}) {
  const numbers = _.uniq(_.map(shares, 'invoiceNumber'));
  if (voucherNumber) {
    return t('receipts.advanceNumber', {number: voucherNumber});
  }
  if (openingKind) {
    return t(`receipts.opening.${openingKind}`);
  }
  if (numbers.length === 0) {
    return reference;
  }
  return numbers.length === 1
    ? numbers[0]
    : t('receivables.invoiceCount', {count: numbers.length});
}

export const ReceiptRow = memo(({receipt, hidesClient}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const pill = buildPill(t, receipt);

  return (
    <ListRow
      title={
        hidesClient
          ? t(`payments.methods.${receipt.method}`)
          : receipt.clientName
      }
      subtitle={pill ? undefined : formatPurpose(t, receipt)}
      pill={pill}
      amount={receipt.amount}
      currency={receipt.currency}
      valueTone={receipt.voidedAt ? 'neutral' : 'success'}
      caption={formatDate(receipt.date)}
      onPress={() => navigation.push('Receipt', {id: receipt.id})}
    />
  );
});
