import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees, isPositive} from '@kaambahi/domain/money';
import {html} from '../html.js';

function describeStatus({status, balance, total, dueDate, overdue}) {
  if (status === 'cancelled') {
    return {
      tone: 'neutral',
      label: 'Cancelled',
      note: 'This invoice was cancelled. Please do not pay it.',
    };
  }
  if (!isPositive(balance)) {
    return {
      tone: 'success',
      label: 'Paid',
      note: 'This invoice is settled in full. Thank you.',
    };
  }
  const totalText = balance === total ? '' : `Of ${formatRupees(total)}. `;
  return {
    tone: overdue ? 'danger' : 'info',
    label: overdue ? 'Overdue' : 'Due',
    note: `${totalText}${overdue ? 'Was due' : 'Due'} on ${formatDate(dueDate)}.`,
  };
}

export function renderSummary({invoice, pagePath}) {
  const {tone, label, note} = describeStatus(invoice);

  return html`<section class="card">
    <div>
      <div class="row">
        <h2 class="caption">Balance due</h2>
        <span class="pill ${tone}">${label}</span>
      </div>
      <p class="figure">${formatRupees(invoice.balance)}</p>
      <p>${note}</p>
    </div>
    ${!invoice.isImported && html`<a class="button" href="${pagePath}/pdf">Download PDF</a>`}
  </section>`;
}

const renderWaitingReport = ({amount, date, reference}) =>
  html`<li>
    <strong>${formatRupees(amount)}</strong> on ${formatDate(date)}, reference
    ${reference}
  </li>`;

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
