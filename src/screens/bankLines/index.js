import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import Landmark from 'lucide-react-native/icons/landmark';
import {DepositScreen} from './DepositScreen';
import {DepositsScreen} from './DepositsScreen';
import {StatementImportScreen} from './StatementImportScreen';

export const bankLineScreens = [
  {
    name: 'Deposits',
    component: DepositsScreen,
    roles: FINANCE_ROLES,
    menu: {labelKey: 'bankLines.title', icon: Landmark, group: 'billing'},
  },
  {name: 'Deposit', component: DepositScreen, roles: FINANCE_ROLES},
  {
    name: 'StatementImport',
    component: StatementImportScreen,
    roles: FINANCE_ROLES,
  },
];
