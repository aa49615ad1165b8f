import {formatRupees} from '@kaambahi/domain/money';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import {ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useWaitingWork} from '~hooks/home/useWaitingWork';

// With more pages to load, the count is a lower bound.
const getCountOptions = ({records, hasMore}) => ({
  count: records.length,
  context: hasMore ? 'partial' : undefined,
});

const describeWeeks = (t, list) => ({
  icon: ClipboardCheck,
  iconTone: 'warning',
  title: t('home.waiting.weeks', getCountOptions(list)),
  subtitle: t('home.waiting.next', {
    count: list.records.length,
    name: list.records[0].memberName,
  }),
  screen: 'ApprovalWeek',
  params: {id: list.records[0].id},
});

const describeReports = (t, list) => ({
  icon: Wallet,
  iconTone: 'success',
  title: t('home.waiting.reports', getCountOptions(list)),
  subtitle: _.uniq(_.map(list.records, 'clientName')).join(', '),
  screen: 'PaymentReports',
});

const describeDeposits = (t, {open, openAmount}) => ({
  icon: Landmark,
  iconTone: 'success',
  title: t('bankLines.waiting', {count: open}),
  subtitle: t('bankLines.waitingInBank', {amount: formatRupees(openAmount)}),
  screen: 'Deposits',
});

const describeUnbilled = (t, {value, minutes, projects}) => ({
  icon: Clock,
  iconTone: 'info',
  title: t('home.waiting.unbilled', {duration: formatDuration(minutes)}),
  subtitle: t('timeBilling.ready.value', {value: formatRupees(value)}),
  ...(projects.length === 1
    ? {screen: 'BillTime', params: {projectId: projects[0].id}}
    : {screen: 'UnbilledTime'}),
});

const describeUnrated = (t, projects) => ({
  icon: IndianRupee,
  iconTone: 'warning',
  title: t('home.waiting.unrated', {
    duration: formatDuration(sumMinutes(projects)),
  }),
  subtitle: t('home.waiting.next', {
    count: projects.length,
    name: projects[0].name,
  }),
  screen: 'ProjectRates',
  params: {id: projects[0].id},
});

/** One row for each kind of work that waits for a manager or an admin. */
export const WaitingSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {weekList, reportList, depositCounts, unbilled, unratedProjects} =
    useWaitingWork();
  const rows = _.compact([
    weekList && describeWeeks(t, weekList),
    reportList && describeReports(t, reportList),
    depositCounts && describeDeposits(t, depositCounts),
    unbilled && describeUnbilled(t, unbilled),
    unratedProjects && describeUnrated(t, unratedProjects),
  ]);

  return rows.length === 0 ? null : (
    <Section isList title={t('home.waiting.title')}>
      {rows.map(({screen, params, ...rowProps}) => (
        <ListRow
          key={screen}
          showsChevron
          {...rowProps}
          onPress={() => navigation.navigate(screen, params)}
        />
      ))}
    </Section>
  );
};
