import {countDaysBetween} from '@kaambahi/domain/calendar';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {isOverdue, OUTCOME_LABELS} from '@kaambahi/domain/documents/status';
import {formatMoney} from '@kaambahi/domain/money';
import _ from 'lodash';
import {html} from '../html.js';

function buildStatusPill(invoice, today) {
  const {outcome, dueDate} = invoice;
  if (outcome) {
    return {
      tone: outcome === 'paid' ? 'success' : 'neutral',
      label: OUTCOME_LABELS[outcome],
    };
  }
  const dayCount = countDaysBetween(dueDate, today);
  return isOverdue(invoice, today)
    ? {
        tone: 'danger',
        label: `${dayCount} ${dayCount === 1 ? 'day' : 'days'} overdue`,
      }
    : {tone: 'neutral', label: `Due ${formatDate(dueDate)}`};
}

const renderPill = ({tone, label}) =>
  html`<span class="pill ${tone}">${label}</span>`;

/** Shows `amount`, above the document's total if that differs. */
const renderAmount = ({total, currency}, amount) =>
  html`<div class="amount">
    <strong>${formatMoney(amount, currency)}</strong>
    ${amount !== total && html`<p class="caption">of ${formatMoney(total, currency)}</p>`}
  </div>`;

const renderPdfLink = ({id, number, isImported}, linkPath) =>
  !isImported &&
  html`<a href="${linkPath}/documents/${id}/pdf" aria-label="PDF of ${number}"
    >PDF</a
  >`;

function renderInvoiceRow(invoice, {linkPath, today}) {
  const {id, number, date, poNumber, outcome, total, balance, isReported} =
    invoice;
  const path = `${linkPath}/invoices/${id}`;
  const pill = isReported
    ? {tone: 'info', label: 'Payment reported'}
    : buildStatusPill(invoice, today);

  return html`<li>
    <a class="title" href="${path}">
      <strong>${number}</strong>
      <p class="caption">
        ${_.compact([formatDate(date), invoice.title, poNumber && `PO ${poNumber}`]).join(' · ')}
      </p>
    </a>
    <p class="status">${renderPill(pill)}</p>
    ${renderAmount(invoice, outcome ? total : balance)}
    <p class="actions">
      <a href="${path}#ask" aria-label="Ask about ${number}">Ask</a>
      ${renderPdfLink(invoice, linkPath)}
    </p>
  </li>`;
}

/** An invoice with `isReported` has its whole balance in waiting reports. */
export const renderInvoiceList = (invoices, view) =>
  html`<ul class="entries">
    ${invoices.map(invoice => renderInvoiceRow(invoice, view))}
  </ul>`;

/** `amountName` is the field that each row shows. */
export const renderCreditNoteList = ({creditNotes, linkPath}, amountName) =>
  html`<ul class="ledger">
    ${creditNotes.map(
      note =>
        html`<li class="row">
          <a class="title" href="${linkPath}/documents/${note.id}/pdf">
            <strong>${note.number}</strong>
            <p class="caption">${formatDate(note.date)} · PDF</p>
          </a>
          ${renderAmount(note, note[amountName])}
        </li>`,
    )}
  </ul>`;
