import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees, isPositive} from '@kaambahi/domain/money';
import _ from 'lodash';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

/** A payment as a ListRow. `subtitle` follows its date. */
export const PaymentSummary = ({payment, subtitle, ...rowProps}) => {
  const {t} = useTranslation();

  return (
    <ListRow
      title={t(`payments.methods.${payment.method}`)}
      subtitle={_.compact([formatDate(payment.date), subtitle]).join(' · ')}
      amount={payment.amount}
      caption={
        isPositive(payment.tds) &&
        t('payments.tds.plus', {amount: formatRupees(payment.tds)})
      }
      valueTone={payment.voidedAt ? 'neutral' : 'success'}
      pill={payment.voidedAt && {label: t('payments.voided'), tone: 'neutral'}}
      {...rowProps}
    />
  );
};
