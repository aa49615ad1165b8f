import {formatRupees, isPositive, isZero, ZERO} from '@kaambahi/domain/money';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {buildGainRow} from './gainRow';
import {PaymentMenuButton} from './PaymentMenuButton';

function getPillKey({voidedAt, voidKind, advanceUse}) {
  if (voidedAt) {
    return voidKind === 'unapply' ? 'payments.unapplied' : 'payments.voided';
  }
  return advanceUse && 'payments.fromAdvance';
}

function formatCaption(t, {tds, exchangeGainInr = ZERO}) {
  if (!isZero(exchangeGainInr)) {
    return t('remittances.labelledAmount', buildGainRow(t, exchangeGainInr));
  }
  return isPositive(tds) && t('payments.tds.plus', {amount: formatRupees(tds)});
}

/** A payment on its invoice or its receipt, with its menu. */
export const PaymentRow = ({payment, ...rowProps}) => {
  const {t} = useTranslation();
  const pillKey = getPillKey(payment);

  return (
    <ListRow
      amount={payment.amount}
      currency={payment.currency}
      caption={formatCaption(t, payment)}
      valueTone={payment.voidedAt ? 'neutral' : 'success'}
      pill={
        pillKey && {
          label: t(pillKey),
          tone: payment.voidedAt ? 'neutral' : 'info',
        }
      }
      trailing={!payment.voidedAt && <PaymentMenuButton payment={payment} />}
      {...rowProps}
    />
  );
};
