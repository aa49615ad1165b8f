import {ALL_ROLES} from '@kaambahi/domain/roles';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import {ReportsScreen} from './ReportsScreen';

export const reportScreens = [
  {
    name: 'Reports',
    component: ReportsScreen,
    roles: ALL_ROLES,
    menu: {labelKey: 'reports.title', icon: ChartColumn, group: 'company'},
  },
];
