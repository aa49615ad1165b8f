import {CONTENT_HEIGHT} from '../theme.js';
import {sumHeights} from './blocks.js';

/** Groups blocks that must share a page, unless they cannot fit on one. */
function groupBlocks(blocks) {
  const groups = [];
  blocks.forEach((block, index) => {
    if (blocks[index - 1]?.keepsWithNext && !block.startsPage) {
      groups[groups.length - 1].push(block);
    } else {
      groups.push([block]);
    }
  });
  return groups.flatMap(group =>
    sumHeights(startPage(group)) > CONTENT_HEIGHT
      ? group.map(block => [block])
      : [group],
  );
}

function startPage([first, ...rest]) {
  if (first.isSpacer) {
    return rest;
  }
  return first.repeatedHeading
    ? [first.repeatedHeading, first, ...rest]
    : [first, ...rest];
}

/**
 * Returns the blocks of each page. A block may set `keepsWithNext`,
 * `startsPage`, or a `repeatedHeading` to precede it at the top of a page.
 */
export function paginateBlocks(blocks) {
  const pages = [];
  let freeHeight = -Infinity;
  for (const group of groupBlocks(blocks)) {
    if (group[0].startsPage || sumHeights(group) > freeHeight) {
      const page = startPage(group);
      pages.push(page);
      freeHeight = CONTENT_HEIGHT - sumHeights(page);
    } else {
      pages[pages.length - 1].push(...group);
      freeHeight -= sumHeights(group);
    }
  }
  return pages.filter(page => page.some(block => !block.isSpacer));
}
