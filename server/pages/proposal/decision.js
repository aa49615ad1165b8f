import {formatDate, formatInstant} from '@kaambahi/domain/dateFormats';
import {formatMoney} from '@kaambahi/domain/money';
import {renderAlert, renderFields, renderRefusal} from '../forms.js';
import {html} from '../html.js';

const NAME_FIELD = {name: 'name', label: 'Your name', autoComplete: 'name'};
const ACCEPT_FIELDS = [
  NAME_FIELD,
  {name: 'poNumber', label: 'PO number', isOptional: true},
];
const DECLINE_FIELDS = [
  {...NAME_FIELD, id: 'decline-name'},
  {name: 'reason', label: 'Reason', type: 'textarea'},
];

const renderAcceptForm = ({quote, linkPath}, form) =>
  html`<form id="accept" class="card" method="post" action="${linkPath}#accept">
    <h2>Accept this proposal</h2>
    ${renderRefusal(form, 'It has not been accepted yet.')}
    <input type="hidden" name="decision" value="accept" />
    ${renderFields(ACCEPT_FIELDS, form)}
    <p class="caption">
      You accept ${quote.number} for
      ${formatMoney(quote.total, quote.currency)}, on behalf of
      ${quote.clientName}. Your name and the time are recorded.
    </p>
    <button class="button main">Accept proposal</button>
  </form>`;

const renderDeclineForm = ({linkPath}, form) =>
  html`<details ${form.refusal && 'open'}>
    <summary>Not going ahead?</summary>
    <form id="decline" class="card" method="post" action="${linkPath}#decline">
      <h2>Decline this proposal</h2>
      ${renderRefusal(form, 'It has not been declined yet.')}
      <input type="hidden" name="decision" value="decline" />
      ${renderFields(DECLINE_FIELDS, form)}
      <button class="button">Decline proposal</button>
    </form>
  </details>`;

export function renderDecisionForms(view) {
  const {quote, refusedForm} = view;
  const blankForm = {values: {poNumber: quote.poNumber}};
  const typedForm = refusedForm ?? blankForm;
  const isDeclining = typedForm.values.decision === 'decline';
  return [
    renderAcceptForm(view, isDeclining ? blankForm : typedForm),
    renderDeclineForm(view, isDeclining ? typedForm : blankForm),
  ];
}

/** A member may have recorded the answer, and then it has no `visitorName`. */
function formatDecision(label, {details, createdAt}) {
  const author = details.visitorName ? ` by ${details.visitorName}` : '';
  return `${label}${author} on ${formatInstant(createdAt)} IST.`;
}

function buildOutcome({quote, decision, organisation}) {
  const {status, validUntil} = quote;
  if (status === 'expired') {
    return {
      tone: 'neutral',
      title: 'This proposal has expired',
      text: `It was valid until ${formatDate(validUntil)}. Ask ${organisation.name} for a new one.`,
    };
  }
  return status === 'accepted'
    ? {
        tone: 'success',
        title: 'This proposal has been accepted',
        text: `${formatDecision('Accepted', decision)} Thank you.`,
      }
    : {
        tone: 'neutral',
        title: 'This proposal has been declined',
        text: `${formatDecision('Declined', decision)} If that changes, ask ${organisation.name} for a new one.`,
      };
}

/** For a quote that can no longer be answered. */
export function renderOutcome(view) {
  const {tone, title, text} = buildOutcome(view);

  return [
    html`<section class="notice ${tone}" role="status">
      <h2>${title}</h2>
      <p>${text}</p>
    </section>`,
    view.refusedForm &&
      renderAlert(
        'It cannot be changed now, so the form that you just sent was not saved.',
      ),
  ];
}
