import {formatDate} from '@kaambahi/domain/dateFormats';
import {hasFinanceRole, isAdmin} from '@kaambahi/domain/roles';
import Search from 'lucide-react-native/icons/search';
import {memo, useCallback, useMemo, useState} from 'react';
import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useHomeRefresh} from '~hooks/home/useHomeRefresh';
import {useSession} from '~hooks/useSession';
import {useToday} from '~hooks/useToday';
import {MainMenu} from './components/MainMenu';
import {MoneyTiles} from './components/MoneyTiles';
import {MyTasksSection} from './components/MyTasksSection';
import {OverdueInvoicesSection} from './components/OverdueInvoicesSection';
import {SetupSection} from './components/SetupSection';
import {TodayHoursSection} from './components/TodayHoursSection';
import {WaitingSection} from './components/WaitingSection';

// Memoised, because the menu's state renders the screen on the way to every other one.
const HomeSections = memo(({isFinanceRole, isAdminRole}) => (
  <>
    {isFinanceRole && <MoneyTiles />}
    {isFinanceRole && <WaitingSection />}
    {isAdminRole && <SetupSection />}
    <TodayHoursSection />
    <MyTasksSection />
    {isFinanceRole && <OverdueInvoicesSection />}
  </>
));

export const HomeScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {member, organisation} = useSession();
  const today = useToday();
  const request = useHomeRefresh();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = useCallback(() => setIsMenuOpen(true), []);
  const actions = useMemo(
    () => [
      {
        icon: Search,
        label: t('search.open'),
        onPress: () => navigation.navigate('Search'),
      },
    ],
    [navigation, t],
  );

  return (
    <Page
      showsWordmark
      request={request}
      title={t('home.greeting', {name: member.name})}
      subtitle={`${formatDate(today)} · ${organisation.name}`}
      actions={actions}
      onMenu={openMenu}>
      <HomeSections
        isFinanceRole={hasFinanceRole(member)}
        isAdminRole={isAdmin(member)}
      />
      {isMenuOpen && <MainMenu onClose={() => setIsMenuOpen(false)} />}
    </Page>
  );
};
