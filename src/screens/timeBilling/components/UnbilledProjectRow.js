import {formatDuration} from '@kaambahi/domain/time/durations';
import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';

export const UnbilledProjectRow = ({project}) => {
  const navigation = useNavigation();

  return (
    <ListRow
      title={project.name}
      subtitle={project.clientName}
      amount={project.value}
      caption={formatDuration(project.minutes)}
      onPress={() => navigation.navigate('BillTime', {projectId: project.id})}
    />
  );
};
