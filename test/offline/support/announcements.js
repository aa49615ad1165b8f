/** True when the socket of `member` receives `change`, the argument of `publishChange`. */
export const isInAudience = (member, {orgId, roles = [], memberIds = []}) =>
  memberIds.includes(member.id) ||
  (orgId === member.orgId && roles.includes(member.role));
