import {createQuery} from '../cache/queries';
import {sendWrite} from '../cache/requests';

const CHANGED_RESOURCES = ['deletionRequests', 'members'];

async function listPendingRequests(services, after) {
  const {items, next} = await services.deletionRequests.list({
    status: 'pending',
    after,
  });
  return next
    ? [...items, ...(await listPendingRequests(services, next))]
    : items;
}

export const pendingDeletionRequests = createQuery({
  name: 'pendingDeletionRequests',
  dependsOn: ['deletionRequests'],
  request: services => listPendingRequests(services),
});

export const deletionActions = {
  requestDeletion: fields =>
    sendWrite(CHANGED_RESOURCES, services =>
      services.deletionRequests.create(fields),
    ),
  withdrawDeletionRequest: id =>
    sendWrite(CHANGED_RESOURCES, services =>
      services.deletionRequests.remove(id),
    ),
};
