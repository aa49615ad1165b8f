import {formatDate} from '@kaambahi/domain/dateFormats';
import {useMemberName} from '~hooks/members/useMembers';
import {useCurrentMember} from '~hooks/useSession';
import {EntryRow, joinDetails} from './EntryRow';

/** An entry in a list of several people's time. Only the member's own can be opened. */
export const MemberEntryRow = ({entry, showsTask, onOpen}) => {
  const member = useCurrentMember();
  const getMemberName = useMemberName();
  const isOwn = entry.memberId === member.id;

  return (
    <EntryRow
      entry={entry}
      title={isOwn ? member.name : getMemberName(entry.memberId)}
      subtitle={joinDetails([
        formatDate(entry.date),
        showsTask && entry.taskTitle,
        entry.note,
      ])}
      onPress={isOwn ? () => onOpen(entry) : undefined}
    />
  );
};
