import {listTaxCharges} from '@kaambahi/domain/documents/breakdown';
import {calculateLineAmount} from '@kaambahi/domain/documents/totals';
import {formatMoney, isZero, negateMoney} from '@kaambahi/domain/money';
import {
  formatQuantity,
  UNBILLED_TAX_NOTES,
} from '@kaambahi/domain/print/formats';
import {isTaxed} from '@kaambahi/domain/print/titles';
import {renderFacts} from './facts.js';
import {html} from './html.js';

export const renderAmountRow = ({title, caption, amount, currency}) =>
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
    caption: `${formatQuantity(line)} × ${formatMoney(line.unitPrice, currency)}${line.minutes ? ' an hour' : ''}`,
    amount: calculateLineAmount(line),
    currency,
  });

const listTotals = ({currency, discount, ...document}) => [
  [
    'Discount',
    !isZero(discount) && formatMoney(negateMoney(discount), currency),
  ],
  [
    isTaxed(document) ? 'Taxable value' : 'Amount',
    formatMoney(document.subtotal, currency),
  ],
  ...listTaxCharges(document).map(({name, rate, amount}) => [
    `${name} ${rate}%`,
    formatMoney(amount, currency),
  ]),
  [
    'Round-off',
    !isZero(document.roundOff) && formatMoney(document.roundOff, currency),
  ],
  ['Total', formatMoney(document.total, currency)],
];

const renderTaxNote = ({taxOption}) =>
  taxOption in UNBILLED_TAX_NOTES &&
  html`<p class="caption">${UNBILLED_TAX_NOTES[taxOption]}</p>`;

/** A document's lines, tax and total. */
export const renderCharges = document =>
  html`<ul class="ledger">
      ${document.lines.map(line => renderLine(line, document.currency))}
    </ul>
    ${renderFacts(listTotals(document), 'totals')} ${renderTaxNote(document)}`;
