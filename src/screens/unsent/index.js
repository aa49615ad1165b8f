import {ALL_ROLES} from '@kaambahi/domain/roles';
import {UnsentScreen} from './UnsentScreen';

export const unsentScreens = [
  {name: 'Unsent', component: UnsentScreen, roles: ALL_ROLES},
];
