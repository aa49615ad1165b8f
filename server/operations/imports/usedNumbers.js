import {
  canContinueAfter,
  parseSeriesNumber,
} from '@kaambahi/domain/imports/series';
import {NUMBER_SERIES} from '@kaambahi/domain/organisation/form';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';

/**
 * Takes the next sequence of a series, unless other software used its number. Then a series whose
 * prefix is a setting is refused. Any other has no way out, so it passes over that number.
 */
export async function takeUnusedSequence(context, series) {
  const {store, orgId} = context;
  const {type, financialYear} = series;
  const sequence = await store.counters.takeSequence({
    orgId,
    type,
    financialYear,
  });
  const used = await store.importedNumbers.findInSeries(orgId, {
    ...series,
    sequence,
  });
  if (!used) {
    return sequence;
  }
  if (_.some(NUMBER_SERIES, {type})) {
    throw new Refusal('number_already_used', {number: used.number});
  }
  return takeUnusedSequence(context, series);
}

/** Lists each year's highest remembered number under `prefix` that a series could continue from. */
export async function listLastUsedNumbers({store, orgId}, {prefix}) {
  const numbers = await store.importedNumbers.listByPrefix(orgId, prefix);
  const numbersByYear = _.groupBy(
    numbers.filter(canContinueAfter),
    'financialYear',
  );
  return {
    items: _.map(numbersByYear, year =>
      _.pick(_.maxBy(year, 'sequence'), [
        'number',
        'financialYear',
        'sequence',
      ]),
    ),
  };
}

/**
 * Moves each unused series past the remembered numbers of its prefix, and refuses a change that
 * leads a series to one. `previous` and `organisation` each include their next sequences.
 */
export async function avoidUsedNumbers(context, previous, organisation) {
  const {store, orgId} = context;
  for (const {type, prefixName, mapName} of NUMBER_SERIES) {
    const settings = [prefixName, mapName, 'fyStartMonth'];
    if (_.isEqual(_.pick(previous, settings), _.pick(organisation, settings))) {
      continue;
    }
    const prefix = organisation[prefixName];
    const {items} = await listLastUsedNumbers(context, {prefix});
    const lastUsed = items.filter(({number}) =>
      parseSeriesNumber(number, organisation),
    );
    for (const {number, financialYear, sequence} of lastUsed) {
      const getNextSequence = source => source[mapName][financialYear] ?? 1;
      if (getNextSequence(organisation) > sequence) {
        continue;
      }
      const hasStarted = _.some(organisation.startedSeries, {
        type,
        financialYear,
      });
      const isChosen = hasStarted
        ? prefix !== previous[prefixName]
        : getNextSequence(organisation) !== getNextSequence(previous);
      if (isChosen) {
        throw new Refusal('series_reaches_imported_number', {number});
      }
      if (!hasStarted) {
        await store.counters.saveNextSequence({
          orgId,
          type,
          financialYear,
          nextSequence: sequence + 1,
        });
      }
    }
  }
}
