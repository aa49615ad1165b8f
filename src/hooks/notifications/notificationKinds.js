import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import ListTodo from 'lucide-react-native/icons/list-todo';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Receipt from 'lucide-react-native/icons/receipt-indian-rupee';
import Repeat from 'lucide-react-native/icons/repeat';
import Wallet from 'lucide-react-native/icons/wallet';

const toRecordRoute =
  name =>
  ({recordId}) => ({name, params: {id: recordId}});

const getThreadRoute = ({recordId}) => ({
  name: 'Task',
  params: {id: recordId, showsComments: true},
});

const getClientThreadRoute = ({params}) => ({
  name: 'Client',
  params: {id: params.clientId, tab: 'messages'},
});

const getTimesheetRoute = ({params}) => ({
  name: 'Timesheet',
  params: {date: params.weekStart},
});

const getFailedRunRoute = ({recordId, params}) =>
  params.documentId
    ? {name: 'Invoice', params: {id: params.documentId}}
    : {name: 'RecurringRule', params: {id: recordId}};

export const NOTIFICATION_KINDS = {
  expense_approved: {
    icon: Receipt,
    tone: 'success',
    getRoute: toRecordRoute('Expense'),
  },
  expense_rejected: {
    icon: Receipt,
    tone: 'danger',
    getRoute: toRecordRoute('Expense'),
  },
  task_assigned: {
    icon: ListTodo,
    tone: 'info',
    getRoute: toRecordRoute('Task'),
  },
  task_commented: {
    icon: MessageSquare,
    tone: 'info',
    getRoute: getThreadRoute,
  },
  week_submitted: {
    icon: CalendarClock,
    tone: 'warning',
    getRoute: toRecordRoute('ApprovalWeek'),
  },
  week_approved: {
    icon: CalendarCheck,
    tone: 'success',
    getRoute: getTimesheetRoute,
  },
  week_rejected: {icon: CalendarX, tone: 'danger', getRoute: getTimesheetRoute},
  week_reopened: {
    icon: CalendarClock,
    tone: 'warning',
    getRoute: getTimesheetRoute,
  },
  week_reminder: {
    icon: CalendarClock,
    tone: 'warning',
    getRoute: getTimesheetRoute,
  },
  payment_reported: {
    icon: Wallet,
    tone: 'success',
    getRoute: toRecordRoute('Invoice'),
  },
  question_asked: {
    icon: MessageSquare,
    tone: 'warning',
    getRoute: getClientThreadRoute,
  },
  quote_accepted: {
    icon: FileCheck,
    tone: 'success',
    getRoute: toRecordRoute('Proposal'),
  },
  quote_declined: {
    icon: FileX,
    tone: 'danger',
    getRoute: toRecordRoute('Proposal'),
  },
  recurring_run_failed: {
    icon: Repeat,
    tone: 'warning',
    getRoute: getFailedRunRoute,
  },
  mail_delayed: {
    icon: MailWarning,
    tone: 'warning',
    getRoute: toRecordRoute('Mail'),
  },
  mail_failed: {icon: MailX, tone: 'danger', getRoute: toRecordRoute('Mail')},
};
