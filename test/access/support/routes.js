import _ from 'lodash';
import {z} from 'zod';
import {ROUTES} from '../../../server/routes/index.js';
import {ALLOWED} from '../policy/outcomes.js';
import {POLICY} from '../policy/index.js';

export const getRouteName = ({method, path}) =>
  `${method.toUpperCase()} ${path}`;

function attachPolicy(route) {
  const name = getRouteName(route);
  const [outcomes, createSample, options] = POLICY[name];
  const allowedCallers = Object.keys(
    _.pickBy(outcomes, outcome => outcome === ALLOWED),
  );
  return {...route, name, outcomes, createSample, allowedCallers, ...options};
}

/** The server's routes with their policy entries. `allowedCallers` starts with the least privileged. */
export const POLICY_ROUTES = ROUTES.filter(
  route => getRouteName(route) in POLICY,
).map(attachPolicy);

/** The writes that leave the callers able to go on. */
export const WRITE_ROUTES = POLICY_ROUTES.filter(
  ({method, isReadOnly, changesCaller}) =>
    method !== 'get' && !isReadOnly && !changesCaller,
);

/** Returns the least privileged of the company's own callers that may use `route`. */
export function getAllowedCaller(company, {allowedCallers}) {
  const callers = allowedCallers.map(name => company[name]);
  return (
    _.find(callers, {member: {orgId: company.admin.member.orgId}}) ?? callers[0]
  );
}

/** Lists every field of a zod `schema` as a lodash path, such as `lines.0.qty`. */
export function listFieldPaths(schema) {
  const listWithChildren = (child, name) => [
    name,
    ...listFieldPaths(child).map(path => `${name}.${path}`),
  ];
  if (schema instanceof z.ZodObject) {
    return _.flatMap(schema.shape, listWithChildren);
  }
  if (schema instanceof z.ZodArray) {
    return listWithChildren(schema.element, '0');
  }
  if (schema instanceof z.ZodPipe) {
    return _.union(listFieldPaths(schema.in), listFieldPaths(schema.out));
  }
  return schema?.unwrap ? listFieldPaths(schema.unwrap()) : [];
}
