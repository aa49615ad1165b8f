import {getIndiaDate} from '@kaambahi/domain/calendar';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {getDocumentTitle} from '@kaambahi/domain/print/titles';
import {isUnanswered} from '@kaambahi/domain/questions';
import {renderColumns} from '../clientLayout.js';
import {renderField, renderFields, renderRefusal} from '../forms.js';
import {html} from '../html.js';
import {renderInvoice, renderPayments} from '../payment/invoice.js';
import {renderSummary, renderWaitingReports} from '../payment/summary.js';
import {renderCreditNoteList} from './documentLists.js';
import {renderAccountLayout} from './layout.js';

const BODY_FIELD = {name: 'body', label: 'Your question', type: 'textarea'};
const SENDER_FIELDS = [
  {name: 'name', label: 'Your name', autoComplete: 'name'},
  {
    name: 'email',
    label: 'Your e-mail',
    type: 'email',
    inputMode: 'email',
    autoComplete: 'email',
  },
];

const renderCreditNotes = view =>
  view.creditNotes.length > 0 &&
  html`<section class="card">
    <h2>Credit notes</h2>
    ${renderCreditNoteList(view, 'total')}
  </section>`;

const renderQuestion = question =>
  html`<li class="field">
    <p>
      ${
        isUnanswered(question)
          ? html`<span class="pill info">Sent, waiting for an answer</span>`
          : html`<span class="pill success"
              >Answered on ${formatDate(question.answerDate)}</span
            >`
      }
    </p>
    <p class="multiline">${question.body}</p>
    <p class="caption">
      ${question.name}, ${formatDate(getIndiaDate(question.createdAt))}
    </p>
  </li>`;

const renderQuestions = ({questions}) =>
  questions.length > 0 &&
  html`<section id="questions" class="card">
    <h2>Your questions</h2>
    <ul class="ledger">
      ${questions.map(renderQuestion)}
    </ul>
  </section>`;

function renderQuestionForm({invoice, linkPath, refusedForm}) {
  const form = refusedForm ?? {values: {}};

  return html`<form
    id="ask"
    class="card"
    method="post"
    action="${linkPath}/invoices/${invoice.id}#ask">
    <h2>Ask about this invoice</h2>
    ${renderRefusal(form, 'Your question was not sent.') ?? html`<p>We will answer by e-mail.</p>`}
    ${renderField(BODY_FIELD, form)}
    <div class="fields">${renderFields(SENDER_FIELDS, form)}</div>
    <button class="button primary">Send question</button>
  </form>`;
}

export function renderInvoicePage(context, view) {
  const {invoice, linkPath} = view;
  const title = `${getDocumentTitle(invoice)} ${invoice.number}`;

  return renderAccountLayout(context, view, {
    tab: 'Invoices',
    title,
    content: [
      html`<h2>${title}</h2>`,
      renderColumns(
        [
          renderSummary(invoice, `${linkPath}/documents/${invoice.id}/pdf`),
          renderWaitingReports(view),
          renderInvoice(view),
        ],
        [
          renderPayments(view),
          renderCreditNotes(view),
          renderQuestions(view),
          renderQuestionForm(view),
        ],
      ),
    ],
  });
}
