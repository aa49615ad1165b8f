import {ALL_ROLES} from '@kaambahi/domain/roles';
import {SearchListScreen} from './SearchListScreen';
import {SearchScreen} from './SearchScreen';

export const searchScreens = [
  {name: 'Search', component: SearchScreen, roles: ALL_ROLES},
  {name: 'SearchList', component: SearchListScreen, roles: ALL_ROLES},
];
