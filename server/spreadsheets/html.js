import _ from 'lodash';
import sanitizeHtml from 'sanitize-html';
import {assertCellCount, assertRowCount, MAX_RAW_ROW_COUNT} from './limits.js';
import {readWorkbookSheets} from './workbook.js';

const ROWS_PER_BATCH = 100;
const ROW_SPAN = /<t[dh] [^<>]*rowspan="(\d+)"/g;
const SPAN_ATTRIBUTES = ['colspan', 'rowspan'].map(name => ({
  name,
  values: _.range(1, 100).map(String),
}));

/** Joins all tables, closes open cells and decodes entities, none of which SheetJS does. */
const listRowTags = html =>
  sanitizeHtml(html, {
    allowedTags: ['tr', 'td', 'th', 'br'],
    allowedAttributes: {td: SPAN_ATTRIBUTES, th: SPAN_ATTRIBUTES},
  })
    .split(/(?=<tr>)/)
    .filter(tag => tag.startsWith('<tr>'));

/** SheetJS compares each cell with every merged cell before it, so it is given few rows at a time. */
function splitIntoBatches(rowTags) {
  const batches = [[]];
  let spanEndIndex = 0;
  rowTags.forEach((tag, index) => {
    if (_.last(batches).length >= ROWS_PER_BATCH && index >= spanEndIndex) {
      batches.push([]);
    }
    _.last(batches).push(tag);
    for (const [, rowSpan] of tag.matchAll(ROW_SPAN)) {
      spanEndIndex = Math.max(spanEndIndex, index + Number(rowSpan));
    }
  });
  return batches;
}

/** Returns a page's tables as one sheet, because banks use one for the account and one for each page. */
export function readHtmlSheet(html) {
  const rowTags = listRowTags(html);
  assertRowCount(rowTags.length, MAX_RAW_ROW_COUNT);
  let cellCount = 0;
  const rows = splitIntoBatches(rowTags).flatMap(batch => {
    const [sheet] = readWorkbookSheets(
      Buffer.from(`<table>${batch.join('')}</table>`),
    );
    cellCount += _.sumBy(sheet.rows, 'length');
    assertCellCount(cellCount);
    return batch.map((tag, index) => sheet.rows[index] ?? []);
  });
  return {name: 'HTML', rows};
}
