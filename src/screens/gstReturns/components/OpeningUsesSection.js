import {preventNumberBreaks} from '@kaambahi/domain/documents/numbering';
import {useNavigation} from '@react-navigation/native';
import {Footnote, ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';

/** Uses of imported advances and credit notes, whose tax is in the other software's returns. */
export const OpeningUsesSection = ({uses}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Section isList title={t('gstReturns.openingUses.title')}>
        {uses.map(use => (
          <ListRow
            key={use.id}
            title={use.clientName}
            subtitle={preventNumberBreaks(
              t(`gstReturns.openingUses.${use.openingKind}.${use.kind}`, {
                number: use.invoiceNumber,
              }),
            )}
            amount={use.amount}
            caption={use.reference}
            onPress={() => navigation.navigate('Receipt', {id: use.receiptId})}
          />
        ))}
      </Section>
      <Footnote>{t('gstReturns.openingUses.definition')}</Footnote>
    </>
  );
};
