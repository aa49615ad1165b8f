import {commentListing} from '@kaambahi/domain/listings/comments';
import {MAX_PAGE_SIZE} from '@kaambahi/domain/limits';
import {createQueuedResource} from '../queue/queuedResource';
import {selectMember} from './sessionSlice';

export const comments = createQueuedResource({
  name: 'comments',
  listing: commentListing,
  cacheLimit: 500,
  getWorkingSetFilters: () => [{limit: MAX_PAGE_SIZE}],
  buildUnsentRecord: (fields, state) => ({
    kind: 'note',
    authorId: selectMember(state).id,
    email: null,
    createdAt: new Date().toISOString(),
    editedAt: null,
    ...fields,
  }),
});

export const commentActions = {
  createComment: comments.queueCreate,
  updateComment: comments.queueUpdate,
  deleteComment: comments.queueRemove,
};
