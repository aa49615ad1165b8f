import {formatDate} from '@kaambahi/domain/dateFormats';
import {listTaxCharges} from '@kaambahi/domain/documents/breakdown';
import {formatMoney, isZero, subtractMoney} from '@kaambahi/domain/money';
import {
  formatQuantity,
  UNBILLED_TAX_NOTES,
} from '@kaambahi/domain/print/formats';
import {isTaxed} from '@kaambahi/domain/print/titles';
import {html} from '../html.js';
import {renderFacts} from './facts.js';

const renderAmountRow = ({title, caption, amount, currency}) =>
  html`<li class="row">
    <div>
      <p class="multiline">${title}</p>
      <p class="caption">${caption}</p>
    </div>
    <strong class="amount">${formatMoney(amount, currency)}</strong>
  </li>`;

const renderLine = (line, currency) =>
  renderAmountRow({
    title: line.description,
    caption: `${formatQuantity(line)} × ${formatMoney(line.unitPrice, currency)}`,
    amount: line.taxable,
    currency,
  });

// Staff may type internal notes as a reference, so only a link payment's is shown.
const renderPayment = ({date, method, reference, amount, currency}) =>
  renderAmountRow({
    title: formatDate(date),
    caption: method === 'link' && reference,
    amount,
    currency,
  });

const listTotals = ({currency, ...invoice}) => [
  [
    isTaxed(invoice) ? 'Taxable value' : 'Amount',
    formatMoney(invoice.subtotal, currency),
  ],
  ...listTaxCharges(invoice).map(({name, rate, amount}) => [
    `${name} ${rate}%`,
    formatMoney(amount, currency),
  ]),
  [
    'Round-off',
    !isZero(invoice.roundOff) && formatMoney(invoice.roundOff, currency),
  ],
  ['Total', formatMoney(invoice.total, currency)],
];

/** What lowered the balance, other than money received. */
const listDeductions = ({
  amountTds,
  amountAdjusted,
  amountWrittenOff,
  currency,
}) =>
  [
    ['TDS deducted', amountTds],
    ['Credit applied', subtractMoney(amountAdjusted, amountWrittenOff)],
    ['Adjusted', amountWrittenOff],
  ]
    .filter(([, amount]) => !isZero(amount))
    .map(([title, amount]) => ({title, amount, currency}));

const renderDiscountNote = ({discount, currency}) =>
  !isZero(discount) &&
  html`<p class="caption">
    Amounts are after a discount of ${formatMoney(discount, currency)}.
  </p>`;

const renderTaxNote = ({taxOption}) =>
  taxOption in UNBILLED_TAX_NOTES &&
  html`<p class="caption">${UNBILLED_TAX_NOTES[taxOption]}</p>`;

const renderCharges = invoice =>
  html`<ul class="ledger">
      ${invoice.lines.map(line => renderLine(line, invoice.currency))}
    </ul>
    ${renderDiscountNote(invoice)} ${renderFacts(listTotals(invoice), 'totals')}
    ${renderTaxNote(invoice)}`;

export function renderInvoice({invoice}) {
  const facts = [
    ['Billed to', invoice.clientName],
    ['PO number', invoice.poNumber],
    ['Invoice date', formatDate(invoice.date)],
  ];

  return html`<section class="card">
    <h2>Invoice details</h2>
    ${renderFacts(facts)} ${!invoice.isImported && renderCharges(invoice)}
  </section>`;
}

export const renderPayments = ({invoice, payments}) =>
  (payments.length > 0 || listDeductions(invoice).length > 0) &&
  html`<section class="card">
    <h2>${payments.length > 0 ? 'Payments received' : 'Adjustments'}</h2>
    <ul class="ledger">
      ${payments.map(renderPayment)}
      ${listDeductions(invoice).map(renderAmountRow)}
    </ul>
  </section>`;
