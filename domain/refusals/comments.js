export const COMMENT_REFUSALS = {
  comment_not_own: {
    status: 403,
    message: 'Only its author can change or delete this.',
  },
  too_many_questions: {
    status: 409,
    message:
      '{{maxCount}} questions about this invoice are already waiting for an answer.',
  },
  email_immutable: {
    status: 409,
    message: 'A logged e-mail cannot be changed or deleted.',
  },
  email_files_too_large: {
    status: 422,
    field: 'attachments',
    message:
      'One e-mail takes {{megabytes}} MB of files. Remove some, and send them separately.',
  },
  email_not_failed: {
    status: 409,
    message: 'Only an e-mail that failed can be sent again.',
  },
  email_in_progress: {
    status: 409,
    message: 'This e-mail is being sent right now. Look again in a minute.',
  },
  email_not_needed: {
    status: 409,
    message: 'This e-mail is no longer needed.',
  },
  email_recipient_fixed: {
    status: 422,
    field: 'to',
    message: 'This e-mail can only go to the member’s own address.',
  },
  email_requires_number: {
    status: 409,
    message:
      'A draft cannot be e-mailed. Issue the invoice, or mark the proposal as sent, first.',
  },
};
