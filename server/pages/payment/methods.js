import {paysByRemittance} from '@kaambahi/domain/clients';
import {isForeign} from '@kaambahi/domain/currencies';
import {formatMoney, formatRupees, isPositive} from '@kaambahi/domain/money';
import {buildUpiLink} from '@kaambahi/domain/print/upiLink';
import {getUpiOptions} from '@kaambahi/domain/upi';
import QRCode from 'qrcode';
import {renderFacts} from '../facts.js';
import {html} from '../html.js';

async function renderQrCode(upiLink) {
  const svg = await QRCode.toString(upiLink, {type: 'svg'});
  const imageUrl = `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
  return html`<figure>
    <img src="${imageUrl}" alt="UPI QR code" />
    <figcaption class="caption">
      Scan with any UPI app, or pay to the ID below
    </figcaption>
  </figure>`;
}

const renderTdsNote = ({tds}) =>
  isPositive(tds) &&
  html`<p class="caption">
    The amount is after your usual TDS of ${formatRupees(tds)}.
  </p>`;

async function renderUpi(payment, {hasQrCode, hasButton}) {
  const {seller, amount, remark} = payment;
  const upiLink = buildUpiLink({
    upiId: seller.upiId,
    payeeName: seller.name,
    amount,
    note: remark,
  });
  const facts = [
    ['UPI ID', seller.upiId],
    ['Amount', hasQrCode && !hasButton && formatRupees(amount)],
  ];

  return html`<section class="card">
    <h2>Pay by UPI</h2>
    ${hasButton && html`<a class="button main" href="${upiLink}">Pay ${formatRupees(amount)}</a>`}
    ${hasQrCode ? await renderQrCode(upiLink) : html`<p>Most banks allow at most ₹1 lakh a day by UPI.</p>`}
    ${renderFacts(facts, 'copyable')} ${hasQrCode && renderTdsNote(payment)}
  </section>`;
}

function renderBankTransfer(payment) {
  const {seller, buyer, amount, currency, remark} = payment;
  const facts = [
    ['Name', seller.bankAccountName ?? seller.name],
    ['Account', seller.bankAccountNumber],
    ['IFSC', seller.bankIfsc],
    ['SWIFT', paysByRemittance(buyer) && seller.bankSwift],
    ['Currency', isForeign(payment) && currency],
    ['Bank', seller.bankName],
    ['Amount', formatMoney(amount, currency)],
    ['Remark', remark],
  ];

  return (
    seller.bankAccountNumber &&
    html`<section class="card">
      <h2>Pay by bank transfer</h2>
      ${renderFacts(facts, 'copyable')} ${renderTdsNote(payment)}
    </section>`
  );
}

const renderForeignDetails = ({seller, buyer}) =>
  paysByRemittance(buyer) &&
  seller.foreignPaymentDetails &&
  html`<section class="card">
    <h2>${seller.bankAccountNumber ? 'Other ways to pay' : 'How to pay'}</h2>
    <p class="multiline">${seller.foreignPaymentDetails}</p>
  </section>`;

/** `payment` is `{seller, buyer, currency, amount, tds, remark}`. UPI leads only if it can pay the amount. */
export async function renderPaymentMethods(payment) {
  const options = getUpiOptions(payment);
  const upi = options.hasId && (await renderUpi(payment, options));
  const transfers = [
    renderBankTransfer(payment),
    renderForeignDetails(payment),
  ];
  return options.hasQrCode ? [upi, transfers] : [transfers, upi];
}
