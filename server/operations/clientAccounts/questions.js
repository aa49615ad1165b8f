import {
  assertBelowQuestionLimit,
  getHoldEndDate,
  isUnanswered,
} from '@kaambahi/domain/questions';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {buildComment, getComment} from '../comments.js';
import {runInTransaction} from '../context.js';
import {notifyFinanceTeam} from '../financeNotifications.js';
import {recordHistory} from '../history.js';
import {lockInvoice} from '../ledger/locks.js';
import {emailClient} from '../mail/clientEmails.js';
import {resolveNotifications} from '../notifications.js';
import {buildRecord, requireRecord} from '../records.js';
import {requireAccountInvoice, resolveAccountToken} from './access.js';

function publishQuestionChange(context) {
  for (const resource of ['comments', 'documents']) {
    announceChange(context, resource, FINANCE_TEAM);
  }
}

/** Adds a question to the thread of the invoice's client. A form that is submitted twice adds one. */
export async function saveQuestion(context, {invoiceId, name, email, body}) {
  const {store, orgId, today} = context;
  const {clientId, clientName, number} = await lockInvoice(context, invoiceId);
  const earlierQuestions = await store.questions.listByInvoice(
    orgId,
    invoiceId,
  );
  if (_.some(earlierQuestions.filter(isUnanswered), {email, body})) {
    return;
  }
  assertBelowQuestionLimit(earlierQuestions);

  const comment = buildComment(context, {
    parentType: 'client',
    parentId: clientId,
    kind: 'question',
    body,
  });
  await store.comments.insert(comment);
  await store.questions.insert(
    buildRecord(context, {
      id: comment.id,
      invoiceId,
      name,
      email,
      holdEndDate: getHoldEndDate(earlierQuestions, today),
      answerDate: null,
    }),
  );
  await recordHistory(context, invoiceId, 'question_asked', {
    visitorName: name,
  });
  publishQuestionChange(context);
  await notifyFinanceTeam(context, {
    kind: 'question_asked',
    recordId: comment.id,
    params: {clientId, clientName, number},
  });
}

export async function askQuestion(
  publicContext,
  {token, invoiceId, ...fields},
) {
  const {link, context} = await resolveAccountToken(
    publicContext,
    token,
    'linkPosts',
  );
  const {id} = await requireAccountInvoice(context, link, invoiceId);
  await runInTransaction(context, transaction =>
    saveQuestion(transaction, {...fields, invoiceId: id}),
  );
}

/** Marks the question of the comment `id` as answered, unless it already is, and returns the comment. */
export async function resolveQuestion(context, {id}) {
  const {store, orgId, today} = context;
  await store.comments.lock(orgId, id);
  const {question} = await getComment(context, {id});
  if (isUnanswered(requireRecord(question))) {
    await store.questions.saveAnswerDate(orgId, id, today);
    await recordHistory(context, question.invoiceId, 'question_answered');
    await resolveNotifications(context, {
      recordId: id,
      kinds: ['question_asked'],
    });
    publishQuestionChange(context);
  }
  return getComment(context, {id});
}

/** Mails the answer, and returns the logged e-mail. */
export async function replyToQuestion(context, {questionId, ...email}) {
  const {parentId: clientId} = await resolveQuestion(context, {id: questionId});
  return emailClient(context, {...email, clientId});
}
