import {deletionRequestListing} from '@kaambahi/domain/listings/deletionRequests';
import {createErasureMethods} from './erasure.js';
import {selectPage} from './table.js';

export function createDeletionRequestStores(getTable) {
  const deletionRequests = getTable('deletionRequests');

  return {
    deletionRequests: {
      ...createErasureMethods(getTable),
      find: (orgId, id) => deletionRequests.find({orgId, id}),
      list: (orgId, filter) =>
        selectPage(
          deletionRequestListing,
          deletionRequests.list({orgId}),
          filter,
        ),
      insert: deletionRequests.insert,
      saveStatus: (orgId, id, status) =>
        deletionRequests.update({orgId, id}, {status}),
      remove: (orgId, id) => deletionRequests.remove({orgId, id}),
    },
  };
}
