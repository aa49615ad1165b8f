import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import FileCheck from 'lucide-react-native/icons/file-check';
import {Gstr1Screen} from './Gstr1Screen';

export const gstReturnScreens = [
  {
    name: 'Gstr1',
    component: Gstr1Screen,
    roles: FINANCE_ROLES,
    menu: {labelKey: 'gstReturns.title', icon: FileCheck, group: 'company'},
  },
];
