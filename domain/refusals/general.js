export const GENERAL_REFUSALS = {
  unreadable_request: {status: 400, message: 'The request could not be read.'},
  forbidden: {status: 403, message: 'Your role does not allow this.'},
  not_found: {
    status: 404,
    message: 'This record was deleted, or you no longer have access to it.',
  },
  duplicate_record: {
    status: 409,
    message: 'This was already saved. Go back to see it.',
  },
  record_changed: {
    status: 409,
    message:
      'Someone else has changed this since you opened it. Check their changes and try again.',
  },
  idempotency_key_reused: {
    status: 409,
    message: 'This Idempotency-Key was already used for a different request.',
  },
  invalid_idempotency_key: {
    status: 400,
    message: 'Idempotency-Key can have at most {{maxLength}} characters.',
  },
  request_too_large: {
    status: 413,
    message: 'This is too large to send. The limit is {{megabytes}} MB.',
  },
  invalid_input: {status: 422, message: '{{summary}}'},
  invalid_cursor: {
    status: 422,
    field: 'after',
    message: 'Use the "next" value of the previous page.',
  },
  file_required: {status: 422, field: 'file', message: 'Choose a file.'},
  unsupported_media: {
    status: 422,
    field: 'file',
    message: 'Choose a PNG, JPEG or PDF file.',
  },
  unreadable_image: {
    status: 422,
    field: 'file',
    message: 'This file is damaged or has too many pixels. Choose another.',
  },
  unknown_attachment: {
    status: 422,
    field: 'attachments',
    message:
      'An attached file is no longer on the server. Remove it and attach it again.',
  },
  storage_limit_reached: {
    status: 409,
    message:
      'The company’s {{megabytes}} MB for files is full. Delete old attachments, or ask whoever runs your server to raise the limit.',
  },
  too_many_attempts: {
    status: 429,
    message: 'Too many attempts. Try again in {{minutes}} min.',
  },
  internal_error: {
    status: 500,
    message: 'Something went wrong on the server. Try again.',
  },
  service_unavailable: {
    status: 503,
    message: 'The server is unavailable. Try again in a moment.',
  },
};
