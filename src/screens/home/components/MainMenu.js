import {hasFinanceRole} from '@kaambahi/domain/roles';
import {useNavigation} from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import {SideMenu} from '~components';
import {useScreenList} from '~context/ScreenListContext';
import {useTranslation} from '~context/TranslationContext';
import {useSession} from '~hooks/useSession';
import {useSignOut} from '~hooks/auth/useSignOut';

const MENU_GROUPS = ['work', 'billing', 'catalogues', 'company'];

export const MainMenu = ({onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {member, organisation} = useSession();
  const screens = useScreenList();
  const signOut = useSignOut();

  const groups = MENU_GROUPS.map(group =>
    screens
      .filter(({menu}) => menu?.group === group)
      .map(({name, menu}) => ({
        label: t(menu.labelKey),
        icon: menu.icon,
        onPress: () => navigation.navigate(name),
      })),
  );

  return (
    <SideMenu
      profile={{
        name: member.name,
        subtitle: `${t(`menu.roles.${member.role}`)} · ${organisation.name}`,
      }}
      // A member has too few entries to need groups.
      groups={hasFinanceRole(member) ? groups : [groups.flat()]}
      footerEntry={{
        label: t('auth.signOut.action'),
        icon: LogOut,
        onPress: signOut,
      }}
      onClose={onClose}
    />
  );
};
