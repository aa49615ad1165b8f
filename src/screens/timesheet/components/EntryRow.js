import {formatDuration} from '@kaambahi/domain/time/durations';
import {getActivityName, isTimerRunning} from '@kaambahi/domain/time/entries';
import _ from 'lodash';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const joinDetails = details => _.compact(details).join(' · ');

export const EntryRow = ({entry, ...rowProps}) => {
  const {t} = useTranslation();
  const isRunning = isTimerRunning(entry);

  return (
    <ListRow
      title={getActivityName(entry)}
      subtitle={joinDetails([entry.taskTitle && entry.projectName, entry.note])}
      value={
        isRunning ? t('time.timer.running') : formatDuration(entry.minutes)
      }
      valueTone={isRunning ? 'warning' : undefined}
      caption={joinDetails([
        !entry.billable && t('time.nonBillable'),
        entry.billed && t('timeBilling.billed'),
      ])}
      isUnsent={entry.isUnsent}
      {...rowProps}
    />
  );
};
