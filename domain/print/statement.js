import _ from 'lodash';
import {formatDate} from '../dateFormats.js';
import {
  formatMoney,
  isGreater,
  isPositive,
  subtractMoney,
  ZERO,
} from '../money.js';
import {hasPaymentDetails} from '../paymentLinks.js';
import {listShownTotals} from '../statements.js';
import {joinSections, layoutColumns} from './layout/blocks.js';
import {renderPdf} from './pdf.js';
import {layoutNote} from './sections/closing.js';
import {layoutLetterhead} from './sections/letterhead.js';
import {layoutRecipient} from './sections/party.js';
import {layoutPaymentDetails} from './sections/payment.js';
import {
  layoutEntries,
  layoutUnpaidInvoices,
} from './sections/statementTables.js';
import {layoutAmountRow, layoutSum} from './sections/totals.js';
import {MAIN_WIDTH, SIDE_LEFT} from './theme.js';

const TOTAL_LABELS = {
  invoice: 'Invoiced',
  credit_note: 'Credit notes',
  earlier_payment: 'Earlier payments',
  earlier_credit: 'Earlier credit',
  payment: 'Received',
  tds: 'TDS deducted',
  refund: 'Refunded',
  write_off: 'Adjustments',
};

function describeClosingBalance({closingBalance, to, currency}) {
  const date = formatDate(to);
  if (isPositive(closingBalance)) {
    return `${formatMoney(closingBalance, currency)} was outstanding on ${date}.`;
  }
  if (isGreater(ZERO, closingBalance)) {
    const credit = formatMoney(subtractMoney(ZERO, closingBalance), currency);
    return `${credit} stood to your credit on ${date}.`;
  }
  return `Nothing was outstanding on ${date}. Thank you.`;
}

/** Lays out how to pay what is due, or else the closing balance as a sentence. */
function layoutAdvice(pdf, statement) {
  const {seller, buyer, closingBalance, unpaidInvoices, to} = statement;
  const isPayable = unpaidInvoices.length > 0 && isPositive(closingBalance);
  if (isPayable && hasPaymentDetails(seller, buyer)) {
    const note = `Statement to ${formatDate(to)}`;
    return layoutPaymentDetails(pdf, {
      seller,
      buyer,
      amount: closingBalance,
      note,
    });
  }
  const sentence = describeClosingBalance(statement);
  return layoutNote(pdf, 'Your account', sentence, MAIN_WIDTH);
}

function layoutSummary(pdf, statement) {
  const {currency} = statement;
  const rows = [
    layoutAmountRow(pdf, {
      label: 'Opening balance',
      amount: statement.openingBalance,
      currency,
    }),
    ...listShownTotals(statement).map(([kind, amount]) =>
      layoutAmountRow(pdf, {label: TOTAL_LABELS[kind], amount, currency}),
    ),
  ];
  const sum = layoutSum(pdf, rows, {
    label: 'Balance',
    amount: statement.closingBalance,
    currency,
  });
  return [
    layoutColumns([
      {left: 0, blocks: layoutAdvice(pdf, statement)},
      {left: SIDE_LEFT, blocks: sum},
    ]),
  ];
}

function formatAccountCredit({
  creditOwed,
  unappliedAmount,
  unpaidInvoices,
  currency,
}) {
  const phrases = _.compact([
    isPositive(unappliedAmount) &&
      `${formatMoney(unappliedAmount, currency)} received on account`,
    isPositive(creditOwed) && `${formatMoney(creditOwed, currency)} of credit`,
  ]);
  return unpaidInvoices.length > 0 && phrases.length > 0
    ? `The balance already allows for ${phrases.join(' and ')} that has not been set against an invoice yet.`
    : null;
}

const layoutStatement = (pdf, statement, logo) =>
  joinSections([
    layoutLetterhead(pdf, {
      seller: statement.seller,
      logo,
      title: 'Statement',
      subtitle: `As on ${formatDate(statement.to)}`,
    }),
    layoutRecipient(pdf, {
      label: 'Account of',
      buyer: statement.buyer,
      facts: [
        ['From', formatDate(statement.from)],
        ['To', formatDate(statement.to)],
        ['Prepared on', formatDate(statement.date)],
      ],
    }),
    layoutSummary(pdf, statement),
    layoutEntries(pdf, statement),
    layoutUnpaidInvoices(pdf, statement),
    layoutNote(pdf, 'On your account', formatAccountCredit(statement)),
  ]);

/** Renders a client's statement as PDF bytes. `logo` and `fonts` are as for `renderDocumentPdf`. */
export const renderStatementPdf = ({statement, logo, fonts}) =>
  renderPdf({
    title: `Statement of account, ${formatDate(statement.from)} to ${formatDate(statement.to)}`,
    seller: statement.seller,
    date: statement.date,
    data: statement,
    fonts,
    layoutContent: pdf => layoutStatement(pdf, statement, logo),
  });
