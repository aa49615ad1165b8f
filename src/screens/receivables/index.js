import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import {ReceivablesScreen} from './ReceivablesScreen';

export const receivableScreens = [
  {
    name: 'Receivables',
    component: ReceivablesScreen,
    roles: FINANCE_ROLES,
    menu: {labelKey: 'receivables.title', icon: HandCoins, group: 'billing'},
  },
];
