import {ALL_ROLES} from '@kaambahi/domain/roles';
import {
  countNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../operations/notifications.js';
import {booleanParameter, createListQuery} from './listQuery.js';
import {
  notificationResponse,
  unreadCountResponse,
} from './responses/messages.js';
import {definePage} from './responses/values.js';

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    roles: ALL_ROLES,
    query: createListQuery({read: booleanParameter}),
    run: listNotifications,
    response: definePage(notificationResponse),
  },
  {
    method: 'get',
    path: '/notifications/counts',
    roles: ALL_ROLES,
    run: countNotifications,
    response: unreadCountResponse,
  },
  {
    method: 'post',
    path: '/notifications/read',
    roles: ALL_ROLES,
    run: markAllNotificationsRead,
    response: unreadCountResponse,
  },
  {
    method: 'post',
    path: '/notifications/:id/read',
    roles: ALL_ROLES,
    run: markNotificationRead,
    response: notificationResponse,
  },
];
