import {isOverdue} from '@kaambahi/domain/documents/status';
import {deductReports} from '@kaambahi/domain/ledger/reportedTransfers';
import {
  addMoney,
  formatMoney,
  isGreater,
  isPositive,
  isZero,
  negateMoney,
  subtractMoney,
  sumMoneyBy,
} from '@kaambahi/domain/money';
import _ from 'lodash';
import {renderFacts} from '../facts.js';
import {html} from '../html.js';
import {renderWaitingReports} from '../payment/summary.js';
import {renderCreditNoteList, renderInvoiceList} from './documentLists.js';
import {renderAccountLayout} from './layout.js';

const MAX_OPEN_ROW_COUNT = 500;

function renderBalance({
  client,
  openInvoices,
  waitingReports,
  linkPath,
  today,
}) {
  const {balanceDue, creditOwed, unappliedAmount, currency} = client;
  const credit = addMoney(creditOwed, unappliedAmount);
  const isInCredit = isGreater(credit, balanceDue);
  const netBalance = subtractMoney(balanceDue, credit);
  const unreported = deductReports(openInvoices, waitingReports);
  // Credit covers the oldest invoices first, as in a reminder.
  const sumPayable = invoices =>
    subtractMoney(sumMoneyBy(invoices, 'balance'), credit);
  const overdue = sumPayable(
    unreported.filter(invoice => isOverdue(invoice, today)),
  );
  const facts = [
    ['Open invoices', formatMoney(balanceDue, currency)],
    ['Your credit', formatMoney(negateMoney(credit), currency)],
  ];

  return html`<section class="card split">
    <div>
      <h2 class="caption">${isInCredit ? 'In your favour' : 'Balance due'}</h2>
      <p class="figure">
        ${formatMoney(isInCredit ? negateMoney(netBalance) : netBalance, currency)}
      </p>
      ${isPositive(overdue) && html`<p class="pill danger">${formatMoney(overdue, currency)} overdue</p>`}
      ${isZero(balanceDue) && html`<p>Nothing is due. Thank you.</p>`}
    </div>
    <div class="ledger">
      ${isPositive(credit) && isPositive(balanceDue) && renderFacts(facts)}
      ${isPositive(sumPayable(unreported)) && html`<a class="button main" href="${linkPath}/transfer">Pay or report a payment</a>`}
    </div>
  </section>`;
}

function renderOpenInvoices(view) {
  const {openInvoices, waitingReports} = view;
  const invoices = _.sortBy(openInvoices, ['dueDate', 'id']).slice(
    0,
    MAX_OPEN_ROW_COUNT,
  );
  const rows = _.zipWith(
    invoices,
    deductReports(invoices, waitingReports),
    (invoice, unreported) => ({
      ...invoice,
      isReported: isZero(unreported.balance),
    }),
  );
  const omittedCount = openInvoices.length - rows.length;

  return (
    rows.length > 0 &&
    html`<section class="card">
      <h2>Open invoices</h2>
      ${renderInvoiceList(rows, view)}
      ${omittedCount > 0 && html`<p>The statement’s PDF lists these and ${omittedCount} more.</p>`}
    </section>`
  );
}

function renderCredit(view) {
  const {unappliedAmount, currency} = view.client;
  const hasUnapplied = isPositive(unappliedAmount);
  const hasNotes = view.creditNotes.length > 0;

  return (
    (hasUnapplied || hasNotes) &&
    html`<section class="card">
      <h2>Your credit</h2>
      ${hasUnapplied && renderFacts([['Paid on account', html`<strong>${formatMoney(unappliedAmount, currency)}</strong>`]])}
      ${hasNotes && renderCreditNoteList(view, 'unusedCredit')}
    </section>`
  );
}

function renderSettledInvoices(view) {
  const {items, next} = view.settledPage;

  return (
    items.length > 0 &&
    html`<section class="card">
      <h2>Settled invoices</h2>
      ${renderInvoiceList(items, view)}
      ${next && html`<a class="button" href="${view.linkPath}/paid?after=${next}">Older invoices</a>`}
    </section>`
  );
}

export const renderOverviewPage = (context, view) =>
  renderAccountLayout(context, view, {
    tab: 'Invoices',
    content: [
      renderWaitingReports(view),
      renderBalance(view),
      renderOpenInvoices(view),
      renderCredit(view),
      renderSettledInvoices(view),
    ],
  });

export const renderSettledPage = (context, view) =>
  renderAccountLayout(context, view, {
    tab: 'Invoices',
    title: 'Settled invoices',
    content:
      renderSettledInvoices(view) ||
      html`<p class="card">There are no older invoices.</p>`,
  });
