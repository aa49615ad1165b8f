import {expenseSchema} from '@kaambahi/domain/schemas/expenses';
import {isBillableByDefault} from '@kaambahi/domain/time/entries';
import {useNavigation} from '@react-navigation/native';
import {
  AmountField,
  AttachmentsField,
  Card,
  DateField,
  FormPage,
  Notice,
  SwitchField,
  TextField,
} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useExpenseActions} from '~hooks/expenses/useExpenses';
import {useRecordForm} from '~hooks/forms/useRecordForm';
import {useToday} from '~hooks/useToday';

export const ExpenseForm = ({title, project, expense}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const today = useToday();
  const {createExpense, updateExpense} = useExpenseActions();
  const form = useRecordForm({
    record: expense,
    schema: expenseSchema,
    defaultValues: {
      projectId: project.id,
      amount: '',
      description: '',
      date: today,
      billable: isBillableByDefault(project),
      attachments: [],
    },
    createRecord: createExpense,
    updateRecord: updateExpense,
    onSaved({id, status, canApprove}) {
      const isSent = status === 'submitted' && !canApprove;
      dialogs.showToast({
        message: t(isSent ? 'expenses.sent' : 'expenses.saved'),
      });
      // An admin's own expense opens, so that they can approve it.
      if (canApprove && !expense) {
        navigation.replace('Expense', {id});
      } else {
        navigation.goBack();
      }
    },
  });

  return (
    <FormPage
      form={form}
      title={title}
      subtitle={project.name}
      submitLabel={t('expenses.save')}>
      {expense?.status === 'approved' && (
        <Notice message={t('expenses.needsApproval')} />
      )}
      <Card>
        <AmountField name="amount" label={t('expenses.fields.amount')} />
        <TextField
          name="description"
          label={t('expenses.fields.description')}
          placeholder={t('expenses.hints.description')}
        />
        <DateField
          name="date"
          label={t('expenses.fields.date')}
          maximumDate={today}
        />
        <AttachmentsField
          name="attachments"
          label={t('expenses.fields.attachments')}
        />
      </Card>
      {project.clientId && (
        <Card>
          <SwitchField
            name="billable"
            label={t('expenses.fields.billable')}
            hint={t('expenses.hints.billable')}
          />
        </Card>
      )}
    </FormPage>
  );
};
