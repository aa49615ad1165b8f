import {formatDate} from '@kaambahi/domain/dateFormats';
import {getMonthPeriod} from '@kaambahi/domain/gst/periods';
import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Landmark from 'lucide-react-native/icons/landmark';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import QrCode from 'lucide-react-native/icons/qr-code';
import Receipt from 'lucide-react-native/icons/receipt-indian-rupee';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import {ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';

// Where each of the server's checks is cleared. `getParams` takes the check, with its `month`, `from` and `to`.
const CHECK_ROWS = {
  missingWeeks: {
    icon: CalendarX,
    screen: 'Approvals',
    getParams: ({date}) => ({filterKey: 'unsubmitted', date}),
  },
  unapprovedWeeks: {icon: ClipboardCheck, screen: 'Approvals'},
  unapprovedExpenses: {
    icon: Receipt,
    screen: 'Approvals',
    getParams: () => ({filterKey: 'expenses'}),
  },
  unbilledWork: {icon: Clock, screen: 'ToBill'},
  drafts: {
    icon: FilePen,
    screen: 'Invoices',
    getParams: ({to}, t) => ({
      title: t('monthEnd.checks.drafts.listTitle'),
      filter: {status: 'draft', to},
    }),
  },
  unsentInvoices: {
    icon: Send,
    screen: 'Invoices',
    getParams: ({from, to}, t) => ({
      title: t('monthEnd.checks.unsentInvoices.listTitle'),
      filter: {notSent: true, from, to},
    }),
  },
  deposits: {icon: Landmark, screen: 'Deposits'},
  paymentReports: {icon: Wallet, screen: 'PaymentReports'},
  unappliedMoney: {
    icon: PiggyBank,
    screen: 'Receipts',
    getParams: () => ({filterKey: 'unapplied'}),
  },
  missingIrns: {icon: QrCode, screen: 'EInvoices'},
  returnProblems: {
    icon: TriangleAlert,
    screen: 'Gstr1',
    getParams: ({month}) => ({month}),
  },
};

export const ChecksSection = ({checklist: {month, status, checks}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {from, to} = getMonthPeriod(month);
  // A newer server may run checks that this app cannot open.
  const openChecks = _.filter(
    checks,
    ({kind, count}) => count > 0 && kind in CHECK_ROWS,
  );

  function openCheck(check) {
    const {screen, getParams} = CHECK_ROWS[check.kind];
    navigation.navigate(screen, getParams?.({...check, month, from, to}, t));
  }

  return openChecks.length === 0 ? null : (
    <Section isList title={t('monthEnd.checks.title', {context: status})}>
      {openChecks.map(check => (
        <ListRow
          key={check.kind}
          showsChevron
          icon={CHECK_ROWS[check.kind].icon}
          iconTone="warning"
          title={t(`monthEnd.checks.${check.kind}.title`, {count: check.count})}
          subtitle={t(`monthEnd.checks.${check.kind}.hint`, {
            date: check.date && formatDate(check.date),
            amount: check.amount && formatRupees(check.amount),
          })}
          onPress={() => openCheck(check)}
        />
      ))}
    </Section>
  );
};
