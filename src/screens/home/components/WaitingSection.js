import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatPeriod, isIff} from '@kaambahi/domain/gst/periods';
import {formatRupees} from '@kaambahi/domain/money';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {formatReadyValue} from '@kaambahi/domain/timeBilling/readyToBill';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import Globe from 'lucide-react-native/icons/globe';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Landmark from 'lucide-react-native/icons/landmark';
import Milestone from 'lucide-react-native/icons/milestone';
import QrCode from 'lucide-react-native/icons/qr-code';
import Receipt from 'lucide-react-native/icons/receipt-indian-rupee';
import UserX from 'lucide-react-native/icons/user-x';
import Wallet from 'lucide-react-native/icons/wallet';
import {ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useWaitingWork} from '~hooks/home/useWaitingWork';
import {formatReadyQuantity} from '~screens/timeBilling/readyLabels';

// With more pages to load, the count is a lower bound.
const getCountOptions = ({records, hasMore}) => ({
  count: records.length,
  context: hasMore ? 'partial' : undefined,
});

const listClientNames = ({records}) =>
  _.uniq(_.map(records, 'clientName')).join(', ');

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

const buildExpensesRow = (t, list) => ({
  icon: Receipt,
  iconTone: 'warning',
  title: t('expenses.waiting', getCountOptions(list)),
  subtitle: _.uniq(_.map(list.records, 'memberName')).join(', '),
  ...(list.records.length === 1
    ? {screen: 'Expense', params: {id: list.records[0].id}}
    : {screen: 'Approvals', params: {filterKey: 'expenses'}}),
});

const describeReports = (t, list) => ({
  icon: Wallet,
  iconTone: 'success',
  title: t('home.waiting.reports', getCountOptions(list)),
  subtitle: listClientNames(list),
  screen: 'PaymentReports',
});

const describeDeposits = (t, {open, openAmount}) => ({
  icon: Landmark,
  iconTone: 'success',
  title: t('bankLines.waiting', {count: open}),
  subtitle: t('bankLines.waitingInBank', {amount: formatRupees(openAmount)}),
  screen: 'Deposits',
});

const describeOnAccount = (t, {counts, unapplied}) => ({
  icon: PiggyBank,
  iconTone: 'success',
  title: t('home.waiting.onAccount', {count: counts.applicable}),
  subtitle: t('receipts.onAccountAmount', {amount: formatRupees(unapplied)}),
  screen: 'Receipts',
  params: {filterKey: 'unapplied'},
});

const describeUnbilled = (t, {projects, ...quantities}) => ({
  icon: Clock,
  iconTone: 'info',
  title: t('home.waiting.unbilled', {
    quantity: formatReadyQuantity(t, quantities),
  }),
  subtitle: t('timeBilling.ready.value', {value: formatReadyValue(projects)}),
  screen: 'ToBill',
});

const buildStagesRow = (t, stages) => ({
  icon: Milestone,
  iconTone: 'info',
  title: t('toBill.stages', {count: stages.length}),
  subtitle: listClientNames({records: stages}),
  screen: 'ToBill',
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

const describeAbandonedWeeks = (t, weeks) => ({
  icon: UserX,
  iconTone: 'warning',
  title: t('home.waiting.abandoned', {
    duration: formatDuration(sumMinutes(weeks)),
  }),
  subtitle: t('home.waiting.leaver', {name: weeks[0].memberName}),
  screen: 'ApprovalWeek',
  params: {id: weeks[0].id},
});

const describeDrafts = (t, list) => ({
  icon: FilePen,
  iconTone: 'info',
  title: t('home.waiting.drafts', getCountOptions(list)),
  subtitle: listClientNames(list),
  ...(list.records.length === 1
    ? {screen: 'Invoice', params: {id: list.records[0].id}}
    : {screen: 'Invoices', params: {filterKey: 'draft'}}),
});

const buildIrnRow = (t, {count, oldestDate}) => ({
  icon: QrCode,
  iconTone: 'warning',
  title: t('eInvoices.waiting', {count}),
  subtitle: t('eInvoices.waitingSince', {date: formatDate(oldestDate)}),
  screen: 'EInvoices',
});

function buildReturnRow(t, period) {
  const params = {
    context: isIff(period) ? 'iff' : undefined,
    period: formatPeriod(period),
    date: formatDate(period.dueDate),
  };
  return {
    icon: FileCheck,
    iconTone: 'warning',
    title: t('home.waiting.return', params),
    subtitle: t('home.waiting.returnDue', params),
    screen: 'Gstr1',
  };
}

const buildExportsRow = (t, {records, filter}) => ({
  icon: Globe,
  iconTone: 'danger',
  title: t('home.waiting.exports', {count: records.length}),
  subtitle: t('home.waiting.exportLimit'),
  ...(records.length === 1
    ? {screen: 'Invoice', params: {id: records[0].id}}
    : {
        screen: 'Invoices',
        params: {title: t('home.waiting.exportsTitle'), filter},
      }),
});

const buildLutRow = (t, year) => ({
  icon: Globe,
  iconTone: 'warning',
  title: t('supplies.lut.none', {year}),
  subtitle: t('home.waiting.lut'),
  screen: 'ExportSettings',
});

const ROW_DESCRIBERS = {
  weekList: describeWeeks,
  expenseList: buildExpensesRow,
  abandonedWeeks: describeAbandonedWeeks,
  reportList: describeReports,
  depositCounts: describeDeposits,
  onAccount: describeOnAccount,
  unbilled: describeUnbilled,
  stages: buildStagesRow,
  unratedProjects: describeUnrated,
  draftList: describeDrafts,
  pendingIrns: buildIrnRow,
  pendingReturn: buildReturnRow,
  ageingExports: buildExportsRow,
  missingLutYear: buildLutRow,
};

/** One row for each kind of work that waits for a manager or an admin. */
export const WaitingSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const rows = _.map(_.pickBy(useWaitingWork()), (work, kind) => ({
    kind,
    ...ROW_DESCRIBERS[kind](t, work),
  }));

  return rows.length === 0 ? null : (
    <Section isList title={t('home.waiting.title')}>
      {rows.map(({kind, screen, params, ...rowProps}) => (
        <ListRow
          key={kind}
          showsChevron
          {...rowProps}
          onPress={() => navigation.navigate(screen, params)}
        />
      ))}
    </Section>
  );
};
