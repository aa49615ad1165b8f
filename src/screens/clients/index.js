import {ALL_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import Users from 'lucide-react-native/icons/users';
import {StatementScreen} from '~screens/statements/StatementScreen';
import {ClientEditorScreen} from './ClientEditorScreen';
import {ClientScreen} from './ClientScreen';
import {ClientsScreen} from './ClientsScreen';

export const clientScreens = [
  {
    name: 'Clients',
    component: ClientsScreen,
    roles: ALL_ROLES,
    menu: {labelKey: 'clients.title', icon: Users, group: 'catalogues'},
  },
  {name: 'Client', component: ClientScreen, roles: ALL_ROLES},
  {name: 'ClientEditor', component: ClientEditorScreen, roles: FINANCE_ROLES},
  {name: 'Statement', component: StatementScreen, roles: FINANCE_ROLES},
];
