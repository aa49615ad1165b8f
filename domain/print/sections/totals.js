import {HOME_CURRENCY, isForeign} from '../../currencies.js';
import {listSettlements} from '../../documents/balance.js';
import {isTaxBilled} from '../../documents/totals.js';
import {formatExchangeRate} from '../../exchangeRates.js';
import {isUnderLut} from '../../gst/supply.js';
import {addMoney, formatMoney, isPositive, negateMoney} from '../../money.js';
import {formatTotalInWords, UNBILLED_TAX_NOTES} from '../formats.js';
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
  BRAND_COLORS,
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

const SUM_COLORS = {
  highlighted: {fill: BRAND_COLORS.highlight, text: BRAND_COLORS.onHighlight},
  plain: {fill: COLORS.ground, text: BRAND_COLORS.heading},
};

// A client is not told of a write-off.
const SETTLEMENT_LABELS = {
  received: 'Received',
  tds: 'TDS deducted',
  credited: 'Credit applied',
  written_off: 'Adjustment',
};

const hasSettlements = document =>
  ['partially_paid', 'paid'].includes(document.status) &&
  isPositive(document.total);

export function layoutAmountRow(pdf, {label, amount, currency}, style) {
  const amountStyle = {...(style ?? TEXT.body), align: 'right'};
  return layoutColumns([
    {
      left: 0,
      blocks: layoutText(pdf, label, ROW_WIDTH, style ?? TEXT.secondary),
    },
    {
      left: 0,
      blocks: layoutText(
        pdf,
        formatMoney(amount, currency),
        ROW_WIDTH,
        amountStyle,
      ),
    },
  ]);
}

const layoutDiscountRows = (
  pdf,
  {subtotal, discount, discountPercent, currency},
) => [
  layoutAmountRow(pdf, {
    label: 'Before discount',
    amount: addMoney(subtotal, discount),
    currency,
  }),
  layoutAmountRow(pdf, {
    label: discountPercent ? `Discount (${discountPercent}%)` : 'Discount',
    amount: negateMoney(discount),
    currency,
  }),
  layoutRule(pdf, ROW_WIDTH),
];

/** Lays out `rows` in the side column, above their `total`, which is `{label, amount, currency}`. */
export function layoutSum(pdf, rows, total, colors = SUM_COLORS.highlighted) {
  const totalRow = layoutAmountRow(pdf, total, {
    ...TEXT.heading,
    color: colors.text,
  });
  return [
    ...rows.flatMap(row => [createSpacer(ROW_GAP), indentBlock(row, INSET)]),
    createSpacer(2 * ROW_GAP),
    layoutCard(pdf, totalRow, {
      width: SIDE_WIDTH,
      color: colors.fill,
      radius: RADIUS.bar,
      paddingY: 5,
    }),
  ];
}

function layoutAmounts(pdf, document) {
  const {currency} = document;
  const layoutRow = (label, amount) =>
    layoutAmountRow(pdf, {label, amount, currency});
  const heads = isTaxBilled(document) ? listTaxHeads(document) : [];
  const rows = [
    ...(isPositive(document.discount) ? layoutDiscountRows(pdf, document) : []),
    layoutRow(
      isTaxed(document) ? 'Taxable value' : 'Subtotal',
      document.subtotal,
    ),
    ...heads.map(({label, field}) => layoutRow(label, document[field])),
    ...(isForeign(document) ? [] : [layoutRow('Round-off', document.roundOff)]),
  ];
  return layoutSum(
    pdf,
    rows,
    {label: 'Total', amount: document.total, currency},
    hasSettlements(document) ? SUM_COLORS.plain : SUM_COLORS.highlighted,
  );
}

function layoutBalance(pdf, invoice) {
  if (!hasSettlements(invoice)) {
    return [];
  }
  const {balance, currency} = invoice;
  const rows = listSettlements(invoice).map(({kind, amount}) =>
    layoutAmountRow(pdf, {
      label: SETTLEMENT_LABELS[kind],
      amount: negateMoney(amount),
      currency,
    }),
  );
  return [
    createSpacer(ROW_GAP),
    ...layoutSum(pdf, rows, {label: 'Balance', amount: balance, currency}),
  ];
}

export const layoutCaptionedText = (pdf, {caption, text}, width) =>
  [
    ...layoutText(pdf, caption, width - 2 * INSET, TEXT.secondary),
    ...layoutText(pdf, text, width - 2 * INSET, TEXT.strong),
  ].map(line => indentBlock(line, INSET));

export const layoutTotalInWords = (pdf, {amount, currency}, width) =>
  layoutCaptionedText(
    pdf,
    {caption: 'Total in words', text: formatTotalInWords(amount, currency)},
    width,
  );

function layoutRupeeValue(pdf, document) {
  if (!document.exchangeRate) {
    return [];
  }
  const rateStyle = {...TEXT.secondary, align: 'right'};
  return [
    createSpacer(2 * ROW_GAP),
    layoutAmountRow(pdf, {
      label: 'Value in rupees',
      amount: document.totalInr,
      currency: HOME_CURRENCY,
    }),
    ...layoutText(
      pdf,
      `At ${formatExchangeRate(document)}`,
      ROW_WIDTH,
      rateStyle,
    ),
  ].map(block => indentBlock(block, INSET));
}

/** Tax is owed in rupees. A foreign draft or proposal that has no rate shows none. */
function layoutRupeeTax(pdf, document) {
  const {taxSummaryInr: taxSummary} = document;
  return taxSummary && !isUnderLut(document)
    ? layoutTaxSummary(
        pdf,
        {...document, taxSummary, currency: HOME_CURRENCY},
        MAIN_WIDTH,
      )
    : [];
}

export const layoutUnbilledTaxNote = (pdf, {taxOption}) =>
  layoutText(pdf, UNBILLED_TAX_NOTES[taxOption], MAIN_WIDTH - 2 * INSET).map(
    line => indentBlock(line, INSET),
  );

/** Lays out tax by rate and the total in words, beside the sum that gives it. */
export function layoutTotals(pdf, document) {
  const summaryBlocks = joinSections(
    [
      layoutRupeeTax(pdf, document),
      layoutUnbilledTaxNote(pdf, document),
      layoutTotalInWords(
        pdf,
        {amount: document.total, currency: document.currency},
        MAIN_WIDTH,
      ),
    ],
    INSET,
  );
  return [
    layoutColumns([
      {left: 0, blocks: summaryBlocks},
      {
        left: SIDE_LEFT,
        blocks: [
          ...layoutAmounts(pdf, document),
          ...layoutRupeeValue(pdf, document),
          ...layoutBalance(pdf, document),
        ],
      },
    ]),
  ];
}
