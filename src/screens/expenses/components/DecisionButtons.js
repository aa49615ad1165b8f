import {useNavigation} from '@react-navigation/native';
import {Button, ButtonRow} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useExpenseActions} from '~hooks/expenses/useExpenses';
import {useReasonPrompt} from '~hooks/forms/useReasonPrompt';

export const DecisionButtons = ({expense}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const promptForReason = useReasonPrompt();
  const {approveExpense, rejectExpense} = useExpenseActions();

  async function finishDecision(saving, messageKey) {
    await saving;
    dialogs.showToast({message: t(messageKey)});
    navigation.goBack();
  }

  const promptForRejection = () =>
    promptForReason(
      {
        title: t('expenses.reject.title'),
        message: t('expenses.reject.message', {name: expense.memberName}),
        label: t('approvals.reason'),
        confirmLabel: t('expenses.reject.action'),
        isRequired: true,
      },
      reason =>
        finishDecision(rejectExpense(expense, reason), 'expenses.reject.done'),
    );

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('expenses.reject.action')}
        onPress={promptForRejection}
      />
      {expense.canApprove && (
        <Button
          variant="main"
          label={t('expenses.approve.action')}
          onPress={() =>
            finishDecision(approveExpense(expense), 'expenses.approve.done')
          }
        />
      )}
    </ButtonRow>
  );
};
