import {formatRupees, isPositive} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import {AppText, ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const LinkedPayments = ({payments}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Section isList title={t('bankLines.payments')}>
        {payments.map(({id, invoiceId, invoiceNumber, amount, tds}) => (
          <ListRow
            key={id}
            showsChevron
            title={invoiceNumber}
            amount={amount}
            caption={
              isPositive(tds) &&
              t('payments.tds.plus', {amount: formatRupees(tds)})
            }
            onPress={() => navigation.navigate('Invoice', {id: invoiceId})}
          />
        ))}
      </Section>
      <AppText variant="caption" color="textSecondary">
        {t('bankLines.undoHint')}
      </AppText>
    </>
  );
};
