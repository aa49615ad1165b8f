import _ from 'lodash';
import {
  getPageKey,
  INDEX_KEY,
  isOperation,
  PAGE_KEY_PREFIX,
  parseIndex,
  parsePage,
} from './rows';

const INDEX_COPY_PREFIX = `${INDEX_KEY}:before:`;

// `key` is an operation's first property, and quotation marks inside strings are escaped.
const OPERATION_START = /(?=\{"key":")/;

const extractOperations = json =>
  (json ?? '')
    .split(OPERATION_START)
    .map(fragment => _.attempt(JSON.parse, fragment.replace(/[,\]]$/, '')))
    .filter(isOperation);

async function readDamagedPage(storage, row) {
  const key = getPageKey(row);
  const json = await storage.getItem(key).catch(() => null);
  const operations = _.attempt(parsePage, json);
  return _.isError(operations)
    ? {key, isIntact: false, operations: extractOperations(json)}
    : {key, isIntact: true, operations};
}

const listPageRows = async storage =>
  (await storage.listKeys())
    .filter(key => key.startsWith(PAGE_KEY_PREFIX))
    .map(key => Number(key.slice(PAGE_KEY_PREFIX.length)));

// The read-back stops a recovery while every read fails, when the queue may be intact.
async function copyIndex(storage, indexJson, firstRow) {
  const key = `${INDEX_COPY_PREFIX}${firstRow}`;
  const json = JSON.stringify({indexJson});
  await storage.setItem(key, json);
  if ((await storage.getItem(key)) !== json) {
    throw new Error(`Index copy could not be read back: key=${key}`);
  }
}

/**
 * Copies the index aside and returns every readable operation. It overwrites no
 * row of the queue. `firstRow` is above every stored page, and `intactKeys` are
 * the pages that were read whole.
 */
export async function readDamagedQueue(storage) {
  const indexJson = await storage.getItem(INDEX_KEY).catch(() => '');
  const index = _.attempt(parseIndex, indexJson);
  if (index.code === 'queue_format_unknown') {
    throw index;
  }
  const storedRows = await listPageRows(storage);
  const firstRow = (_.max(storedRows) ?? -1) + 1;
  await copyIndex(storage, indexJson, firstRow);

  const hasIndex = !_.isError(index);
  const rows = hasIndex
    ? index.slots.map(slot => index.firstRow + slot)
    : storedRows;
  const pages = await Promise.all(
    rows.map(row => readDamagedPage(storage, row)),
  );
  const operations = _.uniqBy(_.flatMap(pages, 'operations'), 'key');
  return {
    firstRow,
    operations: hasIndex ? operations : _.sortBy(operations, 'queuedAt'),
    intactKeys: _.map(_.filter(pages, 'isIntact'), 'key'),
  };
}

/** Removes what recoveries left behind: the pages below `firstRow`, and the index copies. */
export async function removeDamagedRows(storage, firstRow) {
  const pageKeys = (await listPageRows(storage))
    .filter(row => row < firstRow)
    .map(getPageKey);
  const copyKeys = (await storage.listKeys()).filter(key =>
    key.startsWith(INDEX_COPY_PREFIX),
  );
  for (const key of [...pageKeys, ...copyKeys]) {
    await storage.removeItem(key);
  }
}
