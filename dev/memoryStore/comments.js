import {commentListing} from '@kaambahi/domain/listings/comments';
import _ from 'lodash';
import {listAttachments} from './media.js';
import {selectPage} from './table.js';

export function createCommentStores(getTable) {
  const comments = getTable('comments');
  const tasks = getTable('tasks');

  function findEmail(mailId) {
    const mail = getTable('mails').find({id: mailId});
    if (!mail) {
      return null;
    }
    const document =
      mail.documentIds.length === 1
        ? getTable('documents').find({id: mail.documentIds[0]})
        : null;
    return {
      to: mail.recipient,
      cc: mail.cc,
      subject: mail.subject,
      status: mail.status,
      failureReason: mail.failureReason,
      document: document && _.pick(document, ['id', 'type', 'number']),
    };
  }

  function findQuestion(id) {
    const question = getTable('questions').find({id});
    return (
      question && {
        ..._.omit(question, ['id', 'orgId']),
        invoiceNumber: getTable('documents').find({id: question.invoiceId})
          .number,
      }
    );
  }

  const listComments = match =>
    comments.list(match).map(comment => ({
      ...comment,
      attachments: listAttachments(getTable, comment.id),
      email: findEmail(comment.mailId),
      question: findQuestion(comment.id),
    }));

  function listViewerNotes(viewerId) {
    const projects = getTable('projects').list({memberIds: [viewerId]});
    const parentIds = projects.flatMap(({id, clientId}) => [
      clientId,
      ..._.map(tasks.list({projectId: id}), 'id'),
    ]);
    return listComments(
      ({kind, parentId}) => kind === 'note' && parentIds.includes(parentId),
    );
  }

  return {
    comments: {
      find: (orgId, id) => listComments({orgId, id})[0] ?? null,
      lock: _.noop,
      list: (orgId, {viewerId, ...filter}) =>
        selectPage(
          commentListing,
          viewerId ? listViewerNotes(viewerId) : listComments({orgId}),
          filter,
        ),
      findClientIdByMail: ({orgId, id}) =>
        comments.find({orgId, mailId: id}).parentId,
      listAuthors: (orgId, parentId) =>
        getTable('members').list(({id}) =>
          comments.find({orgId, parentId, authorId: id}),
        ),
      insert: comments.insert,
      update: comment => comments.update({id: comment.id}, comment),
      remove: (orgId, id) => comments.remove({orgId, id}),
    },
  };
}
