import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {formatReadyQuantity} from '../readyLabels';

export const UnbilledProjectRow = ({project}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      title={project.name}
      subtitle={project.clientName}
      amount={project.value}
      currency={project.currency}
      caption={formatReadyQuantity(t, project)}
      onPress={() => navigation.navigate('BillTime', {projectId: project.id})}
    />
  );
};
