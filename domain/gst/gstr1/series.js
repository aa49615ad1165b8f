import _ from 'lodash';
import {DOCUMENT_NATURES} from './labels.js';

function parseNumber({type, status, number}) {
  const [, stem, sequence] = number.match(/^(.*\/)(\d+)$/);
  return {type, status, number, stem, sequence: Number(sequence)};
}

const isSuccessor = (previous, entry) =>
  previous?.type === entry.type &&
  previous.stem === entry.stem &&
  previous.sequence + 1 === entry.sequence;

/**
 * Lists the runs of consecutive numbers, cancelled ones included. A number that is
 * dated in another period ends a run, so that no two returns declare it.
 */
export function buildSeries(documents) {
  const entries = _.sortBy(documents.map(parseNumber), [
    ({type}) => DOCUMENT_NATURES[type].number,
    'stem',
    'sequence',
  ]);
  const runs = [];
  entries.forEach((entry, index) => {
    if (!isSuccessor(entries[index - 1], entry)) {
      runs.push([]);
    }
    _.last(runs).push(entry);
  });
  return runs.map(run => ({
    type: run[0].type,
    from: run[0].number,
    to: _.last(run).number,
    count: run.length,
    cancelledCount: _.filter(run, {status: 'cancelled'}).length,
  }));
}
