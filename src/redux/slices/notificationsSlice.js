import {notificationListing} from '@kaambahi/domain/listings/notifications';
import {createQuery} from '../cache/queries';
import {sendWrite} from '../cache/requests';
import {createResource} from '../cache/resource';

export const notifications = createResource({
  name: 'notifications',
  listing: notificationListing,
  cacheLimit: 50,
  getWorkingSetFilters: () => [{}],
});

export const notificationSummary = createQuery({
  name: 'notificationSummary',
  dependsOn: ['notifications'],
  async request(services) {
    const [{unread}, {items}] = await Promise.all([
      services.notifications.count(),
      services.notifications.list({limit: 1}),
    ]);
    return {unreadCount: unread, newest: items[0] ?? null};
  },
});

export const notificationActions = {
  fetchSummary: notificationSummary.fetchData,
  markRead: id => notifications.saveRecord(service => service.markRead(id)),
  markAllRead: () =>
    sendWrite(['notifications'], services =>
      services.notifications.markAllRead(),
    ),
};
