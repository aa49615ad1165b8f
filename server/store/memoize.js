import _ from 'lodash';

/** Like `_.memoize`, but a result lives only as long as its argument, such as a connection. */
export const memoizeWeakly = create =>
  Object.assign(_.memoize(create), {cache: new WeakMap()});
