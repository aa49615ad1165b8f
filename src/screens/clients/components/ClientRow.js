import {STATE_NAMES} from '@kaambahi/domain/gst/states';
import {isPositive} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '~components';

export const ClientRow = memo(({client}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasBalance = isPositive(client.balanceDue);

  return (
    <ListRow
      avatarName={client.name}
      title={client.name}
      subtitle={STATE_NAMES[client.stateCode]}
      amount={hasBalance && client.balanceDue}
      caption={t(hasBalance ? 'clients.due' : 'clients.nothingDue')}
      onPress={() => navigation.navigate('Client', {id: client.id})}
    />
  );
});
