import {formatMoney} from '@kaambahi/domain/money';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {IconButton} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCreditActions} from '~hooks/creditNotes/useCredits';
import {useReasonPrompt} from '~hooks/forms/useReasonPrompt';
import {useClosedMonths} from '~hooks/monthEnd/useClosedMonths';

export const UndoAdjustmentButton = ({adjustment}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const promptForReason = useReasonPrompt();
  const {addReversalNote} = useClosedMonths();
  const {voidAdjustment} = useCreditActions();
  const {id, kind, date} = adjustment;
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
        message: addReversalNote(
          t(`payments.adjustments.${kind}.undoMessage`, {amount}),
          date,
        ),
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
