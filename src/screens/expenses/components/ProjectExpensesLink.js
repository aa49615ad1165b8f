import {useNavigation} from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt-indian-rupee';
import {Card, ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const ProjectExpensesLink = ({projectId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Card isList>
      <ListRow
        showsChevron
        icon={Receipt}
        title={t('expenses.title')}
        subtitle={t('expenses.linkHint')}
        onPress={() => navigation.navigate('Expenses', {projectId})}
      />
    </Card>
  );
};
