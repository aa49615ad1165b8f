import {formatPeriod} from '@kaambahi/domain/gst/periods';
import {formatRupees} from '@kaambahi/domain/money';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {
  useGstReturnActions,
  useShareGstr1,
} from '~hooks/gstReturns/useGstReturns';
import {useReasonPrompt} from '~hooks/forms/useReasonPrompt';

const FORMAT_ICONS = {json: FileUp, zip: FileSpreadsheet};

/** Each step takes the summary on screen, and asks the user before it acts. */
export function useReturnSteps() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const promptForReason = useReasonPrompt();
  const shareGstr1 = useShareGstr1();
  const {markPeriodFiled, unlockPeriod} = useGstReturnActions();

  async function exportReturn({period, problems}) {
    const periodName = formatPeriod(period);
    const format = await dialogs.chooseAction({
      title: t('gstReturns.export.title', {period: periodName}),
      message: problems.length > 0 ? t('gstReturns.export.hasProblems') : null,
      actions: Object.entries(FORMAT_ICONS).map(([value, icon]) => ({
        value,
        icon,
        label: t(`gstReturns.export.${value}.label`),
        description: t(`gstReturns.export.${value}.description`),
      })),
    });
    if (format) {
      await shareGstr1(period, format);
    }
  }

  async function fileReturn({period, totals, revision}) {
    const periodName = formatPeriod(period);
    const isConfirmed = await dialogs.confirm({
      title: t('gstReturns.file.title', {period: periodName}),
      message: t('gstReturns.file.message', {tax: formatRupees(totals.tax)}),
      confirmLabel: t('gstReturns.file.action'),
    });
    if (isConfirmed) {
      await markPeriodFiled(period, revision);
      dialogs.showToast({
        message: t('gstReturns.file.done', {period: periodName}),
      });
    }
  }

  function unlockReturn({period}) {
    const periodName = formatPeriod(period);
    const question = {
      title: t('gstReturns.unlock.title', {period: periodName}),
      message: t('gstReturns.unlock.message'),
      label: t('gstReturns.unlock.reason'),
      confirmLabel: t('gstReturns.unlock.action'),
    };
    return promptForReason(question, async reason => {
      await unlockPeriod(period, reason);
      dialogs.showToast({
        message: t('gstReturns.unlock.done', {period: periodName}),
      });
    });
  }

  return {exportReturn, fileReturn, unlockReturn};
}
