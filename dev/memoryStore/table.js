import {compareRecords, filterAndSort} from '@kaambahi/domain/listings/listing';
import {subtractMoney, sumMoneyBy} from '@kaambahi/domain/money';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {addVersion} from './versions.js';

/**
 * A table in `snapshot`. Writes replace the row array instead of mutating it,
 * so other snapshots are unaffected. A `match` is any lodash predicate.
 */
export function createTable(snapshot, name) {
  const getRows = () => snapshot[name] ?? [];

  return {
    list: match => _.filter(getRows(), match),

    find: match => _.find(getRows(), match) ?? null,

    insert(row) {
      if (row.id && _.some(getRows(), {id: row.id})) {
        throw new Refusal('duplicate_record');
      }
      snapshot[name] = [...getRows(), addVersion(name, row)];
      return row;
    },

    update(match, changes) {
      const isMatch = _.iteratee(match);
      snapshot[name] = getRows().map(row =>
        isMatch(row) ? addVersion(name, {...row, ...changes}, row) : row,
      );
    },

    replace(match, row) {
      const previous = _.find(getRows(), match);
      snapshot[name] = [
        ..._.reject(getRows(), match),
        addVersion(name, row, previous),
      ];
    },

    /** Inserts `rows`, each in place of any row with its id. */
    replaceAll(rows) {
      const previousById = _.keyBy(getRows(), 'id');
      snapshot[name] = [
        ..._.differenceBy(getRows(), rows, 'id'),
        ...rows.map(row => addVersion(name, row, previousById[row.id])),
      ];
    },

    remove(match) {
      const [removedRows, keptRows] = _.partition(getRows(), match);
      snapshot[name] = keptRows;
      return removedRows.length;
    },
  };
}

export const selectPage = (listing, rows, {after, limit, ...filter}) =>
  filterAndSort(listing, rows, filter)
    .filter(row => !after || compareRecords(listing, row, after) > 0)
    .slice(0, limit);

export const sumSigned = (rows, field) =>
  subtractMoney(
    sumMoneyBy(_.filter(rows, {sign: 1}), field),
    sumMoneyBy(_.filter(rows, {sign: -1}), field),
  );
