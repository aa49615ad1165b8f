import {STATUS_CODES} from 'node:http';
import {Refusal} from '@kaambahi/domain/refusals/index';

function toRefusal(error) {
  if (error instanceof Refusal) {
    return error;
  }
  // Express throws URIError for a path with invalid percent-encoding.
  return new Refusal(
    error instanceof URIError ? 'unreadable_request' : 'internal_error',
    {},
    {cause: error},
  );
}

/** Returns the Refusal that answers `error`, and logs a 5xx. */
export function toLoggedRefusal(error, logger, routeName) {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) {
    // The route pattern and the stack only: URLs and pg's details can hold secrets.
    logger.error({stack: refusal.cause.stack}, `${routeName} failed`);
  }
  return refusal;
}

/** Builds the middleware that answers every error as RFC 9457 problem JSON. */
export const createErrorHandler =
  // eslint-disable-next-line no-unused-vars -- Express detects an error handler by its four parameters.
  logger => (error, request, response, next) => {
    const routeName = `${request.method} ${request.route?.path}`;
    const refusal = toLoggedRefusal(error, logger, routeName);
    if (response.headersSent) {
      // So that a partial body cannot pass for a complete one.
      response.destroy();
      return;
    }
    // Not for a wrong password or code: iOS repeats a challenged request, which would count as two attempts.
    if (refusal.code === 'unauthenticated') {
      response.set('WWW-Authenticate', 'Bearer realm="Kaambahi"');
    }
    if (refusal.status === 429) {
      response.set('Retry-After', String(refusal.params.minutes * 60));
    }
    response
      .status(refusal.status)
      .type('application/problem+json')
      .json({
        type: 'about:blank',
        title: STATUS_CODES[refusal.status],
        ...refusal.toProblem(),
      });
  };
