// The expected outcome for each caller: ALLOWED, or the status of the refusal.
// Nothing in this directory may read a route's `roles` or the domain's role lists.
export const ALLOWED = 'allowed';

/** `newOwner` has signed in but has no organisation. `foreignAdmin` runs another one. */
export const PUBLIC = {
  nobody: ALLOWED,
  deactivated: ALLOWED,
  newOwner: ALLOWED,
  foreignAdmin: ALLOWED,
  otherMember: ALLOWED,
  projectMember: ALLOWED,
  otherManager: ALLOWED,
  projectManager: ALLOWED,
  admin: ALLOWED,
};
export const SIGNED_IN = {...PUBLIC, nobody: 401, deactivated: 401};

// For requests that name no record, so that `foreignAdmin` acts on their own organisation.
export const STAFF = {...SIGNED_IN, newOwner: 403};
export const FINANCE = {...STAFF, otherMember: 403, projectMember: 403};
export const ADMIN = {...FINANCE, otherManager: 403, projectManager: 403};

// For requests that name one of the company's records.
export const STAFF_RECORD = {...STAFF, foreignAdmin: 404};
export const FINANCE_RECORD = {...FINANCE, foreignAdmin: 404};
export const ADMIN_RECORD = {...ADMIN, foreignAdmin: 404};
export const PROJECT_RECORD = {...STAFF_RECORD, otherMember: 404};
export const PROJECT_TEAM = {...PROJECT_RECORD, otherManager: 403};
export const PROJECT_MANAGERS = {...FINANCE_RECORD, otherManager: 403};

// For requests that name a record of `projectMember`.
export const TIME_RECORD = {...PROJECT_RECORD, otherManager: 404};
export const PERSONAL_RECORD = {
  ...TIME_RECORD,
  projectManager: 404,
  admin: 404,
};
