import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {ROLE_TONES} from './MemberIdentity';

export const MemberRow = memo(({member}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      avatarName={member.name}
      title={member.name}
      pill={{
        label: t(`menu.roles.${member.role}`),
        tone: ROLE_TONES[member.role],
      }}
      subtitle={member.isInvited && t('members.statuses.invited')}
      caption={
        member.hourlyCost &&
        t('members.perHour', {amount: formatRupees(member.hourlyCost)})
      }
      onPress={() => navigation.navigate('Member', {id: member.id})}
    />
  );
});
