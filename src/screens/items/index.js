import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import Package from 'lucide-react-native/icons/package';
import {ItemEditorScreen} from './ItemEditorScreen';
import {ItemsScreen} from './ItemsScreen';

export const itemScreens = [
  {
    name: 'Items',
    component: ItemsScreen,
    roles: FINANCE_ROLES,
    menu: {labelKey: 'items.title', icon: Package, group: 'catalogues'},
  },
  {name: 'ItemEditor', component: ItemEditorScreen, roles: FINANCE_ROLES},
];
