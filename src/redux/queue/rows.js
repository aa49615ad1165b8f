/*
 * The queue's storage rows. The index is `{version, slots, slotCount, firstRow}`.
 * The page in `slot` is in row `firstRow + slot`; lower rows are kept from before a recovery.
 */

// A queue in another format is neither read nor overwritten, so raising this needs a migration in `parseIndex`.
export const QUEUE_VERSION = 1;

export const INDEX_KEY = 'queue:index';
export const PAGE_KEY_PREFIX = 'queue:page:';
export const getPageKey = row => `${PAGE_KEY_PREFIX}${row}`;

export const isOperation = value =>
  Boolean(value?.key && value.memberId && value.resource && value.method);

/** Throws if `json` is damaged. The error for another format has the code `queue_format_unknown`. */
export function parseIndex(json) {
  const {
    version = QUEUE_VERSION,
    slots = [],
    slotCount = 0,
    firstRow = 0,
  } = JSON.parse(json) ?? {};
  if (version !== QUEUE_VERSION) {
    throw Object.assign(
      new Error(`Unsupported queue format: version=${version}`),
      {code: 'queue_format_unknown'},
    );
  }
  if (![...slots, slotCount, firstRow].every(Number.isInteger)) {
    throw new Error('Queue index has a value that is not an integer');
  }
  return {slots, slotCount, firstRow};
}

/** Throws if `json` is missing or damaged. */
export function parsePage(json) {
  const operations = JSON.parse(json);
  if (!Array.isArray(operations) || !operations.every(isOperation)) {
    throw new Error('Queue page is not an array of operations');
  }
  return operations;
}
