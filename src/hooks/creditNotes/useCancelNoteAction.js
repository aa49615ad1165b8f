import {isOriginalInvoiceCredit} from '@kaambahi/domain/creditNotes/credit';
import {formatMonth} from '@kaambahi/domain/dateFormats';
import Ban from 'lucide-react-native/icons/ban';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCreditActions} from '~hooks/creditNotes/useCredits';
import {useIrnCancellation} from '~hooks/eInvoices/useIrnCancellation';
import {useReasonPrompt} from '~hooks/forms/useReasonPrompt';
import {useFiledCheck} from '~hooks/gstReturns/useGstReturns';
import {useClosedMonths} from '~hooks/monthEnd/useClosedMonths';

/** Returns the menu action that cancels `note`, or null unless it is issued. */
export function useCancelNoteAction(note, adjustments) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const promptForReason = useReasonPrompt();
  const checkIrnCancellation = useIrnCancellation();
  const checkIsFiled = useFiledCheck();
  const {isClosed, alertUncancellable} = useClosedMonths();
  const {cancelCreditNote} = useCreditActions();

  if (note?.status !== 'issued') {
    return null;
  }
  const {id, number, originalInvoice} = note;

  async function submitCancellation(fields) {
    await cancelCreditNote(id, fields);
    dialogs.showToast({message: t('documents.cancel.done', {number})});
  }

  async function confirmCancellation() {
    const irnCheck = await checkIrnCancellation(
      note,
      t('creditNotes.cancel.message', {number: originalInvoice.number}),
    );
    if (!irnCheck) {
      return;
    }
    await promptForReason(
      {
        title: t('documents.cancel.title', {number}),
        message: irnCheck.message,
        label: t('creditNotes.reason'),
        placeholder: t('common.form.optional'),
        confirmLabel: t('creditNotes.cancel.confirm'),
        cancelLabel: t('creditNotes.cancel.keep'),
      },
      reason => submitCancellation({...irnCheck.fields, reason}),
    );
  }

  const showRefusal = () =>
    dialogs.alert({
      title: t('creditNotes.cancel.blocked'),
      message: t('refusals.credit_note_in_use', {number}),
    });

  async function requestCancellation() {
    if (isClosed(note.date)) {
      return alertUncancellable(note);
    }
    if (await checkIsFiled(note.date)) {
      return dialogs.alert({
        title: t('gstReturns.locked.title', {month: formatMonth(note.date)}),
        message: t('gstReturns.locked.creditNote'),
      });
    }
    return adjustments.every(isOriginalInvoiceCredit)
      ? confirmCancellation()
      : showRefusal();
  }

  return {
    label: t('creditNotes.cancel.action'),
    icon: Ban,
    isDestructive: true,
    onPress: requestCancellation,
  };
}
