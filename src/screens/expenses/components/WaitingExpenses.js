import CircleCheck from 'lucide-react-native/icons/circle-check';
import {EmptyState, RecordList} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {ExpenseRow} from './ExpenseRow';

const renderRow = expense => <ExpenseRow showsProject expense={expense} />;

export const WaitingExpenses = ({list}) => {
  const {t} = useTranslation();

  return (
    <RecordList
      list={list}
      renderRow={renderRow}
      emptyState={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          message={t('expenses.noneWaiting')}
        />
      }
    />
  );
};
