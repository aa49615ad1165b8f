import {formatDate} from '@kaambahi/domain/dateFormats';
import {listTaxCharges} from '@kaambahi/domain/documents/breakdown';
import {formatRupees, isZero} from '@kaambahi/domain/money';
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

const renderLine = ({description, qty, unitPrice, taxable}) =>
  renderAmountRow({
    title: description,
    caption: `${qty} × ${formatRupees(unitPrice)}`,
    amount: taxable,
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

const renderDiscountNote = ({discount}) =>
  !isZero(discount) &&
  html`<p class="caption">
    Amounts are after a discount of ${formatRupees(discount)}.
  </p>`;

export function renderInvoice({invoice}) {
  const facts = [
    ['Billed to', invoice.buyer.name],
    ['Invoice date', formatDate(invoice.date)],
  ];

  return html`<section class="card">
    <h2>Invoice details</h2>
    ${renderFacts(facts)}
    <ul class="ledger">
      ${invoice.lines.map(renderLine)}
    </ul>
    ${renderDiscountNote(invoice)} ${renderFacts(listTotals(invoice), 'totals')}
  </section>`;
}

export const renderPayments = ({payments}) =>
  payments.length > 0 &&
  html`<section class="card">
    <h2>Payments received</h2>
    <ul class="ledger">
      ${payments.map(renderPayment)}
    </ul>
  </section>`;
