import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {Gstr1Screen} from './Gstr1Screen';

export const gstReturnScreens = [
  {name: 'Gstr1', component: Gstr1Screen, roles: FINANCE_ROLES},
];
