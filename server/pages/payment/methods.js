import {buildUpiLink} from '@kaambahi/domain/print/upiLink';
import QRCode from 'qrcode';
import {html} from '../html.js';
import {renderFacts} from './facts.js';

async function createQrImageUrl(text) {
  const svg = await QRCode.toString(text, {type: 'svg'});
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

export async function renderUpi({invoice, organisation: {upiId, name}}) {
  if (!upiId) {
    return null;
  }
  const upiLink = buildUpiLink({
    upiId,
    payeeName: name,
    amount: invoice.balance,
    note: invoice.number,
  });

  return html`<section class="card">
    <h2>Pay by UPI</h2>
    <a class="button main" href="${upiLink}">Open a UPI app</a>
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
