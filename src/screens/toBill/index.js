import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {ReviewDraftsScreen} from './ReviewDraftsScreen';
import {ToBillScreen} from './ToBillScreen';

export const toBillScreens = [
  {name: 'ToBill', component: ToBillScreen, roles: FINANCE_ROLES},
  {name: 'ReviewDrafts', component: ReviewDraftsScreen, roles: FINANCE_ROLES},
];
