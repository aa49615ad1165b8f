import {ALL_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';

export const EVERYONE = {roles: ALL_ROLES};
export const FINANCE_TEAM = {roles: FINANCE_ROLES};

/**
 * After commit, tells the audience's devices to refetch `resource`. The
 * audience is `{roles?, memberIds?}`. The event carries no record data.
 */
export function announceChange(
  {afterCommit, liveUpdates, orgId},
  resource,
  audience,
) {
  afterCommit(() => liveUpdates.publishChange({orgId, resource, ...audience}));
}
