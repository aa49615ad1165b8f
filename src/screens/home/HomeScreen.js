import {formatDate} from '@kaambahi/domain/dateFormats';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '~components';
import {useHomeRefresh} from '~hooks/home/useHomeRefresh';
import {useSession} from '~hooks/useSession';
import {useToday} from '~hooks/useToday';
import {MainMenu} from './components/MainMenu';
import {MoneyTiles} from './components/MoneyTiles';
import {MyTasksSection} from './components/MyTasksSection';
import {OverdueInvoicesSection} from './components/OverdueInvoicesSection';
import {TodayHoursSection} from './components/TodayHoursSection';
import {WaitingSection} from './components/WaitingSection';

export const HomeScreen = () => {
  const {t} = useTranslation();
  const {member, organisation} = useSession();
  const today = useToday();
  const request = useHomeRefresh();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isFinanceRole = hasFinanceRole(member);

  return (
    <Page
      showsWordmark
      request={request}
      title={t('home.greeting', {name: member.name})}
      subtitle={`${formatDate(today)} · ${organisation.name}`}
      onMenu={() => setIsMenuOpen(true)}>
      {isFinanceRole && <MoneyTiles />}
      {isFinanceRole && <WaitingSection />}
      <TodayHoursSection />
      <MyTasksSection />
      {isFinanceRole && <OverdueInvoicesSection />}
      {isMenuOpen && <MainMenu onClose={() => setIsMenuOpen(false)} />}
    </Page>
  );
};
