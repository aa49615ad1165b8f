import _ from 'lodash';
import {splitTokens} from '../narration.js';

const LEGAL_WORDS = new Set(
  'AND CO COMPANY INC LIMITED LLP LTD OPC P PRIVATE PVT THE'.split(' '),
);
const NEIGHBOUR_COUNT = 12;
const MAX_NAME_TOKEN_COUNT = 8;
const MIN_WHOLE_LENGTH = 3;
const MIN_PART_LENGTH = 5;
const MIN_DISTINCTIVE_LENGTH = 9;
const LETTERS_PER_EDIT = 6;
const MAX_EDIT_COUNT = 2;
const EDIT_COST = 2;

const splitName = text =>
  splitTokens(text.replace(/\bM\/S\b/i, '')).filter(
    token => !LEGAL_WORDS.has(token),
  );

/** Item N is the edit distance from the first N letters of `text` to the nearest prefix of `key`. */
function listPrefixDistances(text, key) {
  const distances = [0];
  let row = _.range(key.length + 1);
  for (const letter of text) {
    const nextRow = [row[0] + 1];
    for (let index = 0; index < key.length; index += 1) {
      const substitution = row[index] + (key[index] === letter ? 0 : 1);
      nextRow.push(
        Math.min(substitution, row[index + 1] + 1, nextRow[index] + 1),
      );
    }
    row = nextRow;
    const distance = Math.min(...row);
    if (distance > MAX_EDIT_COUNT) {
      break;
    }
    distances.push(distance);
  }
  return distances;
}

/** Returns how well the leading `tokens` spell `name` or its beginning, or undefined. */
function compareName(tokens, name) {
  const {key, firstWordLength, clientId} = name;
  const distances = listPrefixDistances(tokens.join(''), key);
  const lengths = tokens.map((token, index) =>
    _.sumBy(tokens.slice(0, index + 1), 'length'),
  );
  if (key.length >= MIN_DISTINCTIVE_LENGTH) {
    // Without spaces, as in KAVERIORGANICSPVTLTD, the name ends inside a token.
    lengths.push(key.length);
  }
  const minLength = _.clamp(key.length, MIN_WHOLE_LENGTH, MIN_PART_LENGTH);
  const distinctiveLength = Math.min(
    key.length,
    Math.max(MIN_DISTINCTIVE_LENGTH, firstWordLength + 2),
  );
  const matches = lengths
    .filter(length => length >= minLength)
    .filter(length => distances[length] <= length / LETTERS_PER_EDIT)
    .map(length => ({
      clientId,
      quality: length - EDIT_COST * distances[length],
      isDistinctive: length - distances[length] >= distinctiveLength,
    }));
  return _.maxBy(matches, 'quality');
}

/**
 * Returns `findClients(narration)`, which gives `{clientId, isDistinctive}` for
 * each client whose name appears in it, even truncated or misspelt.
 */
export function createNameIndex(clients) {
  const names = _.sortBy(
    clients.map(({id, name}) => {
      const tokens = splitName(name).slice(0, MAX_NAME_TOKEN_COUNT);
      return {
        clientId: id,
        key: tokens.join(''),
        firstWordLength: _.size(tokens[0]),
      };
    }),
    'key',
  );

  // Only alphabetical neighbours are compared, so the cost does not grow with the client count.
  function findBestMatches(tokens) {
    const key = tokens.join('');
    const index = _.sortedIndexBy(names, {key}, 'key');
    const matches = names
      .slice(Math.max(0, index - NEIGHBOUR_COUNT), index + NEIGHBOUR_COUNT)
      .filter(name => name.key[0] === key[0])
      .flatMap(name => compareName(tokens, name) ?? []);
    return _.filter(matches, {quality: _.max(_.map(matches, 'quality'))});
  }

  return function findClients(narration) {
    const tokens = splitName(narration);
    return tokens.flatMap((token, start) =>
      findBestMatches(tokens.slice(start, start + MAX_NAME_TOKEN_COUNT)),
    );
  };
}
