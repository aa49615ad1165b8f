import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {PaymentRow} from './PaymentRow';

export const InvoicePayments = ({payments}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return payments.length > 0 ? (
    <Section isList title={t('payments.title')}>
      {payments.map(payment => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          title={t(`payments.methods.${payment.method}`)}
          subtitle={_.compact([
            formatDate(payment.date),
            payment.voidReason ?? payment.reference,
          ]).join(' · ')}
          onPress={() => navigation.push('Receipt', {id: payment.receiptId})}
        />
      ))}
    </Section>
  ) : null;
};
