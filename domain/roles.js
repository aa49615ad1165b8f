export const ADMIN_ROLES = ['admin'];
export const FINANCE_ROLES = ['admin', 'manager'];
export const ALL_ROLES = ['admin', 'manager', 'member'];

export const isAdmin = member => member.role === 'admin';

export const hasFinanceRole = member => FINANCE_ROLES.includes(member.role);

/** ALL_ROLES is in descending order of privilege. */
export const isDemotion = (previousRole, role) =>
  ALL_ROLES.indexOf(role) > ALL_ROLES.indexOf(previousRole);
