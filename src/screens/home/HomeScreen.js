import {formatDate} from '@kaambahi/domain/dateFormats';
import {hasFinanceRole, isAdmin} from '@kaambahi/domain/roles';
import Search from 'lucide-react-native/icons/search';
import {memo, useCallback, useState} from 'react';
import {Deferred, Page} from '~components';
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

const HomeSections = memo(({isFinanceRole, isAdminRole}) => (
  <>
    {isFinanceRole && <MoneyTiles />}
    {isFinanceRole && <WaitingSection />}
    {isAdminRole && <SetupSection />}
    <TodayHoursSection />
    <Deferred isEnabled={isFinanceRole}>
      <MyTasksSection />
      {isFinanceRole && <OverdueInvoicesSection />}
    </Deferred>
  </>
));

// Memoised, because the menu's state changes on the way to every other screen.
const HomePage = memo(({navigation, onMenu}) => {
  const {t} = useTranslation();
  const {member, organisation} = useSession();
  const today = useToday();
  const request = useHomeRefresh();
  const searchAction = {
    icon: Search,
    label: t('search.open'),
    onPress: () => navigation.navigate('Search'),
  };

  return (
    <Page
      showsWordmark
      request={request}
      title={t('home.greeting', {name: member.name})}
      subtitle={`${formatDate(today)} · ${organisation.name}`}
      actions={[searchAction]}
      onMenu={onMenu}>
      <HomeSections
        isFinanceRole={hasFinanceRole(member)}
        isAdminRole={isAdmin(member)}
      />
    </Page>
  );
});

export const HomeScreen = ({navigation}) => {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = useCallback(() => setIsMenuOpen(true), []);

  return (
    <>
      <HomePage navigation={navigation} onMenu={openMenu} />
      {isMenuOpen && <MainMenu onClose={() => setIsMenuOpen(false)} />}
    </>
  );
};
