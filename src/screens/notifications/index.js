import {ALL_ROLES} from '@kaambahi/domain/roles';
import {NotificationsScreen} from './NotificationsScreen';

export const notificationScreens = [
  {name: 'Notifications', component: NotificationsScreen, roles: ALL_ROLES},
];
