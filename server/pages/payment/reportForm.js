import {paysByRemittance} from '@kaambahi/domain/clients';
import {formatAmountLabel} from '@kaambahi/domain/print/formats';
import {html} from '../html.js';

const listFields = ({currency, buyer}) => [
  {
    name: 'amount',
    label: formatAmountLabel('Amount paid', currency),
    inputMode: 'decimal',
  },
  {name: 'date', label: 'Paid on', type: 'date'},
  {
    name: 'reference',
    label: paysByRemittance(buyer) ? 'Transaction ID' : 'UTR or transaction ID',
  },
];

function renderField(field, value, error) {
  const {name, label, type = 'text', inputMode = 'text'} = field;

  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      inputmode="${inputMode}"
      value="${value}"
      aria-invalid="${String(Boolean(error))}"
      aria-describedby="${name}-error"
      autocomplete="off"
      spellcheck="false"
      required />
    <p id="${name}-error" class="error">${error}</p>
  </div>`;
}

const renderAlert = message =>
  html`<p class="notice danger" role="alert">
    Your report was not sent. ${message}
  </p>`;

export function renderReportForm(
  {invoice, today, pagePath, submission},
  amount,
) {
  const {values = {amount, date: today}, refusal} = submission ?? {};
  const fields = listFields(invoice).map(field =>
    renderField(field, values[field.name], refusal?.fields?.[field.name]),
  );
  const introduction = refusal
    ? renderAlert(refusal.fields ? 'Check the details below.' : refusal.detail)
    : html`<p>Tell us, so that we can match your payment to this invoice.</p>`;

  return html`<form
    id="report"
    class="card"
    method="post"
    action="${pagePath}#report">
    <h2>Already paid?</h2>
    ${introduction} ${fields}
    <button class="button primary">Report payment</button>
  </form>`;
}

/** For a form that was submitted after the invoice had been paid or cancelled. */
export const renderUnsavedReport = ({submission, organisation}) =>
  submission &&
  renderAlert(
    `Nothing is due on this invoice. If your payment with the reference ${submission.values.reference} is not listed here, contact ${organisation.name}.`,
  );
