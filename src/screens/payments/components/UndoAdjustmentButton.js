import {formatMoney} from '@kaambahi/domain/money';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {IconButton} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCreditActions} from '~hooks/creditNotes/useCredits';
import {useReasonPrompt} from '~hooks/forms/useReasonPrompt';

export const UndoAdjustmentButton = ({adjustment}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const promptForReason = useReasonPrompt();
  const {voidAdjustment} = useCreditActions();
  const {id, kind} = adjustment;
  const amount = formatMoney(adjustment.amount, adjustment.currency);

  async function submitUndo(reason) {
    await voidAdjustment(id, reason);
    dialogs.showToast({
      message: t(`documents.history.actions.${kind}_voided`, {amount}),
    });
  }

  const confirmUndo = () =>
    promptForReason(
      {
        title: t(`payments.adjustments.${kind}.undoTitle`),
        message: t(`payments.adjustments.${kind}.undoMessage`, {amount}),
        label: t('creditNotes.reason'),
        confirmLabel: t('creditNotes.undo'),
        isRequired: true,
      },
      submitUndo,
    );

  return (
    <IconButton
      icon={Undo2}
      color="textSecondary"
      label={t(`payments.adjustments.${kind}.undoLabel`, {amount})}
      onPress={confirmUndo}
    />
  );
};
