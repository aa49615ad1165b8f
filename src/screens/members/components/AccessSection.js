import {useNavigation} from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import {AppText, Button, Card, ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useMemberAccess} from '~hooks/members/useMemberAccess';
import {useCurrentMember} from '~hooks/useSession';

export const AccessSection = ({member, onDeactivated}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOtherMember = useCurrentMember().id !== member.id;
  const {deactivateMember, reactivateMember} = useMemberAccess(member);

  async function handleDeactivate() {
    if (await deactivateMember()) {
      onDeactivated();
    }
  }

  const action = member.active
    ? {label: t('members.deactivation.action'), onPress: handleDeactivate}
    : {label: t('members.reactivation.action'), onPress: reactivateMember};

  return (
    <>
      <Section title={t('members.access')}>
        <AppText color="textSecondary">
          {t(
            member.active
              ? `members.roleDescriptions.${member.role}`
              : 'members.reactivation.hint',
          )}
        </AppText>
        {isOtherMember && <Button variant="secondary" {...action} />}
      </Section>
      {isOtherMember && (
        <Card isList>
          <ListRow
            showsChevron
            icon={UserX}
            iconTone="danger"
            title={t('deletionRequests.other.action')}
            subtitle={t('deletionRequests.other.hint')}
            onPress={() =>
              navigation.navigate('DataDeletion', {memberId: member.id})
            }
          />
        </Card>
      )}
    </>
  );
};
