import {notificationListing} from '@kaambahi/domain/listings/notifications';
import _ from 'lodash';
import {selectPage} from './table.js';

const matchKinds = (kinds, fields) => notification =>
  kinds.includes(notification.kind) && _.isMatch(notification, fields);

export function createNotificationStores(getTable) {
  const notifications = getTable('notifications');

  function isOutsideProjects({memberId, recordId}) {
    const task = getTable('tasks').find({id: recordId});
    const project = task && getTable('projects').find({id: task.projectId});
    return project !== null && !project.memberIds.includes(memberId);
  }

  return {
    notifications: {
      list: (memberId, {kinds, ...filter}) =>
        selectPage(
          notificationListing,
          notifications.list(matchKinds(kinds, {memberId})),
          filter,
        ),
      count: (memberId, kinds) => ({
        unread: notifications.list(matchKinds(kinds, {memberId, read: false}))
          .length,
      }),
      insert: notifications.insert,
      markRead(memberId, kinds, id) {
        const match = matchKinds(kinds, {memberId, id});
        notifications.update(match, {read: true});
        return notifications.find(match);
      },
      markAllRead: memberId => notifications.update({memberId}, {read: true}),
      markReadByRecord(orgId, {kinds, ...fields}) {
        const match = matchKinds(kinds, {
          ..._.pickBy(fields),
          orgId,
          read: false,
        });
        const rows = notifications.list(match);
        notifications.update(match, {read: true});
        return rows;
      },
      removeOutsideProjects: memberId =>
        notifications.remove(
          notification =>
            notification.memberId === memberId &&
            isOutsideProjects(notification),
        ),
      removeByMember: (orgId, memberId) =>
        notifications.remove({orgId, memberId}),
    },
  };
}
