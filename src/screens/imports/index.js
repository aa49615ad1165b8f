import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import FileUp from 'lucide-react-native/icons/file-up';
import {ImportScreen} from './ImportScreen';

export const importScreens = [
  {
    name: 'Import',
    component: ImportScreen,
    roles: FINANCE_ROLES,
    menu: {labelKey: 'imports.title', icon: FileUp, group: 'catalogues'},
  },
];
