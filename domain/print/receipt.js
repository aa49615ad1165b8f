import _ from 'lodash';
import {HOME_CURRENCY} from '../currencies.js';
import {isTaxBilled} from '../documents/totals.js';
import {isAdvanceTaxed} from '../ledger/advances.js';
import {getSettledAmount} from '../ledger/allocations.js';
import {addMoney, isPositive, negateMoney, sumMoneyBy} from '../money.js';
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
import {createAmountColumn} from './sections/amountColumn.js';
import {layoutSignature} from './sections/closing.js';
import {layoutLetterhead} from './sections/letterhead.js';
import {layoutRecipient} from './sections/party.js';
import {layoutTaxSummary} from './sections/taxSummary.js';
import {
  layoutAmountRow,
  layoutCaptionedText,
  layoutSum,
  layoutTotalInWords,
  layoutUnbilledTaxNote,
} from './sections/totals.js';
import {COLORS, INSET, MAIN_WIDTH, SIDE_LEFT, TEXT} from './theme.js';
import {getReceiptTitle} from './titles.js';

const VOID_BADGE = {label: 'Void', color: COLORS.danger};

function layoutRows(pdf, {record: {currency}, rows, amountLabel}) {
  const createColumn = (label, getAmount) =>
    createAmountColumn({label, currency, getAmount});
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

const layoutAdvanceTax = (pdf, tax) => [
  ...layoutText(
    pdf,
    isTaxBilled(tax) ? 'GST included in the advance' : 'GST on the advance',
    MAIN_WIDTH,
    TEXT.secondary,
  ).map(line => indentBlock(line, INSET)),
  ...layoutTaxSummary(
    pdf,
    {...tax, currency: HOME_CURRENCY, taxSummary: [{...tax, ...tax.inr}]},
    MAIN_WIDTH,
  ),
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
  const {amount, currency} = record;
  const tds = sumMoneyBy(rows, 'tds');
  const deductionRows = isPositive(tds)
    ? [
        layoutAmountRow(pdf, {
          label: 'Amount',
          amount: addMoney(amount, tds),
          currency,
        }),
        layoutAmountRow(pdf, {
          label: 'TDS deducted',
          amount: negateMoney(tds),
          currency,
        }),
      ]
    : [];
  const summaryBlocks = joinSections(
    [
      tax && isAdvanceTaxed(tax) ? layoutAdvanceTax(pdf, tax) : [],
      tax ? layoutUnbilledTaxNote(pdf, tax) : [],
      layoutTotalInWords(pdf, record, MAIN_WIDTH),
      layoutReference(pdf, record),
    ],
    INSET,
  );
  return [
    layoutColumns([
      {left: 0, blocks: summaryBlocks},
      {
        left: SIDE_LEFT,
        blocks: layoutSum(pdf, deductionRows, {
          label: amountLabel,
          amount,
          currency,
        }),
      },
    ]),
  ];
}

/**
 * Renders a receipt, or with `refund` that refund's voucher, as PDF bytes.
 * `logo`, `signature` and `fonts` are as for `renderDocumentPdf`.
 */
export function renderReceiptPdf({
  receipt,
  refund,
  seller,
  buyer,
  logo,
  signature,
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
    seller,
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
        layoutSignature(pdf, seller, signature),
      ]),
  });
}
