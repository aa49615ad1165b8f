import {FAILURE_REASONS} from '@kaambahi/domain/emails';
import {OPTIONAL_KINDS} from '@kaambahi/domain/notifications';
import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {z} from 'zod';
import {restrictToRoles} from '../../http/fields/visibility.js';
import {MAIL_KINDS} from '../../operations/mail/kinds/index.js';
import {attachmentResponse, RECORD_SHAPE} from './common.js';
import {pickDocumentFields} from './documents.js';
import {
  buildUniformShape,
  currency,
  date,
  defineResponse,
  flag,
  id,
  integer,
  money,
  text,
  timestamp,
} from './values.js';

const mailStatus = z.enum(['waiting', 'held', 'sent', 'failed', 'withdrawn']);

const DELIVERY_SHAPE = {
  cc: z.array(text),
  subject: text,
  status: mailStatus,
  failureReason: z.enum(FAILURE_REASONS).nullable(),
};

// Members receive only notes, whose `email` and `question` are null.
const EMAIL_SHAPE = restrictToRoles(FINANCE_ROLES, {
  to: text,
  ...DELIVERY_SHAPE,
  document: z.object(pickDocumentFields(['id', 'type', 'number'])).nullable(),
});

const QUESTION_SHAPE = restrictToRoles(FINANCE_ROLES, {
  invoiceId: id,
  invoiceNumber: text,
  name: text,
  email: text,
  holdEndDate: date.nullable(),
  answerDate: date.nullable(),
});

export const commentResponse = defineResponse('Comment', {
  ...RECORD_SHAPE,
  parentType: z.enum(['task', 'client']),
  parentId: id,
  authorId: id.nullable(),
  kind: z.enum(['note', 'email_logged', 'question']),
  body: text,
  attachments: z.array(attachmentResponse),
  createdAt: timestamp,
  editedAt: timestamp.nullable(),
  mailId: id.nullable(),
  email: z.object(EMAIL_SHAPE).nullable(),
  question: z.object(QUESTION_SHAPE).nullable(),
});

export const mailResponse = defineResponse('Mail', {
  id,
  kind: z.enum(Object.keys(MAIL_KINDS)),
  isToClient: flag,
  senderId: id.nullable(),
  recipient: text,
  ...DELIVERY_SHAPE,
  failureDetail: text.nullable(),
  createdAt: timestamp,
});

export const mailStatusResponse = defineResponse('MailStatus', {
  id,
  status: mailStatus,
});

export const notificationResponse = defineResponse('Notification', {
  ...RECORD_SHAPE,
  memberId: id,
  actorId: id.nullable(),
  kind: text,
  recordId: text,
  read: flag,
  createdAt: timestamp,
  params: z.object({
    title: text.optional(),
    weekStart: date.optional(),
    ...restrictToRoles(FINANCE_ROLES, {
      clientId: id,
      clientName: text,
      documentId: id.nullable(),
      number: text,
      date,
      amount: money,
      currency,
      otherCount: integer,
      recipient: text,
      failureReason: DELIVERY_SHAPE.failureReason,
    }),
  }),
});

export const unreadCountResponse = defineResponse('UnreadCount', {
  unread: integer,
});

export const notificationSettingsResponse = defineResponse(
  'NotificationSettings',
  {
    digestEnabled: flag,
    kinds: z.object(buildUniformShape(OPTIONAL_KINDS, flag.optional())),
  },
);
