import {hasFinanceRole} from '@kaambahi/domain/roles';
import Receipt from 'lucide-react-native/icons/receipt-indian-rupee';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useExpenseList} from '~hooks/expenses/useExpenses';
import {useProjectAccess} from '~hooks/projects/useProjectAccess';
import {useProject} from '~hooks/projects/useProjects';
import {useCurrentMember} from '~hooks/useSession';
import {ExpenseRow} from './components/ExpenseRow';

const renderRow = expense => <ExpenseRow expense={expense} />;

/** Params: `{projectId}`. */
export const ExpensesScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {projectId} = route.params;
  const {project} = useProject(projectId);
  const {canAddExpenses} = useProjectAccess(project);
  const list = useExpenseList({projectId});
  const context = hasFinanceRole(useCurrentMember()) ? undefined : 'own';
  const createAction = canAddExpenses
    ? {
        label: t('expenses.new'),
        onPress: () => navigation.navigate('ExpenseEditor', {projectId}),
      }
    : undefined;

  return (
    <ListPage
      title={t('expenses.title', {context})}
      subtitle={project?.name}
      createLabel={createAction?.label}
      onCreate={createAction?.onPress}
      list={list}
      renderRow={renderRow}
      empty={{
        icon: Receipt,
        message: t('expenses.empty', {context}),
        action: createAction,
      }}
    />
  );
};
