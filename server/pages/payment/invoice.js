import {formatDate} from '@kaambahi/domain/dateFormats';
import {isZero, subtractMoney} from '@kaambahi/domain/money';
import {getPublicReference} from '@kaambahi/domain/paymentLinks';
import {renderAmountRow, renderCharges} from '../charges.js';
import {renderFacts} from '../facts.js';
import {html} from '../html.js';

const renderPayment = payment =>
  renderAmountRow({
    ...payment,
    title: formatDate(payment.date),
    caption: getPublicReference(payment),
  });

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

const formatStage = ({stage, stageIndex}) =>
  `${stage.name} (${stageIndex + 1} of ${stage.stageCount})`;

export function renderInvoice({invoice}) {
  const facts = [
    ['Billed to', invoice.clientName],
    ['For', invoice.title],
    ['Stage', invoice.stage && formatStage(invoice)],
    ['Invoice date', formatDate(invoice.date)],
    ['PO number', invoice.poNumber],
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
