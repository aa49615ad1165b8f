import {isWeekLocked} from '@kaambahi/domain/time/weeks';
import {BottomSheet, RequestState} from '~components';
import {ConfirmDialog} from '~components/overlays/ConfirmDialog';
import {useTranslation} from '~context/TranslationContext';
import {useEntryWeek} from '~hooks/time/useWeeks';
import {EntrySheet} from './EntrySheet';

/** Edits a saved `entry`, or says why it is locked. */
export const SavedEntrySheet = ({entry, onClose}) => {
  const {t} = useTranslation();
  const {week, isLoading} = useEntryWeek(entry);

  const renderAlert = (titleKey, messageKey) => (
    <ConfirmDialog
      isAlert
      title={t(titleKey)}
      message={t(messageKey)}
      onResolve={onClose}
    />
  );

  if (entry.billed) {
    return renderAlert(
      'timeBilling.entryLocked.title',
      'timeBilling.entryLocked.message',
    );
  }
  if (week && isWeekLocked(week)) {
    return renderAlert(
      'timesheet.locked.title',
      `timesheet.locked.${week.status}`,
    );
  }
  return isLoading ? (
    <BottomSheet title={t('time.title')} onClose={onClose}>
      <RequestState request={{isLoading}} />
    </BottomSheet>
  ) : (
    <EntrySheet entry={entry} onClose={onClose} />
  );
};
