import {useNavigation} from '@react-navigation/native';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import {Card, ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const OnAccountCard = ({summary}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Card isList>
      <ListRow
        showsChevron
        icon={PiggyBank}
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
