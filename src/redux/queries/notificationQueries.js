import {createQuery} from '../cache/queries';

export const notificationSettings = createQuery({
  name: 'notificationSettings',
  dependsOn: ['notificationSettings', 'access'],
  request: services => services.profile.getNotificationSettings(),
});
