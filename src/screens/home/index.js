import {ALL_ROLES} from '@kaambahi/domain/roles';
import {HomeScreen} from './HomeScreen';

export const homeScreens = [
  {name: 'Home', component: HomeScreen, roles: ALL_ROLES},
];
