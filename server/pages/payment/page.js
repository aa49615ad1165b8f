import {isPositive} from '@kaambahi/domain/money';
import {formatPhone} from '@kaambahi/domain/phone';
import {getDocumentTitle} from '@kaambahi/domain/print/titles';
import {html} from '../html.js';
import {renderLayout} from '../layout.js';
import {renderInvoice, renderPayments} from './invoice.js';
import {renderBankTransfer, renderUpi} from './methods.js';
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

const renderPaymentSteps = async view => [
  await renderUpi(view),
  renderBankTransfer(view),
  renderReportForm(view),
];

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

export const renderUnknownLinkPage = context =>
  renderLayout(context, {
    title: 'Payment link not found',
    header: html`<h1>Payment link not found</h1>`,
    content: html`<section class="card">
      <h2>This link opens no invoice</h2>
      <p>
        Part of the address may be missing. Open the link straight from the
        message that you received, or ask the sender to share it again.
      </p>
    </section>`,
  });
