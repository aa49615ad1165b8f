import {
  addMoney,
  formatRupees,
  isPositive,
  subtractMoney,
  ZERO,
} from '../../money.js';
import {formatTotalInWords} from '../formats.js';
import {
  createSpacer,
  indentBlock,
  joinSections,
  layoutCard,
  layoutColumns,
  layoutRule,
} from '../layout/blocks.js';
import {layoutText} from '../layout/text.js';
import {
  COLORS,
  INSET,
  MAIN_WIDTH,
  RADIUS,
  SIDE_LEFT,
  SIDE_WIDTH,
  TEXT,
} from '../theme.js';
import {isTaxed} from '../titles.js';
import {layoutTaxSummary, listTaxHeads} from './taxSummary.js';

const ROW_WIDTH = SIDE_WIDTH - 2 * INSET;
const ROW_GAP = 3;

export function layoutAmountRow(pdf, label, amount, style) {
  const amountStyle = {...(style ?? TEXT.body), align: 'right'};
  return layoutColumns([
    {
      left: 0,
      blocks: layoutText(pdf, label, ROW_WIDTH, style ?? TEXT.secondary),
    },
    {
      left: 0,
      blocks: layoutText(pdf, formatRupees(amount), ROW_WIDTH, amountStyle),
    },
  ]);
}

const layoutDiscountRows = (pdf, {subtotal, discount, discountPercent}) => [
  layoutAmountRow(pdf, 'Before discount', addMoney(subtotal, discount)),
  layoutAmountRow(
    pdf,
    discountPercent ? `Discount (${discountPercent}%)` : 'Discount',
    subtractMoney(ZERO, discount),
  ),
  layoutRule(pdf, ROW_WIDTH),
];

/** Lays out `rows` in the side column, above their highlighted `total`. */
export function layoutSum(pdf, rows, label, total) {
  const totalRow = layoutAmountRow(pdf, label, total, TEXT.heading);
  return [
    ...rows.flatMap(row => [createSpacer(ROW_GAP), indentBlock(row, INSET)]),
    createSpacer(2 * ROW_GAP),
    layoutCard(pdf, totalRow, {
      width: SIDE_WIDTH,
      color: COLORS.amber,
      radius: RADIUS.bar,
      paddingY: 5,
    }),
  ];
}

function layoutAmounts(pdf, document) {
  const subtotalLabel = isTaxed(document) ? 'Taxable value' : 'Subtotal';
  const rows = [
    ...(isPositive(document.discount) ? layoutDiscountRows(pdf, document) : []),
    layoutAmountRow(pdf, subtotalLabel, document.subtotal),
    ...listTaxHeads(document).map(({label, field}) =>
      layoutAmountRow(pdf, label, document[field]),
    ),
    layoutAmountRow(pdf, 'Round-off', document.roundOff),
  ];
  return layoutSum(pdf, rows, 'Total', document.total);
}

export const layoutCaptionedText = (pdf, {caption, text}, width) =>
  [
    ...layoutText(pdf, caption, width - 2 * INSET, TEXT.secondary),
    ...layoutText(pdf, text, width - 2 * INSET, TEXT.strong),
  ].map(line => indentBlock(line, INSET));

export const layoutTotalInWords = (pdf, total, width) =>
  layoutCaptionedText(
    pdf,
    {caption: 'Total in words', text: formatTotalInWords(total)},
    width,
  );

/** Lays out tax by rate and the total in words, beside the sum that gives it. */
export function layoutTotals(pdf, document) {
  const summaryBlocks = joinSections(
    [
      layoutTaxSummary(pdf, document, MAIN_WIDTH),
      layoutTotalInWords(pdf, document.total, MAIN_WIDTH),
    ],
    INSET,
  );
  return [
    layoutColumns([
      {left: 0, blocks: summaryBlocks},
      {left: SIDE_LEFT, blocks: layoutAmounts(pdf, document)},
    ]),
  ];
}
