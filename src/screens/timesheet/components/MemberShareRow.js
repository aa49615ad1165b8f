import {formatDuration} from '@kaambahi/domain/time/durations';
import {ListRow} from '~components';
import {useMemberName} from '~hooks/members/useMembers';

export const MemberShareRow = ({share}) => {
  const name = useMemberName()(share.memberId);

  return (
    <ListRow
      avatarName={name}
      title={name}
      value={formatDuration(share.minutes)}
    />
  );
};
