import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {MonthEndScreen} from './MonthEndScreen';
import {TallyLedgersScreen} from './TallyLedgersScreen';

export const monthEndScreens = [
  {
    name: 'MonthEnd',
    component: MonthEndScreen,
    roles: FINANCE_ROLES,
    menu: {labelKey: 'monthEnd.title', icon: CalendarCheck, group: 'company'},
  },
  {name: 'TallyLedgers', component: TallyLedgersScreen, roles: FINANCE_ROLES},
];
