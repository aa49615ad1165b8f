import {getLocationName} from '@kaambahi/domain/clients';
import {isPositive} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const ClientRow = memo(({client}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // The server omits `balanceDue` for members.
  const showsBalance = client.balanceDue !== undefined;
  const hasBalance = showsBalance && isPositive(client.balanceDue);

  return (
    <ListRow
      avatarName={client.name}
      title={client.name}
      subtitle={getLocationName(client)}
      amount={hasBalance && client.balanceDue}
      currency={client.currency}
      caption={
        showsBalance && t(hasBalance ? 'clients.due' : 'clients.nothingDue')
      }
      onPress={() => navigation.navigate('Client', {id: client.id})}
    />
  );
});
