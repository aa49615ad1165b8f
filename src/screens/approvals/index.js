import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {ApprovalsScreen} from './ApprovalsScreen';
import {ApprovalWeekScreen} from './ApprovalWeekScreen';

export const approvalScreens = [
  {
    name: 'Approvals',
    component: ApprovalsScreen,
    roles: FINANCE_ROLES,
    menu: {labelKey: 'approvals.title', icon: ClipboardCheck, group: 'work'},
  },
  {name: 'ApprovalWeek', component: ApprovalWeekScreen, roles: FINANCE_ROLES},
];
