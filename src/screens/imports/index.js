import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {ImportScreen} from './ImportScreen';

export const importScreens = [
  {name: 'Import', component: ImportScreen, roles: FINANCE_ROLES},
];
