import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {ImportScreen} from './ImportScreen';
import {PastImportScreen} from './PastImportScreen';
import {PastImportsScreen} from './PastImportsScreen';

export const importScreens = [
  {name: 'Import', component: ImportScreen, roles: FINANCE_ROLES},
  {name: 'PastImports', component: PastImportsScreen, roles: ADMIN_ROLES},
  {name: 'PastImport', component: PastImportScreen, roles: ADMIN_ROLES},
];
