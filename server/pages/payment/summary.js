import {formatDate} from '@kaambahi/domain/dateFormats';
import {OUTCOME_LABELS} from '@kaambahi/domain/documents/status';
import {formatMoney, isPositive} from '@kaambahi/domain/money';
import _ from 'lodash';
import {html} from '../html.js';

const MAX_NAMED_INVOICE_COUNT = 5;

const OUTCOME_NOTES = {
  paid: 'This invoice is settled in full. Thank you.',
  credited: 'A credit note covers this invoice. Nothing is due.',
  written_off: 'This invoice is closed. No payment is being requested.',
};

function describeStatus({
  status,
  outcome,
  balance,
  total,
  currency,
  dueDate,
  overdue,
}) {
  if (status === 'cancelled') {
    return {
      tone: 'neutral',
      label: 'Cancelled',
      note: 'This invoice was cancelled. Please do not pay it.',
    };
  }
  if (outcome) {
    return {
      tone: outcome === 'paid' ? 'success' : 'neutral',
      label: OUTCOME_LABELS[outcome],
      note: OUTCOME_NOTES[outcome],
    };
  }
  const totalText =
    balance === total ? '' : `Of ${formatMoney(total, currency)}. `;
  return {
    tone: overdue ? 'danger' : 'info',
    label: overdue ? 'Overdue' : 'Due',
    note: `${totalText}${overdue ? 'Was due' : 'Due'} on ${formatDate(dueDate)}.`,
  };
}

export function renderSummary(invoice, pdfPath) {
  const {replacedNumber} = invoice;
  const {tone, label, note} = describeStatus(invoice);

  return html`<section class="card">
    <div>
      <div class="row">
        <h2 class="caption">Balance due</h2>
        <span class="pill ${tone}">${label}</span>
      </div>
      <p class="figure">${formatMoney(invoice.balance, invoice.currency)}</p>
      <p>${note}</p>
      ${replacedNumber && html`<p>It replaces ${replacedNumber}, which was cancelled.</p>`}
    </div>
    ${!invoice.isImported && html`<a class="button" href="${pdfPath}">Download PDF</a>`}
  </section>`;
}

function formatInvoiceNumbers(allocations) {
  const numbers = _.map(allocations, 'invoiceNumber');
  return numbers.length > MAX_NAMED_INVOICE_COUNT
    ? `${numbers.length} invoices`
    : numbers.join(', ');
}

function renderWaitingReport({
  amount,
  tds,
  currency,
  date,
  reference,
  allocations,
}) {
  const details = _.compact([
    `on ${formatDate(date)}`,
    `reference ${reference}`,
    isPositive(tds) && `with TDS of ${formatMoney(tds, currency)}`,
    `for ${formatInvoiceNumbers(allocations)}`,
  ]);
  return html`<li>
    <strong>${formatMoney(amount, currency)}</strong> ${details.join(', ')}
  </li>`;
}

export const renderWaitingReports = ({waitingReports, organisation}) =>
  waitingReports.length > 0 &&
  html`<section class="notice info" role="status">
    <h2>Reported, waiting to be confirmed</h2>
    <ul>
      ${waitingReports.map(renderWaitingReport)}
    </ul>
    <p>
      Thank you. There is no need to pay this again. The balance changes when
      ${organisation.name} sees the money arrive.
    </p>
  </section>`;
