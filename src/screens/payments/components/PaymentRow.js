import {formatDate} from '@kaambahi/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '~components';

export const PaymentRow = memo(({payment}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      title={t(`payments.methods.${payment.method}`)}
      amount={payment.amount}
      valueTone={payment.voidedAt ? 'neutral' : 'success'}
      pill={payment.voidedAt && {label: t('payments.voided'), tone: 'neutral'}}
      subtitle={payment.invoiceNumber}
      caption={formatDate(payment.date)}
      onPress={() => navigation.push('Invoice', {id: payment.invoiceId})}
    />
  );
});
