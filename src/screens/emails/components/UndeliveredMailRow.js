import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {buildMailPill} from '../mailPill';

export const UndeliveredMailRow = ({mail}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      showsChevron
      title={mail.subject}
      pill={buildMailPill(t, mail)}
      subtitle={mail.recipient}
      onPress={() => navigation.navigate('Mail', {id: mail.id})}
    />
  );
};
