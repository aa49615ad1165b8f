import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {Page} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useExpense, useExpenseActions} from '~hooks/expenses/useExpenses';
import {useMarkRecordRead} from '~hooks/notifications/useMarkRecordRead';
import {useDeleteShownRecord} from '~hooks/useDeleteShownRecord';
import {DecisionButtons} from './components/DecisionButtons';
import {ExpenseDetails} from './components/ExpenseDetails';

/** Params: `{id}`. */
export const ExpenseScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {id} = route.params;
  const {expense, request} = useExpense(id);
  const {deleteExpense} = useExpenseActions();
  const deleteShownExpense = useDeleteShownRecord(deleteExpense);
  useMarkRecordRead(id);

  const openEditor = () =>
    navigation.navigate('ExpenseEditor', {id, projectId: expense.projectId});

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: t('expenses.deletion.title'),
      message: t('expenses.deletion.message'),
      confirmLabel: t('expenses.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteShownExpense(expense))) {
      dialogs.showToast({message: t('expenses.deletion.done')});
    }
  }

  const actions = [
    {
      icon: Trash,
      label: t('expenses.deletion.action'),
      onPress: confirmDeletion,
    },
    {icon: Pencil, label: t('expenses.edit'), onPress: openEditor},
  ];

  return (
    <Page
      isCompact
      title={t('expenses.expense')}
      subtitle={expense?.projectName}
      request={request}
      actions={expense?.canEdit ? actions : []}
      footer={expense?.canReject && <DecisionButtons expense={expense} />}>
      <ExpenseDetails expense={expense} onEdit={openEditor} />
    </Page>
  );
};
