import {parseInput} from '@kaambahi/domain/schemas/parsing';
import {ROUTES} from '../../server/routes/index.js';

/**
 * Returns `member` with `callRoute('post /clients', input, date?)`, which runs
 * that route's validation and operation as the member, on `date` if given.
 */
export const createActor = (context, member) => ({
  ...member,
  callRoute(routeName, input = {}, date = context.today) {
    const route = ROUTES.find(
      ({method, path}) => `${method} ${path}` === routeName,
    );
    const now = date === context.today ? context.now : `${date}T06:00:00.000Z`;
    const schema = route.body ?? route.query;
    return route.run(
      {...context, member, orgId: member.orgId, now, today: date},
      {...input, ...(schema && parseInput(schema, input))},
    );
  },
});
