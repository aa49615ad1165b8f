import {useNavigation} from '@react-navigation/native';
import {formatRupees} from '@kaambahi/domain/money';
import {Footnote, ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';

/** Advances that were refunded or voided after the period in which their tax was due. */
export const ReclaimableSection = ({events}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Section isList title={t('gstReturns.reclaimable.title')}>
        {events.map(
          (
            {kind, receiptId, voucherNumber, buyerName, taxable, tax},
            index,
          ) => (
            <ListRow
              key={index}
              title={buyerName}
              subtitle={t(`gstReturns.reclaimable.${kind}`, {
                number: voucherNumber,
              })}
              amount={taxable}
              caption={t('gstReturns.sections.tax', {tax: formatRupees(tax)})}
              onPress={() => navigation.navigate('Receipt', {id: receiptId})}
            />
          ),
        )}
      </Section>
      <Footnote>{t('gstReturns.reclaimable.definition')}</Footnote>
    </>
  );
};
