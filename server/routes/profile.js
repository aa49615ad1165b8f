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

export const profileRoutes = [
  {
    method: 'patch',
    path: '/profile',
    roles: ALL_ROLES,
    body: profileSchema,
    run: updateProfile,
    getCurrent: getProfile,
  },
  {
    method: 'get',
    path: '/profile/notifications',
    roles: ALL_ROLES,
    run: getNotificationSettings,
  },
  {
    method: 'patch',
    path: '/profile/notifications',
    roles: ALL_ROLES,
    body: notificationSettingsSchema,
    run: updateNotificationSettings,
  },
  {
    method: 'patch',
    path: '/auth/password',
    roles: ALL_ROLES,
    body: passwordChangeSchema,
    run: changePassword,
    isTransactional: false,
  },
  {method: 'get', path: '/auth/devices', roles: ALL_ROLES, run: listDevices},
  {
    method: 'delete',
    path: '/auth/devices',
    roles: ALL_ROLES,
    run: signOutOtherDevices,
  },
  {
    method: 'delete',
    path: '/auth/devices/:id',
    roles: ALL_ROLES,
    run: signOutDevice,
  },
];
