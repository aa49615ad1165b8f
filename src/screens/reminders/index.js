import {ADMIN_ROLES} from '@kaambahi/domain/roles';
import {ReminderSettingsScreen} from './ReminderSettingsScreen';

export const reminderScreens = [
  {
    name: 'ReminderSettings',
    component: ReminderSettingsScreen,
    roles: ADMIN_ROLES,
  },
];
