import {formatRupees, isPositive} from '@kaambahi/domain/money';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {PaymentMenuButton} from './PaymentMenuButton';

function getPillKey({voidedAt, voidKind, advanceUse}) {
  if (voidedAt) {
    return voidKind === 'unapply' ? 'payments.unapplied' : 'payments.voided';
  }
  return advanceUse && 'payments.fromAdvance';
}

/** A payment on its invoice or its receipt, with its menu. */
export const PaymentRow = ({payment, ...rowProps}) => {
  const {t} = useTranslation();
  const pillKey = getPillKey(payment);

  return (
    <ListRow
      amount={payment.amount}
      caption={
        isPositive(payment.tds) &&
        t('payments.tds.plus', {amount: formatRupees(payment.tds)})
      }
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
