import _ from 'lodash';
import {createMutex} from './mutex';
import {paginateOperations} from './pages';
import {readDamagedQueue, removeDamagedRows} from './recovery';
import {
  getPageKey,
  INDEX_KEY,
  parseIndex,
  parsePage,
  QUEUE_VERSION,
} from './rows';

/**
 * Builds the redux-persist storage engine of the queue. Operations are stored
 * in pages, because Android cannot read large rows. Changed pages go to free
 * slots, and writing the index row then commits them all at once.
 */
export function createQueueStorage(storage) {
  const runExclusively = createMutex();
  // Null until a read has succeeded.
  let storedPages = null;
  // Includes slots that a failed or interrupted write may have left behind.
  let writtenSlots = [];
  let lastWrite = Promise.resolve();
  let firstRow = 0;

  const getSlotKey = slot => getPageKey(firstRow + slot);

  const readPage = async slot => ({
    slot,
    operations: parsePage(await storage.getItem(getSlotKey(slot))),
  });

  async function findWrittenSlots(indexedSlotCount) {
    let slotCount = indexedSlotCount;
    while (await storage.getItem(getSlotKey(slotCount))) {
      slotCount += 1;
    }
    return _.range(slotCount);
  }

  async function readPages() {
    const index = parseIndex(await storage.getItem(INDEX_KEY));
    firstRow = index.firstRow;
    writtenSlots = await findWrittenSlots(index.slotCount);
    return Promise.all(index.slots.map(readPage));
  }

  async function readOperations() {
    storedPages ??= await readPages();
    return storedPages.flatMap(page => page.operations);
  }

  async function removeUnusedPages(slots) {
    for (const slot of _.difference(writtenSlots, slots)) {
      await storage.removeItem(getSlotKey(slot));
    }
    writtenSlots = slots;
  }

  async function writePages(operations, previousPages) {
    const pages = paginateOperations(operations, previousPages);
    const slots = _.map(pages, 'slot');
    writtenSlots = _.union(writtenSlots, slots);
    for (const page of _.difference(pages, previousPages)) {
      await storage.setItem(
        getSlotKey(page.slot),
        JSON.stringify(page.operations),
      );
    }
    const slotCount = (_.max(writtenSlots) ?? -1) + 1;
    await storage.setItem(
      INDEX_KEY,
      JSON.stringify({version: QUEUE_VERSION, slots, slotCount, firstRow}),
    );
    storedPages = pages;
    // The write is committed, and the next one repeats a failed clean-up.
    await removeUnusedPages(slots).catch(_.noop);
  }

  async function writeOperations(operations) {
    if (!storedPages) {
      throw new Error('Queue write is blocked until a read succeeds');
    }
    await writePages(operations, storedPages);
  }

  async function recoverOperations() {
    const queue = await readDamagedQueue(storage);
    firstRow = queue.firstRow;
    writtenSlots = [];
    await writePages(queue.operations, []);
    await Promise.allSettled(
      queue.intactKeys.map(key => storage.removeItem(key)),
    );
    return queue.operations;
  }

  async function clearDamagedRows() {
    // After a failed recovery, the rows below `firstRow` are still the queue.
    if (storedPages) {
      await removeDamagedRows(storage, firstRow);
    }
  }

  function setItem(key, {operations}) {
    lastWrite = runExclusively(() => writeOperations(operations));
    return lastWrite;
  }

  return {
    getItem: async () => ({operations: await readOperations()}),
    setItem,
    removeItem: key => setItem(key, {operations: []}),
    readOperations,
    /** Starts a new queue from what can still be read, and leaves the damaged rows in place. */
    recoverOperations: () => runExclusively(recoverOperations),
    clearDamagedRows: () => runExclusively(clearDamagedRows),
    /** redux-persist's `flush` resolves even when the write failed. This rejects. */
    waitForLastWrite: () => lastWrite,
  };
}
