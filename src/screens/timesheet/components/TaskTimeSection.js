import {hasFinanceRole} from '@kaambahi/domain/roles';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {useTranslation} from '~context/TranslationContext';
import {useAllTimeEntries} from '~hooks/time/useTimeEntries';
import {useCurrentMember} from '~hooks/useSession';
import {useEntrySheet} from '../useEntrySheet';
import {joinDetails} from './EntryRow';
import {MemberEntryRow} from './MemberEntryRow';
import {TimeSection} from './TimeSection';

const VISIBLE_ENTRY_COUNT = 3;

export const TaskTimeSection = ({task}) => {
  const {t} = useTranslation();
  const member = useCurrentMember();
  const {records, request} = useAllTimeEntries({taskId: task.id});
  const {entrySheet, openEntry} = useEntrySheet();
  const minutes = sumMinutes(records);

  return (
    <>
      <TimeSection
        title={joinDetails([
          t(hasFinanceRole(member) ? 'time.title' : 'time.ownTitle'),
          minutes > 0 && formatDuration(minutes),
        ])}
        scope={{
          projectId: task.projectId,
          taskId: task.id,
          subtitle: task.title,
        }}
        request={request}
        isEmpty={records.length === 0}
        hasMore={records.length > VISIBLE_ENTRY_COUNT}
        onAdd={openEntry}>
        {records.slice(0, VISIBLE_ENTRY_COUNT).map(entry => (
          <MemberEntryRow key={entry.id} entry={entry} onOpen={openEntry} />
        ))}
      </TimeSection>
      {entrySheet}
    </>
  );
};
