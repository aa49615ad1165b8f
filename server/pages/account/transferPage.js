import {formatDate} from '@kaambahi/domain/dateFormats';
import {
  deductReports,
  proposeTransfer,
} from '@kaambahi/domain/ledger/reportedTransfers';
import {
  addMoney,
  formatMoney,
  isPositive,
  subtractMoney,
  ZERO,
} from '@kaambahi/domain/money';
import {MAX_ALLOCATION_COUNT} from '@kaambahi/domain/schemas/receipts';
import _ from 'lodash';
import {renderColumns} from '../clientLayout.js';
import {html} from '../html.js';
import {renderPaymentMethods} from '../payment/methods.js';
import {renderReportForm, renderUnsavedReport} from '../payment/reportForm.js';
import {renderWaitingReports} from '../payment/summary.js';
import {renderAccountLayout} from './layout.js';

// Two numbers fit the remark of a transfer.
const MAX_REMARK_INVOICE_COUNT = 2;

/** Asks for what is neither reported nor covered by the client's credit. */
function renderMethods({organisation, client}, unreportedInvoices) {
  const invoices = unreportedInvoices.filter(({balance}) =>
    isPositive(balance),
  );
  const {amount, tds} = proposeTransfer(invoices, client.tdsRate);
  const netAmount = subtractMoney(
    amount,
    addMoney(client.creditOwed, client.unappliedAmount),
  );
  if (!isPositive(netAmount)) {
    return html`<p class="card">There is nothing more to pay. Thank you.</p>`;
  }
  return renderPaymentMethods({
    seller: organisation,
    buyer: client,
    currency: client.currency,
    amount: netAmount,
    tds,
    remark:
      invoices.length <= MAX_REMARK_INVOICE_COUNT
        ? _.map(invoices, 'number').join(' ')
        : client.name,
  });
}

function renderChoice(invoice, {unreportedBalance, isTicked}) {
  const {id, number, dueDate, balance, currency} = invoice;
  const reported = subtractMoney(balance, unreportedBalance);

  return html`<label class="choice">
    <input
      type="checkbox"
      name="invoiceIds"
      value="${id}"
      ${isTicked && 'checked'} />
    <span class="row">
      <span>${number}</span>
      <span class="amount">${formatMoney(balance, currency)}</span>
      <span class="caption">
        Due ${formatDate(dueDate)}
        ${isPositive(reported) && `· ${formatMoney(reported, currency)} already reported`}
      </span>
    </span>
  </label>`;
}

function renderChoices({openInvoices, refusedForm}, unreportedInvoices) {
  const tickedIds = new Set(refusedForm?.values.invoiceIds);
  const choices = openInvoices
    .slice(0, MAX_ALLOCATION_COUNT)
    .map((invoice, index) =>
      renderChoice(invoice, {
        unreportedBalance: unreportedInvoices[index].balance,
        isTicked:
          tickedIds.has(invoice.id) ||
          (!refusedForm && openInvoices.length === 1),
      }),
    );

  return html`<fieldset aria-describedby="invoiceIds-error">
    <legend>Invoices paid</legend>
    <p id="invoiceIds-error" class="error">
      ${refusedForm?.refusal.fields?.invoiceIds}
    </p>
    ${choices}
  </fieldset>`;
}

function renderForm(view, unreportedInvoices) {
  const {client, openInvoices, linkPath, today, refusedForm} = view;
  if (openInvoices.length === 0) {
    return renderUnsavedReport(view);
  }
  return renderReportForm({
    buyer: client,
    currency: client.currency,
    path: `${linkPath}/transfer`,
    // Without script, a proposed amount could not follow the ticks.
    proposal: {amount: ZERO, tds: ZERO, date: today},
    refusedForm,
    invoiceChoices: renderChoices(view, unreportedInvoices),
  });
}

export async function renderTransferPage(context, view) {
  const unreportedInvoices = deductReports(
    view.openInvoices,
    view.waitingReports,
  );

  return renderAccountLayout(context, view, {
    tab: 'Pay',
    content: [
      renderWaitingReports(view),
      renderColumns(
        await renderMethods(view, unreportedInvoices),
        renderForm(view, unreportedInvoices),
        'end',
      ),
    ],
  });
}
