import {createContext} from '../operations/context.js';
import {authoriseRequest, PUBLIC} from './access.js';
import {explainWriteFailure} from './conflicts.js';
import {pickVisibleFields} from './fields/visibility.js';
import {isAuthRoute, runOnce} from './idempotency.js';
import {readInput} from './input.js';
import {sendJson} from './responses.js';

/** By default, a signed-in write runs in one transaction and a public one opens its own. */
export const isTransactionalRoute = ({method, roles, isTransactional}) =>
  isTransactional ?? (method !== 'get' && roles !== PUBLIC);

export const acceptsIdempotencyKey = route =>
  isTransactionalRoute(route) && !isAuthRoute(route);

async function runWrite(context, {route, request, input}) {
  try {
    return await runOnce(context, {route, request, input});
  } catch (error) {
    throw await explainWriteFailure(context, {route, input, error});
  }
}

/**
 * Builds the Express handler of a route: `{method, path, roles, run, params?, query?, body?,
 * bodyFormat?, bodySource?, status?, response?, send?, contentTypes?, isTransactional?,
 * pathIdName?, getCreated?, getCurrent?, prepareInput?}`.
 *
 * A route has a `response` schema from routes/responses/, or a `send` and its `contentTypes`.
 * `bodySource` is the schema of another route's response that callers copy the body from.
 * `prepareInput` does slow work before the transaction, and returns `run`'s input.
 * `getCreated` reads the record that the route makes under its body's `id`, and `getCurrent`
 * the record that its body's `expectedVersion` refers to.
 */
export function createHandler(parts, route) {
  const {status = 200, send = sendJson} = route;
  const isTransactional = isTransactionalRoute(route);

  return async (request, response) => {
    const caller = await authoriseRequest(parts, route, request);
    const validInput = await readInput(route, request, response);
    const context = createContext(parts, caller);
    const input =
      (await route.prepareInput?.(context, validInput)) ?? validInput;
    const result = isTransactional
      ? await runWrite(context, {route, request, input})
      : await route.run(context, input);
    await send(
      response.status(status),
      pickVisibleFields(route, context.member, result),
    );
  };
}
