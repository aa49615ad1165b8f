import {ADMIN_ROLES, ALL_ROLES} from '@kaambahi/domain/roles';
import {
  organisationChangesSchema,
  organisationSetupSchema,
} from '@kaambahi/domain/schemas/organisation';
import {SIGNED_IN} from '../http/access.js';
import {
  createOrganisation,
  getOrganisation,
  getOwnOrganisation,
  updateOrganisation,
} from '../operations/organisation.js';
import {listOrganisationHistory} from '../operations/paymentDetails.js';
import {historyEntryResponse} from './responses/common.js';
import {organisationResponse} from './responses/organisation.js';
import {definePage} from './responses/values.js';

export const organisationRoutes = [
  {
    method: 'post',
    path: '/organisation',
    roles: SIGNED_IN,
    body: organisationSetupSchema,
    run: createOrganisation,
    response: organisationResponse,
    getCreated: getOwnOrganisation,
    status: 201,
  },
  {
    method: 'get',
    path: '/organisation',
    roles: ALL_ROLES,
    run: getOrganisation,
    response: organisationResponse,
  },
  {
    method: 'patch',
    path: '/organisation',
    roles: ADMIN_ROLES,
    body: organisationChangesSchema,
    run: updateOrganisation,
    response: organisationResponse,
    getCurrent: getOrganisation,
  },
  {
    method: 'get',
    path: '/organisation/history',
    roles: ADMIN_ROLES,
    run: listOrganisationHistory,
    response: definePage(historyEntryResponse),
  },
];
