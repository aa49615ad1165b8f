import _ from 'lodash';

/** Counts settled requests by problem code, and successes as `ok`. */
export const countOutcomes = async requests =>
  _.countBy(await Promise.allSettled(requests), ({status, reason}) =>
    status === 'fulfilled' ? 'ok' : reason.code,
  );
