import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';

/** Opens a related record. `kind` stands in for `name` until that record has loaded. */
export const LinkRow = ({screen, id, kind, name, ...rowProps}) => {
  const navigation = useNavigation();

  return (
    <ListRow
      showsChevron
      title={name ?? kind}
      subtitle={name && kind}
      onPress={() => navigation.push(screen, {id})}
      {...rowProps}
    />
  );
};
