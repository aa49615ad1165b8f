import {formatRupees, isPositive} from '@kaambahi/domain/money';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {formatGain} from './gainRow';
import {PaymentMenuButton} from './PaymentMenuButton';

function getPillKey({voidedAt, voidKind, advanceUse}) {
  if (voidedAt) {
    return voidKind === 'unapply' ? 'payments.unapplied' : 'payments.voided';
  }
  return advanceUse && 'payments.fromAdvance';
}

const formatTds = (t, {tds}) =>
  isPositive(tds) && t('payments.tds.plus', {amount: formatRupees(tds)});

/** A payment on its invoice or its receipt, with its menu. */
export const PaymentRow = ({payment, ...rowProps}) => {
  const {t} = useTranslation();
  const pillKey = getPillKey(payment);

  return (
    <ListRow
      amount={payment.amount}
      currency={payment.currency}
      caption={formatGain(t, payment) || formatTds(t, payment)}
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
