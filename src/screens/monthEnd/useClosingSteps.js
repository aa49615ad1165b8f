import {formatMonth} from '@kaambahi/domain/dateFormats';
import {getMonth} from '@kaambahi/domain/gst/periods';
import _ from 'lodash';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useReasonPrompt} from '~hooks/forms/useReasonPrompt';
import {useAccountingActions} from '~hooks/monthEnd/useAccounting';

/** Each step takes the checklist on screen, and asks the user before it acts. */
export function useClosingSteps() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const promptForReason = useReasonPrompt();
  const {closeMonth, reopenMonth} = useAccountingActions();

  async function confirmClosing({month, checks}) {
    const params = {month: formatMonth(month)};
    const openItems = _.filter(checks, 'count').map(
      ({kind, count}) => `• ${t(`monthEnd.checks.${kind}.title`, {count})}`,
    );
    const isConfirmed = await dialogs.confirm({
      title: t('monthEnd.close.title', params),
      message: t('monthEnd.close.message', {
        context: openItems.length > 0 ? 'open' : undefined,
        items: openItems.join('\n'),
      }),
      confirmLabel: t('monthEnd.close.action'),
    });
    if (isConfirmed) {
      await closeMonth(month);
      dialogs.showToast({message: t('monthEnd.closed.title', params)});
    }
  }

  function confirmReopening({month, closedThrough}) {
    const params = {month: formatMonth(month)};
    const question = {
      title: t('monthEnd.reopen.title', params),
      message: t('monthEnd.reopen.message', {
        context: getMonth(closedThrough) > month ? 'later' : undefined,
        lastMonth: formatMonth(closedThrough),
      }),
      label: t('monthEnd.reopen.reason'),
      confirmLabel: t('monthEnd.reopen.action'),
      isRequired: true,
    };
    return promptForReason(question, async reason => {
      await reopenMonth(month, reason);
      dialogs.showToast({message: t('monthEnd.reopen.done', params)});
    });
  }

  return {confirmClosing, confirmReopening};
}
