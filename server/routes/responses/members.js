import {DELETION_STATUSES} from '@kaambahi/domain/members/erasure';
import {ADMIN_ROLES, ALL_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {z} from 'zod';
import {restrictToRoles} from '../../http/fields/visibility.js';
import {RECORD_SHAPE} from './common.js';
import {
  date,
  defineResponse,
  flag,
  id,
  integer,
  money,
  text,
  timestamp,
} from './values.js';

const MEMBER_SHAPE = {
  ...RECORD_SHAPE,
  version: integer,
  userId: id.nullable(),
  name: text,
  email: text.nullable(),
  role: z.enum(ALL_ROLES),
  active: flag,
};

export const memberResponse = defineResponse('Member', {
  ...MEMBER_SHAPE,
  ...restrictToRoles(FINANCE_ROLES, {billingRate: money.nullable()}),
  ...restrictToRoles(ADMIN_ROLES, {
    hourlyCost: money.nullable(),
    earlierCosts: z.array(
      z.object({before: date, hourlyCost: money.nullable()}),
    ),
    isInvited: flag,
  }),
});

export const sessionResponse = defineResponse('Session', {
  member: defineResponse('SessionMember', MEMBER_SHAPE).nullable(),
});

export const signInResponse = defineResponse('SignIn', {
  accessToken: text,
  refreshToken: text,
  ...sessionResponse.shape,
});

export const authConfigResponse = defineResponse('AuthConfig', {
  issuer: text.nullable(),
  clientId: text.nullable(),
});

export const deviceResponse = defineResponse('Device', {
  id,
  deviceName: text.nullable(),
  createdAt: timestamp,
  refreshedAt: timestamp,
  isCurrent: flag,
});

export const deletionRequestResponse = defineResponse('DeletionRequest', {
  ...RECORD_SHAPE,
  memberId: id,
  userId: id.nullable(),
  requesterId: id,
  wasActive: flag,
  status: z.enum(DELETION_STATUSES),
  requestedAt: timestamp,
  eraseAfter: timestamp,
});
