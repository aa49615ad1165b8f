import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import {Card} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {usePendingDeletionRequests} from '~hooks/members/useDeletionRequests';
import {useActiveMembers} from '~hooks/members/useMembers';
import {SettingsLink} from './SettingsLink';

export const TeamTab = () => {
  const {t} = useTranslation();
  const activeMembers = useActiveMembers();
  const {deletionRequests, request} = usePendingDeletionRequests();
  const pendingCount = deletionRequests.length;

  return (
    <Card isList>
      <SettingsLink
        screen="Members"
        icon={Users}
        title={t('settings.team.members')}
        subtitle={t('settings.team.activeCount', {count: activeMembers.length})}
      />
      <SettingsLink
        screen="DeletionRequests"
        icon={UserX}
        iconTone={pendingCount > 0 ? 'danger' : undefined}
        title={t('deletionRequests.list.title')}
        subtitle={
          request.hasData &&
          t('settings.team.pendingCount', {count: pendingCount})
        }
      />
    </Card>
  );
};
