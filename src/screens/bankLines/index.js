import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {DepositScreen} from './DepositScreen';
import {DepositsScreen} from './DepositsScreen';
import {StatementImportScreen} from './StatementImportScreen';

export const bankLineScreens = [
  {name: 'Deposits', component: DepositsScreen, roles: FINANCE_ROLES},
  {name: 'Deposit', component: DepositScreen, roles: FINANCE_ROLES},
  {
    name: 'StatementImport',
    component: StatementImportScreen,
    roles: FINANCE_ROLES,
  },
];
