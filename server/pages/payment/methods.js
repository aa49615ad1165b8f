import {paysByRemittance} from '@kaambahi/domain/clients';
import {isForeign} from '@kaambahi/domain/currencies';
import {formatRupees, isGreater} from '@kaambahi/domain/money';
import {buildUpiLink} from '@kaambahi/domain/print/upiLink';
import QRCode from 'qrcode';
import {html} from '../html.js';
import {renderFacts} from './facts.js';

const USUAL_UPI_LIMIT = '100000';

async function createQrImageUrl(text) {
  const svg = await QRCode.toString(text, {type: 'svg'});
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

export async function renderUpi(
  {invoice, organisation: {upiId, name}},
  amount,
) {
  if (!upiId || paysByRemittance(invoice.buyer)) {
    return null;
  }
  const upiLink = buildUpiLink({
    upiId,
    payeeName: name,
    amount,
    note: invoice.number,
  });

  return html`<section class="card">
    <h2>Pay by UPI</h2>
    <a class="button main" href="${upiLink}">Pay ${formatRupees(amount)}</a>
    ${isGreater(amount, USUAL_UPI_LIMIT) && html`<p class="caption">Your bank may refuse a UPI payment above ₹1 lakh.</p>`}
    <figure>
      <img src="${await createQrImageUrl(upiLink)}" alt="UPI QR code" />
      <figcaption class="caption">Or scan with any UPI app</figcaption>
    </figure>
    ${renderFacts([['UPI ID', upiId]], 'copyable')}
  </section>`;
}

export function renderBankTransfer({invoice, organisation}) {
  const facts = [
    ['Name', organisation.bankAccountName ?? organisation.name],
    ['Account', organisation.bankAccountNumber],
    ['IFSC', organisation.bankIfsc],
    ['SWIFT', paysByRemittance(invoice.buyer) && organisation.bankSwift],
    ['Currency', isForeign(invoice) && invoice.currency],
    ['Bank', organisation.bankName],
    ['Remark', invoice.number],
  ];

  return (
    organisation.bankAccountNumber &&
    html`<section class="card">
      <h2>Pay by bank transfer</h2>
      ${renderFacts(facts, 'copyable')}
    </section>`
  );
}

export const renderForeignDetails = ({invoice, organisation}) =>
  paysByRemittance(invoice.buyer) &&
  organisation.foreignPaymentDetails &&
  html`<section class="card">
    <h2>
      ${organisation.bankAccountNumber ? 'Other ways to pay' : 'How to pay'}
    </h2>
    <p class="multiline">${organisation.foreignPaymentDetails}</p>
  </section>`;
