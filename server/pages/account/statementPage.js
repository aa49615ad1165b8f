import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatMoney, isGreater, ZERO} from '@kaambahi/domain/money';
import {formatEntryLines} from '@kaambahi/domain/print/statementEntry';
import _ from 'lodash';
import {renderColumns} from '../clientLayout.js';
import {renderFields, renderRefusal} from '../forms.js';
import {html} from '../html.js';
import {renderAccountLayout} from './layout.js';

const MAX_ROW_COUNT = 500;
const PERIOD_FIELDS = [
  {name: 'from', label: 'From', type: 'date'},
  {name: 'to', label: 'To', type: 'date'},
];

function renderPeriodForm({statement, linkPath, refusedForm}) {
  const form = refusedForm ?? {values: statement};

  return html`<form class="card" method="get" action="${linkPath}/statement">
    <h2>Period</h2>
    ${renderRefusal(form, 'No statement was made.')}
    <div class="fields">${renderFields(PERIOD_FIELDS, form)}</div>
    <button class="button">Show statement</button>
  </form>`;
}

function renderClosingBalance({statement, linkPath}) {
  const {from, to, closingBalance, currency} = statement;

  return html`<section class="card">
    <div>
      <h2 class="caption">Balance on ${formatDate(to)}</h2>
      <p class="figure">${formatMoney(closingBalance, currency)}</p>
      ${isGreater(ZERO, closingBalance) && html`<p>This is in your favour.</p>`}
    </div>
    <a
      class="button primary"
      href="${linkPath}/statement/pdf?${new URLSearchParams({from, to}).toString()}"
      >Download PDF</a
    >
  </section>`;
}

/** A browser would otherwise break a document's number at its hyphen. */
const renderWords = text =>
  text.split(' ').map(word => html`<span class="word">${word}</span> `);

function renderEntry(entry, currency) {
  const [title, ...details] = formatEntryLines(entry);

  return html`<li class="row">
    <div>
      <p>${renderWords(title)}</p>
      <p class="caption">${[formatDate(entry.date), ...details].join(' · ')}</p>
    </div>
    <div class="amount">
      <strong>${formatMoney(entry.amount, currency)}</strong>
      ${entry.balance && html`<p class="caption">Bal. ${formatMoney(entry.balance, currency)}</p>`}
    </div>
  </li>`;
}

function renderEntries({from, to, openingBalance, entries, currency}) {
  const opening = {kind: 'opening', date: from, amount: openingBalance};
  const rows = _.takeRight([opening, ...entries], MAX_ROW_COUNT);

  return html`<section class="card">
    <h2>${formatDate(from)} to ${formatDate(to)}</h2>
    ${rows[0] !== opening && html`<p>These are the last ${MAX_ROW_COUNT} entries. The PDF has them all.</p>`}
    <ul class="ledger">
      ${rows.map(entry => renderEntry(entry, currency))}
    </ul>
    ${entries.length === 0 && html`<p class="caption">Nothing was invoiced or paid in this period.</p>`}
  </section>`;
}

export const renderStatementPage = (context, view) =>
  renderAccountLayout(context, view, {
    tab: 'Statement',
    content: view.refusedForm
      ? renderPeriodForm(view)
      : renderColumns(
          [renderClosingBalance(view), renderPeriodForm(view)],
          renderEntries(view.statement),
          'end',
        ),
  });
