import {notificationListing} from '@kaambahi/domain/listings/notifications';
import _ from 'lodash';
import {createQuery} from '../cache/queries';
import {sendRead, sendWrite} from '../cache/requests';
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

const markRead = id =>
  notifications.saveRecord(service => service.markRead(id));

const markRecordRead = recordId => async dispatch => {
  const {items} = await dispatch(
    sendRead(services => services.notifications.list({read: false})),
  );
  await Promise.all(
    _.filter(items, {recordId}).map(({id}) => dispatch(markRead(id))),
  );
};

export const notificationActions = {
  fetchSummary: notificationSummary.fetchData,
  markRead,
  markRecordRead,
  markAllRead: () =>
    sendWrite(['notifications'], services =>
      services.notifications.markAllRead(),
    ),
};
