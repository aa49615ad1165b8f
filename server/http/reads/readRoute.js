import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {match} from 'path-to-regexp';
import {assertRole, PUBLIC} from '../access.js';
import {pickVisibleFields} from '../fields/visibility.js';
import {readInput} from '../input.js';

const getPathMatcher = _.memoize(match);

/**
 * Returns what `GET path` would answer the caller, after the same role check and
 * validation. A public route, or one that sends a file, counts as not found.
 */
export async function readRoute(context, path, query) {
  const route = context.routes.find(
    candidate =>
      candidate.method === 'get' && getPathMatcher(candidate.path)(path),
  );
  if (!route || route.roles === PUBLIC || route.send) {
    throw new Refusal('not_found');
  }
  assertRole(route, context.member);
  const input = await readInput(route, {
    params: getPathMatcher(route.path)(path).params,
    query: _.mapValues(_.omitBy(query, _.isNil), String),
  });
  return pickVisibleFields(
    route,
    context.member,
    await route.run(context, input),
  );
}
