import {parseInput} from '@kaambahi/domain/schemas/parsing';
import {ROUTES} from '../../server/routes/index.js';

/**
 * Returns `member` with `callRoute('post /clients', input, date?)`, which runs
 * that route's validation and operation as the member, on `date` if given.
 */
export const createActor = (context, member) => ({
  ...member,
  async callRoute(routeName, input = {}, date = context.today) {
    const route = ROUTES.find(
      ({method, path}) => `${method} ${path}` === routeName,
    );
    const now = date === context.today ? context.now : `${date}T06:00:00.000Z`;
    const schema = route.body ?? route.query;
    const actorContext = {
      ...context,
      member,
      orgId: member.orgId,
      now,
      today: date,
    };
    const validInput = {...input, ...(schema && parseInput(schema, input))};
    const preparedInput = await route.prepareInput?.(actorContext, validInput);
    return route.run(actorContext, preparedInput ?? validInput);
  },
});
