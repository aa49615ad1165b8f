import _ from 'lodash';
import {findUtr, toKey} from './narration.js';

/** A stored deposit is indexed by `storedKeys`. A new one tries `lookupKeys`, strictest first. */
function buildKeys(deposit) {
  const prefix = `${deposit.date}|${deposit.amount}`;
  const anyReference = `${prefix}|${toKey(deposit.narration)}`;
  const reference = toKey(deposit.reference).replace(/^0+/, '');
  const sameReference = `${anyReference}|${reference}`;
  const noReference = `${anyReference}|`;
  const utr = findUtr(deposit);
  const sameUtr = utr ? `${prefix}#${utr}` : sameReference;
  return {
    storedKeys: _.uniq([sameReference, sameUtr, anyReference]),
    // One bank's layouts differ in where the narration is cut, and in having a reference column.
    lookupKeys: [
      sameReference,
      sameUtr,
      reference ? noReference : anyReference,
    ],
  };
}

function indexByKey(storedDeposits) {
  const entries = storedDeposits.flatMap(stored =>
    buildKeys(stored).storedKeys.map(key => ({key, stored})),
  );
  return _.mapValues(_.groupBy(entries, 'key'), group =>
    _.map(group, 'stored'),
  );
}

/**
 * Returns the Set of `deposits` that are already stored. Each stored deposit
 * accounts for one of them, so equal deposits on one day keep their count.
 * `firstLines` maps a wrapped deposit to its first line alone, which is all that release 1.0.0 stored.
 */
export function findDuplicates(
  deposits,
  storedDeposits,
  firstLines = new Map(),
) {
  const storedByKey = indexByKey(storedDeposits);
  const unpaired = new Set(storedDeposits);
  const duplicates = new Set();

  function pairWithStored(key) {
    const candidates = storedByKey[key] ?? [];
    while (candidates.length > 0) {
      if (unpaired.delete(candidates.pop())) {
        return true;
      }
    }
    return false;
  }

  const keyLists = deposits.map(deposit =>
    _.compact([deposit, firstLines.get(deposit)]).flatMap(
      reading => buildKeys(reading).lookupKeys,
    ),
  );
  for (const keys of _.unzip(keyLists)) {
    deposits.forEach((deposit, index) => {
      if (!duplicates.has(deposit) && pairWithStored(keys[index])) {
        duplicates.add(deposit);
      }
    });
  }
  return duplicates;
}
