export const ACCOUNT_REFUSALS = {
  unauthenticated: {status: 401, message: 'Sign in to continue.'},
  invalid_credentials: {
    status: 401,
    message: 'That e-mail and password do not match.',
  },
  account_deactivated: {
    status: 401,
    message: 'This account has been deactivated. Ask your admin.',
  },
  invalid_code: {
    status: 422,
    field: 'code',
    message:
      'That code is wrong or has expired. Check it, or ask for a new one.',
  },
  new_device_locked_out: {
    status: 429,
    message:
      'Too many attempts. Try again in {{minutes}} min. If they were not yours, ask whoever runs your Kaambahi server to allow this phone:\n{{deviceId}}',
  },
  sso_not_configured: {status: 401, message: 'Company sign-in is not set up.'},
  invalid_id_token: {
    status: 401,
    message: 'Company sign-in could not be confirmed. Start it again.',
  },
  sso_unknown_user: {
    status: 403,
    message: 'You have no access to Kaambahi yet. Ask an admin to invite you.',
  },
  sso_code_required: {
    status: 403,
    message:
      'Enter the code mailed to {{email}}. If none arrives, ask an admin to invite you.',
  },
  member_email_taken: {
    status: 409,
    field: 'email',
    message: 'Someone already uses this e-mail.',
  },
  last_admin: {
    status: 409,
    message:
      'Make someone else an admin first. There must always be one who has signed in.',
  },
};
