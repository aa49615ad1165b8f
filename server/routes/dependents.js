import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import _ from 'lodash';
import {listDependents} from '../operations/dependents/index.js';
import {dependentGroupResponse} from './responses/common.js';
import {definePage} from './responses/values.js';

const ROLES_BY_RESOURCE = {
  clients: FINANCE_ROLES,
  documents: FINANCE_ROLES,
  items: FINANCE_ROLES,
  members: ADMIN_ROLES,
  projects: FINANCE_ROLES,
};

export const dependentRoutes = _.map(ROLES_BY_RESOURCE, (roles, resource) => ({
  method: 'get',
  path: `/${resource}/:id/dependents`,
  roles,
  run: (context, {id}) => listDependents(context, resource, id),
  response: definePage(dependentGroupResponse),
}));
