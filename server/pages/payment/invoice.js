import {formatDate} from '@kaambahi/domain/dateFormats';
import {listTaxCharges} from '@kaambahi/domain/documents/breakdown';
import {formatRupees, isZero, subtractMoney} from '@kaambahi/domain/money';
import {formatQuantity} from '@kaambahi/domain/print/formats';
import {isTaxed} from '@kaambahi/domain/print/titles';
import {html} from '../html.js';
import {renderFacts} from './facts.js';

const renderAmountRow = ({title, caption, amount}) =>
  html`<li class="row">
    <div>
      <p class="multiline">${title}</p>
      <p class="caption">${caption}</p>
    </div>
    <strong class="amount">${formatRupees(amount)}</strong>
  </li>`;

const renderLine = line =>
  renderAmountRow({
    title: line.description,
    caption: `${formatQuantity(line)} × ${formatRupees(line.unitPrice)}`,
    amount: line.taxable,
  });

// Staff may type internal notes as a reference, so only a link payment's is shown.
const renderPayment = ({date, method, reference, amount}) =>
  renderAmountRow({
    title: formatDate(date),
    caption: method === 'link' && reference,
    amount,
  });

const listTotals = invoice => [
  [
    isTaxed(invoice) ? 'Taxable value' : 'Amount',
    formatRupees(invoice.subtotal),
  ],
  ...listTaxCharges(invoice).map(({name, rate, amount}) => [
    `${name} ${rate}%`,
    formatRupees(amount),
  ]),
  ['Round-off', !isZero(invoice.roundOff) && formatRupees(invoice.roundOff)],
  ['Total', formatRupees(invoice.total)],
];

/** What lowered the balance, other than money received. */
const listDeductions = ({amountTds, amountAdjusted, amountWrittenOff}) =>
  [
    ['TDS deducted', amountTds],
    ['Credit applied', subtractMoney(amountAdjusted, amountWrittenOff)],
    ['Adjusted', amountWrittenOff],
  ]
    .filter(([, amount]) => !isZero(amount))
    .map(([title, amount]) => ({title, amount}));

const renderDiscountNote = ({discount}) =>
  !isZero(discount) &&
  html`<p class="caption">
    Amounts are after a discount of ${formatRupees(discount)}.
  </p>`;

const renderCharges = invoice =>
  html`<ul class="ledger">
      ${invoice.lines.map(renderLine)}
    </ul>
    ${renderDiscountNote(invoice)} ${renderFacts(listTotals(invoice), 'totals')}`;

export function renderInvoice({invoice}) {
  const facts = [
    ['Billed to', invoice.clientName],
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
