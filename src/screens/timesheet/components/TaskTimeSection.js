import {isProjectMember} from '@kaambahi/domain/projects/access';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {useTranslation} from '~context/TranslationContext';
import {useCachedProject} from '~hooks/projects/useProjects';
import {useTaskTimeSummary} from '~hooks/time/useProjectTime';
import {useAllTimeEntries} from '~hooks/time/useTimeEntries';
import {useCurrentMember} from '~hooks/useSession';
import {useEntrySheet} from '../useEntrySheet';
import {joinDetails} from './EntryRow';
import {MemberEntryRow} from './MemberEntryRow';
import {MemberShareRow} from './MemberShareRow';
import {TimeSection} from './TimeSection';

const VISIBLE_ENTRY_COUNT = 3;

const TaskTimeFrame = ({task, minutes, ...sectionProps}) => {
  const {t} = useTranslation();
  const seesEveryone = hasFinanceRole(useCurrentMember());

  return (
    <TimeSection
      {...sectionProps}
      title={joinDetails([
        t(seesEveryone ? 'time.title' : 'time.ownTitle'),
        minutes > 0 && formatDuration(minutes),
      ])}
      emptyMessage={t(seesEveryone ? 'time.empty' : 'time.ownEmpty')}
      scope={{projectId: task.projectId, taskId: task.id, subtitle: task.title}}
    />
  );
};

const TaskEntries = ({task}) => {
  const {records, request} = useAllTimeEntries({taskId: task.id});
  const {entrySheet, openEntry} = useEntrySheet();

  return (
    <>
      <TaskTimeFrame
        task={task}
        minutes={sumMinutes(records)}
        request={request}
        isEmpty={records.length === 0}
        hasMore={records.length > VISIBLE_ENTRY_COUNT}
        onAdd={openEntry}>
        {records.slice(0, VISIBLE_ENTRY_COUNT).map(entry => (
          <MemberEntryRow key={entry.id} entry={entry} onOpen={openEntry} />
        ))}
      </TaskTimeFrame>
      {entrySheet}
    </>
  );
};

const TaskTotals = ({task}) => {
  const {summary, request} = useTaskTimeSummary(task);

  return (
    <TaskTimeFrame
      task={task}
      minutes={summary?.minutes}
      request={request}
      isEmpty={summary?.minutes === 0}>
      {summary?.members.map(share => (
        <MemberShareRow key={share.memberId} share={share} />
      ))}
    </TaskTimeFrame>
  );
};

/** A manager who is not on the project may see each person's total, but not their entries. */
export const TaskTimeSection = ({task}) => {
  const member = useCurrentMember();
  const project = useCachedProject(task.projectId);
  const seesTotalsOnly =
    member.role === 'manager' && !(project && isProjectMember(member, project));

  return seesTotalsOnly ? (
    <TaskTotals task={task} />
  ) : (
    <TaskEntries task={task} />
  );
};
