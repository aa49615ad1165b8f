import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {approvalActions} from '~redux/slices/timesheetWeeksSlice';
import {useActions} from '../data/useActions';
import {useReasonPrompt} from '../forms/useReasonPrompt';

/** `onDecided` runs after a decision is saved. */
export function useApprovals({onDecided} = {}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const actions = useActions(approvalActions);
  const promptForReason = useReasonPrompt();

  function reportDecision(message) {
    dialogs.showToast({message});
    onDecided?.();
  }

  async function approveWeeks(weeks) {
    let isComplete = true;
    for (const {id} of weeks) {
      const {status} = await actions.approveWeek(id);
      isComplete &&= status === 'approved';
    }
    reportDecision(
      isComplete
        ? t('approvals.approve.done', {count: weeks.length})
        : t('approvals.approve.partial'),
    );
  }

  const returnWeek = (week, decision, saveDecision) =>
    promptForReason(
      {
        title: t(`approvals.${decision}.title`),
        message: t('approvals.reasonMessage', {name: week.memberName}),
        label: t('approvals.reason'),
        confirmLabel: t(`approvals.${decision}.confirm`),
        isRequired: true,
      },
      async reason => {
        await saveDecision(week.id, reason);
        reportDecision(t(`approvals.${decision}.done`));
      },
    );

  return {
    approveWeeks,
    rejectWeek: week => returnWeek(week, 'reject', actions.rejectWeek),
    reopenWeek: week => returnWeek(week, 'reopen', actions.reopenWeek),
  };
}
