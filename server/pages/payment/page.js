import {
  deductReports,
  proposeTransfer,
} from '@kaambahi/domain/ledger/reportedTransfers';
import {isPositive} from '@kaambahi/domain/money';
import {getDocumentTitle} from '@kaambahi/domain/print/titles';
import {renderClientLayout, renderColumns} from '../clientLayout.js';
import {html} from '../html.js';
import {renderInvoice, renderPayments} from './invoice.js';
import {renderPaymentMethods} from './methods.js';
import {renderReportForm, renderUnsavedReport} from './reportForm.js';
import {renderSummary, renderWaitingReports} from './summary.js';

async function renderSteps(view, invoice) {
  const {organisation, tdsRate, today, linkPath, refusedForm} = view;
  const {buyer, currency, number} = invoice;
  const transfer = proposeTransfer([invoice], tdsRate);
  return [
    await renderPaymentMethods({
      ...transfer,
      seller: organisation,
      buyer,
      currency,
      remark: number,
    }),
    renderReportForm({
      buyer,
      currency,
      path: linkPath,
      proposal: {...transfer, date: today},
      refusedForm,
    }),
  ];
}

/** Returns `[methods, form?]`. It asks only for what is not reported yet, so that nothing is paid twice. */
async function renderPaymentSteps(view) {
  const {invoice, waitingReports, refusedForm} = view;
  const [unreported] = deductReports([invoice], waitingReports);
  if (isPositive(unreported.balance)) {
    return renderSteps(view, unreported);
  }
  return [
    html`<details ${refusedForm && 'open'}>
      <summary>Did your payment fail?</summary>
      ${await renderSteps(view, invoice)}
    </details>`,
  ];
}

/** `view` is the result of `getLinkDetails`, with `linkPath` and `refusedForm`. */
export async function renderPaymentPage(context, view) {
  const {invoice, linkPath} = view;
  const [methods, form] = isPositive(invoice.balance)
    ? await renderPaymentSteps(view)
    : [renderUnsavedReport(view)];

  return renderClientLayout(context, view, {
    title: `${getDocumentTitle(invoice)} ${invoice.number}`,
    content: renderColumns(
      [
        renderSummary(invoice, `${linkPath}/pdf`),
        renderWaitingReports(view),
        methods,
      ],
      [form, renderPayments(view), renderInvoice(view)],
    ),
  });
}
