import {commentListing} from '@kaambahi/domain/listings/comments';
import {createQueuedResource} from '../queue/queuedResource';
import {clients} from './clientsSlice';
import {selectMember} from './sessionSlice';
import {tasks} from './tasksSlice';

/** A queued comment keeps a copy, because its task or client may leave the cache before it is refused. */
export const selectParentName = (state, {parentId}) =>
  tasks.selectEntities(state)[parentId]?.title ??
  clients.selectEntities(state)[parentId]?.name;

export const comments = createQueuedResource({
  name: 'comments',
  listing: commentListing,
  cacheLimit: 500,
  dependsOn: ['tasks', 'clients'],
  getWorkingSetFilters: () => [{}],
  buildUnsentRecord: (fields, state) => ({
    kind: 'note',
    authorId: selectMember(state).id,
    email: null,
    question: null,
    createdAt: fields.writtenAt ?? new Date().toISOString(),
    editedAt: null,
    parentName: selectParentName(state, fields),
    ...fields,
  }),
});

const updateComment = (id, changes) => (dispatch, getState) => {
  const comment = comments.selectEntities(getState())[id];
  const parentName = comment && selectParentName(getState(), comment);
  return dispatch(comments.queueUpdate(id, changes, {parentName}));
};

export const commentActions = {
  createComment: fields =>
    comments.queueCreate({...fields, writtenAt: new Date().toISOString()}),
  updateComment,
  deleteComment: comments.queueRemove,
};
