import {formatDuration} from '@kaambahi/domain/time/durations';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {Button} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useApprovals} from '~hooks/time/useApprovals';

/** Approves the selected `weeks`, or all of them after a confirmation when none is selected. */
export const ApproveButton = ({weeks, selectedIds}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {approveWeeks} = useApprovals();
  const selectedWeeks = weeks.filter(({id}) => selectedIds.includes(id));

  async function confirmAndApproveAll() {
    const isConfirmed = await dialogs.confirm({
      title: t('approvals.approve.allTitle', {count: weeks.length}),
      message: t('approvals.approve.allMessage', {
        duration: formatDuration(sumMinutes(weeks)),
      }),
      confirmLabel: t('approvals.approve.action'),
    });
    if (isConfirmed) {
      await approveWeeks(weeks);
    }
  }

  return selectedWeeks.length > 0 ? (
    <Button
      variant="main"
      label={t('approvals.approve.selected', {count: selectedWeeks.length})}
      onPress={() => approveWeeks(selectedWeeks)}
    />
  ) : (
    <Button
      variant="main"
      label={t('approvals.approve.all')}
      onPress={confirmAndApproveAll}
    />
  );
};
