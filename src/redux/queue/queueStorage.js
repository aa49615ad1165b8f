import _ from 'lodash';
import {createMutex} from './mutex';
import {paginateOperations} from './pages';

// A queue in another format is neither read nor overwritten, so raising this needs a migration in `readPages`.
const QUEUE_VERSION = 1;

const INDEX_KEY = 'queue:index';
const getPageKey = slot => `queue:page:${slot}`;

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

  async function readPage(slot) {
    const json = await storage.getItem(getPageKey(slot));
    if (!json) {
      throw new Error(`Queue page is missing: slot=${slot}`);
    }
    return {slot, operations: JSON.parse(json)};
  }

  async function findWrittenSlots(indexedSlotCount) {
    let slotCount = indexedSlotCount;
    while (await storage.getItem(getPageKey(slotCount))) {
      slotCount += 1;
    }
    return _.range(slotCount);
  }

  async function readPages() {
    const {
      version = QUEUE_VERSION,
      slots = [],
      slotCount = 0,
    } = JSON.parse(await storage.getItem(INDEX_KEY)) ?? {};
    if (version !== QUEUE_VERSION) {
      throw new Error(`Unsupported queue format: version=${version}`);
    }
    writtenSlots = await findWrittenSlots(slotCount);
    return Promise.all(slots.map(readPage));
  }

  async function readOperations() {
    storedPages ??= await readPages();
    return storedPages.flatMap(page => page.operations);
  }

  async function removeUnusedPages(slots) {
    for (const slot of _.difference(writtenSlots, slots)) {
      await storage.removeItem(getPageKey(slot));
    }
    writtenSlots = slots;
  }

  async function writeOperations(operations) {
    if (!storedPages) {
      throw new Error('Queue write is blocked until a read succeeds');
    }
    const pages = paginateOperations(operations, storedPages);
    const slots = _.map(pages, 'slot');
    writtenSlots = _.union(writtenSlots, slots);
    for (const page of _.difference(pages, storedPages)) {
      await storage.setItem(
        getPageKey(page.slot),
        JSON.stringify(page.operations),
      );
    }
    const slotCount = (_.max(writtenSlots) ?? -1) + 1;
    await storage.setItem(
      INDEX_KEY,
      JSON.stringify({version: QUEUE_VERSION, slots, slotCount}),
    );
    storedPages = pages;
    // The write is committed, and the next one repeats a failed clean-up.
    await removeUnusedPages(slots).catch(_.noop);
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
    /** redux-persist's `flush` resolves even when the write failed. This rejects. */
    waitForLastWrite: () => lastWrite,
  };
}
