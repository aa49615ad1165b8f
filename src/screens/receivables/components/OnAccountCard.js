import {useNavigation} from '@react-navigation/native';
import {Card, ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const OnAccountCard = ({summary}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Card isList>
      <ListRow
        showsChevron

        title={t('receipts.onAccount')}
        subtitle={t('receivables.receiptCount', {
          count: summary.counts.unapplied,
        })}
        amount={summary.unapplied}
        onPress={() =>
          navigation.navigate('Receipts', {filterKey: 'unapplied'})
        }
      />
    </Card>
  );
};
