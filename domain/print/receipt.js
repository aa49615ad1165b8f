import _ from 'lodash';
import {getSettledAmount} from '../ledger/allocations.js';
import {
  addMoney,
  formatAmount,
  isPositive,
  negateMoney,
  sumMoneyBy,
} from '../money.js';
import {
  indentBlock,
  joinSections,
  keepLastWithNext,
  layoutColumns,
} from './layout/blocks.js';
import {layoutTable} from './layout/table.js';
import {layoutText} from './layout/text.js';
import {renderPdf} from './pdf.js';
import {buildReceiptContent, buildRefundContent} from './receiptContent.js';
import {layoutSignature} from './sections/closing.js';
import {layoutLetterhead} from './sections/letterhead.js';
import {layoutRecipient} from './sections/party.js';
import {layoutTaxSummary} from './sections/taxSummary.js';
import {
  layoutAmountRow,
  layoutCaptionedText,
  layoutSum,
  layoutTotalInWords,
} from './sections/totals.js';
import {COLORS, INSET, MAIN_WIDTH, SIDE_LEFT, TEXT} from './theme.js';
import {getReceiptTitle} from './titles.js';

const VOID_BADGE = {label: 'Void', color: COLORS.danger};

function layoutRows(pdf, {rows, amountLabel}) {
  const createColumn = (label, getAmount) => ({
    title: `${label} (₹)`,
    align: 'right',
    getCell: row => formatAmount(getAmount(row)),
  });
  const tdsColumns = [
    createColumn('Amount', getSettledAmount),
    createColumn('Less TDS', row => row.tds),
  ];
  const columns = [
    {title: 'Towards', minWidth: 170, getCell: row => row.label},
    ...(isPositive(sumMoneyBy(rows, 'tds')) ? tdsColumns : []),
    createColumn(amountLabel, row => row.amount),
  ];
  return layoutTable(pdf, {columns, records: rows});
}

const layoutIncludedTax = (pdf, tax) => [
  ...layoutText(
    pdf,
    'GST included in the advance',
    MAIN_WIDTH,
    TEXT.secondary,
  ).map(line => indentBlock(line, INSET)),
  ...layoutTaxSummary(pdf, {...tax, taxSummary: [tax]}, MAIN_WIDTH),
];

// Not among the facts, whose column is too narrow for a 22-character UTR.
const layoutReference = (pdf, {reference}) =>
  reference
    ? layoutCaptionedText(
        pdf,
        {caption: 'Reference', text: reference},
        MAIN_WIDTH,
      )
    : [];

function layoutReceiptTotals(pdf, {record, rows, tax, amountLabel}) {
  const tds = sumMoneyBy(rows, 'tds');
  const deductionRows = isPositive(tds)
    ? [
        layoutAmountRow(pdf, 'Amount', addMoney(record.amount, tds)),
        layoutAmountRow(pdf, 'TDS deducted', negateMoney(tds)),
      ]
    : [];
  const summaryBlocks = joinSections(
    [
      tax ? layoutIncludedTax(pdf, tax) : [],
      layoutTotalInWords(pdf, record.amount, MAIN_WIDTH),
      layoutReference(pdf, record),
    ],
    INSET,
  );
  return [
    layoutColumns([
      {left: 0, blocks: summaryBlocks},
      {
        left: SIDE_LEFT,
        blocks: layoutSum(pdf, deductionRows, amountLabel, record.amount),
      },
    ]),
  ];
}

/**
 * Renders a receipt, or with `refund` that refund's voucher, as PDF bytes.
 * `logo` and `fonts` are as for `renderDocumentPdf`.
 */
export function renderReceiptPdf({
  receipt,
  refund,
  seller,
  buyer,
  logo,
  fonts,
}) {
  const content = refund
    ? buildRefundContent(receipt, refund)
    : buildReceiptContent(receipt);
  const {voucherNumber, date, reference, voidedAt} = content.record;
  const title = getReceiptTitle(receipt, refund);
  const badge = voidedAt ? VOID_BADGE : undefined;
  return renderPdf({
    title: _.compact([badge?.label, title, voucherNumber]).join(' '),
    author: seller.name,
    date,
    watermark: badge,
    data: {seller, buyer, reference, facts: content.facts, rows: content.rows},
    fonts,
    layoutContent: pdf =>
      joinSections([
        layoutLetterhead(pdf, {
          seller,
          logo,
          title,
          subtitle: voucherNumber,
          badge,
        }),
        layoutRecipient(pdf, {
          label: content.partyLabel,
          buyer,
          facts: content.facts,
        }),
        keepLastWithNext(layoutRows(pdf, content)),
        layoutReceiptTotals(pdf, content),
        layoutSignature(pdf, seller),
      ]),
  });
}
