import {isPositive} from '@kaambahi/domain/money';
import {calculateUnreportedBalance} from '@kaambahi/domain/paymentLinks';
import {formatPhone} from '@kaambahi/domain/phone';
import {getDocumentTitle} from '@kaambahi/domain/print/titles';
import {html} from '../html.js';
import {renderLayout} from '../layout.js';
import {renderInvoice, renderPayments} from './invoice.js';
import {
  renderBankTransfer,
  renderForeignDetails,
  renderUpi,
} from './methods.js';
import {renderReportForm, renderUnsavedReport} from './reportForm.js';
import {renderSummary, renderWaitingReports} from './summary.js';

const renderHeader = ({organisation, pagePath}, subtitle) => html`
  ${organisation.logoUrl && html`<img src="${pagePath}/logo" alt="" />`}
  <div>
    <h1>${organisation.name}</h1>
    <p>${subtitle}</p>
  </div>
`;

const renderContact = ({email, phone}) =>
  (email || phone) &&
  html`<address>
    <p class="caption">Questions about this invoice?</p>
    ${email && html`<a href="mailto:${email}">${email}</a>`}
    ${phone && html`<a href="tel:${phone}">${formatPhone(phone)}</a>`}
  </address>`;

const renderSteps = async (view, amount) => [
  await renderUpi(view, amount),
  renderBankTransfer(view),
  renderForeignDetails(view),
  renderReportForm(view, amount),
];

/** Asks only for what has not been reported yet, so that nothing is paid twice. */
async function renderPaymentSteps(view) {
  const {invoice, waitingReports, submission} = view;
  const amount = calculateUnreportedBalance(invoice, waitingReports);
  if (isPositive(amount)) {
    return renderSteps(view, amount);
  }
  return html`<details ${submission && 'open'}>
    <summary>Did your payment fail?</summary>
    ${await renderSteps(view, invoice.balance)}
  </details>`;
}

/** `view` is the result of `getLinkDetails`, with `pagePath` and `submission`. */
export async function renderPaymentPage(context, view) {
  const {invoice, organisation} = view;
  const invoiceName = `${getDocumentTitle(invoice)} ${invoice.number}`;

  return renderLayout(context, {
    title: `${invoiceName} from ${organisation.name}`,
    header: renderHeader(view, invoiceName),
    content: [
      renderSummary(view),
      renderWaitingReports(view),
      isPositive(invoice.balance)
        ? await renderPaymentSteps(view)
        : renderUnsavedReport(view),
      renderPayments(view),
      renderInvoice(view),
      renderContact(organisation),
    ],
  });
}
