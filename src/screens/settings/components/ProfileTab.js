import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import {useState} from 'react';
import {Card, ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOpenPrivacyPolicy} from '~hooks/useOpenPrivacyPolicy';
import {useCurrentMember} from '~hooks/useSession';
import {MemberIdentity} from '~screens/members/components/MemberIdentity';
import {AppearanceSection} from './AppearanceSection';
import {NameSheet} from './NameSheet';
import {PasswordSheet} from './PasswordSheet';
import {SettingsLink} from './SettingsLink';

export const ProfileTab = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Card>
        <MemberIdentity member={member} />
      </Card>
      <Card isList>
        <ListRow
          showsChevron
          icon={Pencil}
          title={t('settings.name.title')}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          showsChevron
          icon={KeyRound}
          title={t('settings.password.title')}
          onPress={() => setOpenSheet('password')}
        />
        <SettingsLink
          screen="NotificationSettings"
          icon={BellRing}
          title={t('settings.notifications.title')}
          subtitle={t('settings.notifications.subtitle')}
        />
      </Card>
      <AppearanceSection />
      <Section isList title={t('settings.privacy')}>
        <ListRow
          showsChevron
          icon={ShieldCheck}
          title={t('links.privacyPolicy')}
          subtitle={t('links.opensInBrowser')}
          onPress={openPrivacyPolicy}
        />
        <ListRow
          showsChevron
          icon={UserX}
          iconTone="danger"
          title={t('deletionRequests.own.action')}
          subtitle={t('deletionRequests.subtitle')}
          onPress={() =>
            navigation.navigate('DataDeletion', {memberId: member.id})
          }
        />
      </Section>
      {openSheet === 'name' && (
        <NameSheet member={member} onClose={closeSheet} />
      )}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </>
  );
};
