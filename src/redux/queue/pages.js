import _ from 'lodash';
import {hasSameItems} from './queueSlice';

// In UTF-16 code units, so at most 96 KB of UTF-8. A longer operation gets its own page.
const MAX_PAGE_LENGTH = 32 * 1024;

function splitByLength(operations) {
  const chunks = [];
  let remainingLength = 0;
  for (const operation of operations) {
    const {length} = JSON.stringify(operation);
    if (length > remainingLength) {
      chunks.push([]);
      remainingLength = MAX_PAGE_LENGTH;
    }
    _.last(chunks).push(operation);
    remainingLength -= length;
  }
  return chunks;
}

/** Groups consecutive operations by stored page. A new operation joins its predecessor. */
function groupByStoredPage(operations, storedPages) {
  const pageByOperation = new Map();
  storedPages.forEach(page =>
    page.operations.forEach(operation => pageByOperation.set(operation, page)),
  );
  const groups = [];
  for (const operation of operations) {
    const page = pageByOperation.get(operation);
    if (groups.length === 0 || (page && page !== _.last(groups).page)) {
      groups.push({page, operations: []});
    }
    _.last(groups).operations.push(operation);
  }
  return groups;
}

/**
 * Divides `operations` into pages, `{slot, operations}`. Unchanged pages are
 * returned as they are, and the others get slots that `storedPages` do not use.
 */
export function paginateOperations(operations, storedPages) {
  const occupiedSlots = new Set(_.map(storedPages, 'slot'));
  let slot = -1;

  function allocatePage(chunk) {
    do {
      slot += 1;
    } while (occupiedSlots.has(slot));
    return {slot, operations: chunk};
  }

  return groupByStoredPage(operations, storedPages).flatMap(group =>
    group.page && hasSameItems(group.page.operations, group.operations)
      ? group.page
      : splitByLength(group.operations).map(allocatePage),
  );
}
