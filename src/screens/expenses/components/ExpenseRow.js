import {formatDate} from '@kaambahi/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {getExpensePill} from '../expensePill';

/** With `showsProject`, the project takes the place of the status. */
export const ExpenseRow = ({expense, showsProject}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const detail = showsProject ? expense.projectName : formatDate(expense.date);

  return (
    <ListRow
      title={expense.description}
      amount={expense.amount}
      pill={!showsProject && getExpensePill(t, expense)}
      subtitle={`${expense.memberName} · ${detail}`}
      onPress={() => navigation.navigate('Expense', {id: expense.id})}
    />
  );
};
