import _ from 'lodash';
import {splitTokens} from '../narration.js';

const LEGAL_WORDS = new Set(
  'AND CO COMPANY INC LIMITED LLP LTD OPC P PRIVATE PVT THE'.split(' '),
);
const JOINED_SUFFIXES = ['PVTLTD', 'PRIVATELIMITED', 'LIMITED', 'LTD', 'LLP'];
const NEIGHBOUR_COUNT = 12;
const MAX_NAME_TOKEN_COUNT = 8;
const MIN_WHOLE_LENGTH = 3;
const MIN_PART_LENGTH = 5;
const MIN_DISTINCTIVE_LENGTH = 7;
const STEM_LENGTH = 6;
const LETTERS_PER_EDIT = 6;
const MAX_EDIT_COUNT = 2;
const EDIT_COST = 2;

/** Skips the first letters, so that a name misspelt there is still found. */
const getStem = (key, start) => key.slice(start, start + STEM_LENGTH);

const splitName = text =>
  splitTokens(text.replace(/\bM\/S\b/i, '')).filter(
    token => !LEGAL_WORDS.has(token),
  );

/**
 * Item N is the edit distance from the first N letters of `text` to the nearest
 * prefix of `key`. Swapping two adjacent letters is one edit.
 */
function listPrefixDistances(text, key) {
  const distances = [0];
  const rows = [_.range(key.length + 1)];
  for (let textIndex = 0; textIndex < text.length; textIndex += 1) {
    const previous = rows[textIndex];
    const row = [textIndex + 1];
    for (let index = 0; index < key.length; index += 1) {
      const isSwap =
        textIndex > 0 &&
        text[textIndex] === key[index - 1] &&
        text[textIndex - 1] === key[index];
      row.push(
        Math.min(
          previous[index] + (text[textIndex] === key[index] ? 0 : 1),
          previous[index + 1] + 1,
          row[index] + 1,
          isSwap ? rows[textIndex - 1][index - 1] + 1 : Infinity,
        ),
      );
    }
    const distance = Math.min(...row);
    if (distance > MAX_EDIT_COUNT) {
      break;
    }
    rows.push(row);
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
    Math.max(MIN_DISTINCTIVE_LENGTH, firstWordLength + 1),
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
 * True if `text` has the whole of `clientName`, or one of `nameFields` ends with its beginning.
 * A misspelling is not enough, and nor is a beginning that other words follow: VARMA TRADERS
 * is not Sharma Traders, and SRI LAKSHMI JEWELLERS is not Sri Lakshmi Textiles.
 */
export function spellsName(clientName, text, nameFields) {
  const key = splitName(clientName).join('');
  const joinFrom = (tokens, start, count) =>
    tokens.slice(start, start + count).join('');
  const hasWholeName = (token, start, tokens) =>
    _.range(1, MAX_NAME_TOKEN_COUNT + 1).some(
      count => joinFrom(tokens, start, count) === key,
    );
  const hasCutName = (token, start, tokens) => {
    const ending = joinFrom(tokens, start, tokens.length);
    return (
      ending.length >= Math.min(key.length, MIN_DISTINCTIVE_LENGTH) &&
      JOINED_SUFFIXES.some(suffix => `${key}${suffix}`.startsWith(ending))
    );
  };
  return (
    splitName(text).some(hasWholeName) ||
    nameFields.some(field =>
      [splitName(field), splitTokens(field)].some(tokens =>
        tokens.some(hasCutName),
      ),
    )
  );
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

  const namesByStem = _.groupBy(names, ({key}) => getStem(key, 2));

  // A fixed number of names is compared, however many clients there are.
  function findBestMatches(tokens) {
    const key = tokens.join('');
    const index = _.sortedIndexBy(names, {key}, 'key');
    const neighbours = names
      .slice(Math.max(0, index - NEIGHBOUR_COUNT), index + NEIGHBOUR_COUNT)
      .filter(name => name.key.startsWith(key.slice(0, 2)));
    const sameStem = [1, 2, 3].flatMap(start =>
      _.take(namesByStem[getStem(key, start)], NEIGHBOUR_COUNT),
    );
    const matches = _.union(neighbours, sameStem).flatMap(
      name => compareName(tokens, name) ?? [],
    );
    return _.filter(matches, {quality: _.max(_.map(matches, 'quality'))});
  }

  return function findClients(narration) {
    const tokens = splitName(narration);
    return tokens.flatMap((token, start) =>
      findBestMatches(tokens.slice(start, start + MAX_NAME_TOKEN_COUNT)),
    );
  };
}
