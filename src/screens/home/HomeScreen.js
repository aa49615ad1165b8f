import {formatDate} from '@kaambahi/domain/dateFormats';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '~components';
import {useHomeRefresh} from '~hooks/home/useHomeRefresh';
import {useSession} from '~hooks/useSession';
import {useToday} from '~hooks/useToday';
import {ApprovalsSection} from '~screens/approvals/components/ApprovalsSection';
import {WaitingDepositsSection} from '~screens/bankLines/components/WaitingDepositsSection';
import {WaitingReportsSection} from '~screens/paymentLinks/components/WaitingReportsSection';
import {UnbilledTimeSection} from '~screens/timeBilling/components/UnbilledTimeSection';
import {MainMenu} from './components/MainMenu';
import {MoneyTiles} from './components/MoneyTiles';
import {MyTasksSection} from './components/MyTasksSection';
import {OverdueInvoicesSection} from './components/OverdueInvoicesSection';
import {TodayHoursSection} from './components/TodayHoursSection';

export const HomeScreen = () => {
  const {t} = useTranslation();
  const {member, organisation} = useSession();
  const today = useToday();
  const request = useHomeRefresh();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Page
      showsWordmark
      request={request}
      title={t('home.greeting', {name: member.name})}
      subtitle={`${formatDate(today)} · ${organisation.name}`}
      onMenu={() => setIsMenuOpen(true)}>
      {hasFinanceRole(member) && (
        <>
          <MoneyTiles />
          <WaitingDepositsSection />
          <WaitingReportsSection />
          <ApprovalsSection />
          <UnbilledTimeSection />
          <OverdueInvoicesSection />
        </>
      )}
      <TodayHoursSection />
      <MyTasksSection />
      {isMenuOpen && <MainMenu onClose={() => setIsMenuOpen(false)} />}
    </Page>
  );
};
