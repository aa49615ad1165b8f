import {ALL_ROLES} from '@kaambahi/domain/roles';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {TimeEntriesScreen} from './TimeEntriesScreen';
import {TimesheetScreen} from './TimesheetScreen';

export const timesheetScreens = [
  {
    name: 'Timesheet',
    component: TimesheetScreen,
    roles: ALL_ROLES,
    menu: {labelKey: 'timesheet.title', icon: CalendarClock, group: 'work'},
  },
  {name: 'TimeEntries', component: TimeEntriesScreen, roles: ALL_ROLES},
];
