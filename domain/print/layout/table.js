import _ from 'lodash';
import {addFields} from '../../objects.js';
import {
  BRAND_COLORS,
  COLORS,
  CONTENT_WIDTH,
  INSET,
  RADIUS,
  TEXT,
} from '../theme.js';
import {
  createSpacer,
  indentBlock,
  keepLastWithNext,
  keepWithNext,
  layoutCard,
  layoutColumns,
  layoutRule,
  preventOrphans,
  stackBlocks,
} from './blocks.js';
import {fitColumns} from './tableColumns.js';
import {layoutText} from './text.js';

const VARIANTS = {
  primary: {
    fill: BRAND_COLORS.fill,
    titleColor: BRAND_COLORS.onFill,
    paddingY: 4.5,
  },
  secondary: {
    fill: COLORS.ground,
    titleColor: BRAND_COLORS.heading,
    paddingY: 3,
  },
};

/** Returns a block for each line of text in a row. */
function layoutRowLines(pdf, columns, {cells, style}) {
  const cellLines = columns.map(({width, align, scale}, index) =>
    layoutText(
      pdf,
      cells[index],
      width,
      addFields(style, {align, size: style.size * scale}),
    ),
  );
  return _.zip(...cellLines).map(lines =>
    layoutColumns(
      columns.map(({left}, index) => ({
        left,
        blocks: _.compact([lines[index]]),
      })),
    ),
  );
}

const frameRowLines = (lines, padding, rule) =>
  preventOrphans(
    lines.map((line, index) =>
      stackBlocks([
        ...(index === 0 ? [padding] : []),
        indentBlock(line, INSET),
        ...(index === lines.length - 1 ? [padding, rule] : []),
      ]),
    ),
  );

/**
 * Lays out a table whose heading repeats on every page. A column is
 * `{title, getCell(record, index), align?, minWidth?, maxWidth?, total?}`, and
 * any `total` adds a closing row.
 */
export function layoutTable(
  pdf,
  {columns, records, width = CONTENT_WIDTH, variant = 'primary'},
) {
  const {fill, titleColor, paddingY} = VARIANTS[variant];
  const titleRow = {
    cells: _.map(columns, 'title'),
    style: {...TEXT.strong, size: TEXT.caption.size, color: titleColor},
  };
  const rows = records.map((record, index) => ({
    cells: columns.map(column => column.getCell(record, index)),
    style: TEXT.body,
  }));
  if (columns.some(column => column.total)) {
    rows.push({cells: _.map(columns, 'total'), style: TEXT.strong});
  }

  const fittedColumns = fitColumns(pdf, columns, [titleRow, ...rows], width);
  const heading = layoutCard(
    pdf,
    stackBlocks(layoutRowLines(pdf, fittedColumns, titleRow)),
    {width, color: fill, radius: RADIUS.bar, paddingY},
  );
  const body = rows.flatMap((row, index) => {
    const blocks = frameRowLines(
      layoutRowLines(pdf, fittedColumns, row),
      createSpacer(paddingY),
      layoutRule(pdf, width),
    );
    // The last row never stands alone on a page.
    return index === rows.length - 2 ? keepLastWithNext(blocks) : blocks;
  });
  return [
    keepWithNext(heading),
    ...body.map(block => ({...block, repeatedHeading: heading})),
  ];
}
