import {ALL_ROLES} from '@kaambahi/domain/roles';
import {
  notificationSettingsSchema,
  passwordChangeSchema,
  profileSchema,
} from '@kaambahi/domain/schemas/profile';
import {getProfile, updateProfile} from '../operations/members.js';
import {
  listDevices,
  signOutDevice,
  signOutOtherDevices,
} from '../operations/profile/devices.js';
import {
  getNotificationSettings,
  updateNotificationSettings,
} from '../operations/profile/notificationSettings.js';
import {changePassword} from '../operations/profile/password.js';
import {deviceResponse, memberResponse} from './responses/members.js';
import {notificationSettingsResponse} from './responses/messages.js';
import {definePage, noContent} from './responses/values.js';

export const profileRoutes = [
  {
    method: 'patch',
    path: '/profile',
    roles: ALL_ROLES,
    body: profileSchema,
    run: updateProfile,
    response: memberResponse,
    getCurrent: getProfile,
  },
  {
    method: 'get',
    path: '/profile/notifications',
    roles: ALL_ROLES,
    run: getNotificationSettings,
    response: notificationSettingsResponse,
  },
  {
    method: 'patch',
    path: '/profile/notifications',
    roles: ALL_ROLES,
    body: notificationSettingsSchema,
    run: updateNotificationSettings,
    response: notificationSettingsResponse,
  },
  {
    method: 'patch',
    path: '/auth/password',
    roles: ALL_ROLES,
    body: passwordChangeSchema,
    run: changePassword,
    response: noContent,
    isTransactional: false,
  },
  {
    method: 'get',
    path: '/auth/devices',
    roles: ALL_ROLES,
    run: listDevices,
    response: definePage(deviceResponse),
  },
  {
    method: 'delete',
    path: '/auth/devices',
    roles: ALL_ROLES,
    run: signOutOtherDevices,
    response: noContent,
  },
  {
    method: 'delete',
    path: '/auth/devices/:id',
    roles: ALL_ROLES,
    run: signOutDevice,
    response: noContent,
  },
];
