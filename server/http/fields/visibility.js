import _ from 'lodash';
import {buildFieldTree, pickFields} from './fieldTree.js';

// An OpenAPI extension, so that the document shows who receives a field.
const ROLES_KEY = 'x-roles';

/** Marks each field of a response's `shape` as sent only to `roles`. */
export const restrictToRoles = (roles, shape) =>
  _.mapValues(shape, field => field.optional().meta({[ROLES_KEY]: roles}));

const buildVisibleTree = (schema, role) =>
  buildFieldTree(
    schema,
    field => field.meta()?.[ROLES_KEY]?.includes(role) ?? true,
  );

/** A manager's responses are filtered only where admins have fields of their own. */
const getTreesByRole = _.memoize(schema => {
  const managerTree = buildVisibleTree(schema, 'manager');
  const hasAdminFields = !_.isEqual(managerTree, buildFieldTree(schema));
  return {
    member: buildVisibleTree(schema, 'member'),
    ...(hasAdminFields && {manager: managerTree}),
  };
});

/**
 * Adds the field names of a route's schemas, so that no response is parsed with zod. A request
 * may send back the `echoed` ones, and they are ignored unless its body takes them.
 */
export const attachFields = route => ({
  ...route,
  fields: {
    treesByRole: getTreesByRole(route.response),
    echoed: _.merge(
      {},
      buildFieldTree(route.response),
      buildFieldTree(route.bodySource),
    ),
  },
});

/** Returns the part of a route's `result` that `member` may receive. Anyone else counts as a member. */
export const pickVisibleFields = (route, member, result) =>
  pickFields(result, route.fields?.treesByRole[member?.role ?? 'member']);
