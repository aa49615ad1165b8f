import {formatDuration} from '@kaambahi/domain/time/durations';
import {formatWeek} from '@kaambahi/domain/time/formats';
import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';

export const WeekRow = ({week, ...rowProps}) => {
  const navigation = useNavigation();

  return (
    <ListRow
      avatarName={week.memberName}
      title={week.memberName}
      subtitle={formatWeek(week.startDate)}
      value={formatDuration(week.minutes)}
      onPress={() => navigation.navigate('ApprovalWeek', {id: week.id})}
      {...rowProps}
    />
  );
};
