import {commentListing} from '@kaambahi/domain/listings/comments';
import {canViewProject} from '@kaambahi/domain/projects/access';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {commentContentSchema} from '@kaambahi/domain/schemas/comments';
import {applyChanges} from '@kaambahi/domain/schemas/parsing';
import _ from 'lodash';
import {announceChange} from './changes.js';
import {getClientAudience} from './clients.js';
import {saveAttachments} from './media.js';
import {notifyMembers} from './notifications.js';
import {fetchPage} from './paging.js';
import {
  getProjectAudience,
  getViewerFilter,
  requireVisibleClient,
  requireVisibleTask,
} from './projects/access.js';
import {buildRecord, requireRecord} from './records.js';

const requireVisibleParent = (context, {parentType, parentId}) =>
  parentType === 'task'
    ? requireVisibleTask(context, parentId)
    : requireVisibleClient(context, parentId);

async function getThreadAudience(context, {parentType, parentId}) {
  const {store, orgId} = context;
  if (parentType === 'client') {
    return getClientAudience(context, parentId);
  }
  const {projectId} = requireRecord(await store.tasks.find(orgId, parentId));
  return getProjectAudience(await store.projects.find(orgId, projectId));
}

const announceNoteChange = async (context, note) =>
  announceChange(context, 'comments', await getThreadAudience(context, note));

/** Notifies the assignee, and the thread's authors who can still see the task. */
async function notifyTaskParticipants(context, task) {
  const {store, orgId} = context;
  const project = await store.projects.find(orgId, task.projectId);
  const authors = await store.comments.listAuthors(orgId, task.id);
  const viewers = authors.filter(author => canViewProject(author, project));
  await notifyMembers(context, {
    memberIds: [task.assigneeId, ..._.map(viewers, 'id')],
    kind: 'task_commented',
    recordId: task.id,
    params: {title: task.title},
  });
}

export const buildComment = (context, fields) =>
  buildRecord(context, {
    kind: 'note',
    mailId: null,
    email: null,
    question: null,
    attachments: [],
    createdAt: context.now,
    ...fields,
    authorId: context.member?.id ?? null,
    editedAt: null,
  });

export async function listComments(context, query) {
  const {store, orgId, member} = context;
  if (query.parentType && query.parentId) {
    await requireVisibleParent(context, query);
  }
  return fetchPage(commentListing, query, filter =>
    store.comments.list(orgId, {...filter, ...getViewerFilter(member)}),
  );
}

export async function getComment(context, {id}) {
  const {store, orgId, member} = context;
  const comment = requireRecord(await store.comments.find(orgId, id));
  if (comment.kind !== 'note' && !hasFinanceRole(member)) {
    throw new Refusal('not_found');
  }
  await requireVisibleParent(context, comment);
  return comment;
}

async function lockComment(context, id) {
  await context.store.comments.lock(context.orgId, id);
  return getComment(context, {id});
}

async function lockOwnNote(context, id) {
  const comment = await lockComment(context, id);
  if (comment.kind === 'email_logged') {
    throw new Refusal('email_immutable');
  }
  if (comment.authorId !== context.member.id) {
    throw new Refusal('comment_not_own');
  }
  return comment;
}

const saveNoteAttachments = (context, {id, attachments}) =>
  saveAttachments(context, {ownerType: 'comments', ownerId: id}, attachments);

export async function createComment(context, {writtenAt, ...fields}) {
  const {store, orgId, now} = context;
  const isOnTask = fields.parentType === 'task';
  if (isOnTask) {
    // Locked so that a concurrent deletion gives 404, not a foreign key violation.
    await store.tasks.lock(orgId, fields.parentId);
  }
  const parent = await requireVisibleParent(context, fields);
  const note = buildComment(context, {
    ...fields,
    createdAt: _.min([writtenAt, now]),
  });

  await store.comments.insert(note);
  const attachments = await saveNoteAttachments(context, note);
  if (isOnTask) {
    await notifyTaskParticipants(context, parent);
  }
  await announceNoteChange(context, note);
  return {...note, attachments};
}

export async function updateComment(context, {id, ...changes}) {
  const current = await lockOwnNote(context, id);
  const edited = applyChanges(commentContentSchema, current, changes);
  edited.attachments = await saveNoteAttachments(context, edited);
  if (_.isEqual(edited, current)) {
    return current;
  }
  const note = {...edited, editedAt: context.now};
  await context.store.comments.update(note);
  await announceNoteChange(context, note);
  return note;
}

export async function deleteComment(context, {id}) {
  const note = await lockOwnNote(context, id);
  await context.store.comments.remove(context.orgId, id);
  await announceNoteChange(context, note);
}
