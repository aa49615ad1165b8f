import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';

export const SettingsLink = ({screen, ...rowProps}) => {
  const navigation = useNavigation();

  return (
    <ListRow
      showsChevron
      onPress={() => navigation.navigate(screen)}
      {...rowProps}
    />
  );
};
