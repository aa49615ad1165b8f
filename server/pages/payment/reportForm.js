import {paysByRemittance} from '@kaambahi/domain/clients';
import {formatAmount, isPositive} from '@kaambahi/domain/money';
import {formatAmountLabel} from '@kaambahi/domain/print/formats';
import _ from 'lodash';
import {renderAlert, renderFields, renderRefusal} from '../forms.js';
import {html} from '../html.js';

const listFields = (buyer, currency) =>
  _.compact([
    {
      name: 'amount',
      label: formatAmountLabel('Amount paid', currency),
      inputMode: 'decimal',
    },
    !paysByRemittance(buyer) && {
      name: 'tds',
      label: formatAmountLabel('TDS deducted', currency),
      inputMode: 'decimal',
      isOptional: true,
    },
    {name: 'date', label: 'Paid on', type: 'date'},
    {
      name: 'reference',
      label: paysByRemittance(buyer)
        ? 'Transaction ID'
        : 'UTR or transaction ID',
    },
  ]);

/** The form starts with `proposal`, which is `{amount, tds, date}`. `invoiceChoices` is markup that precedes its fields. */
export function renderReportForm({
  buyer,
  currency,
  path,
  proposal,
  refusedForm,
  invoiceChoices,
}) {
  const formatValue = amount =>
    isPositive(amount) ? formatAmount(amount, currency) : '';
  const form = refusedForm ?? {
    values: {
      amount: formatValue(proposal.amount),
      tds: formatValue(proposal.tds),
      date: proposal.date,
    },
  };

  return html`<form
    id="report"
    class="card"
    method="post"
    action="${path}#report">
    <h2>Already paid?</h2>
    ${renderRefusal(form, 'Your report was not sent.') ?? html`<p>Tell us, so that we can match your payment.</p>`}
    ${invoiceChoices}
    <div class="fields">${renderFields(listFields(buyer, currency), form)}</div>
    <button class="button primary">Report payment</button>
  </form>`;
}

/** For a form that was submitted when nothing was left to pay. */
export const renderUnsavedReport = ({refusedForm, organisation}) =>
  refusedForm &&
  renderAlert(
    `Your report was not sent, because nothing is due. If your payment with the reference ${refusedForm.values.reference} has not been counted, contact ${organisation.name}.`,
  );
