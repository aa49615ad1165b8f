import {getReceiptTitle, getTypeTitle} from './titles.js';

const MAX_BUYER_LENGTH = 40;

/** The name is ASCII, so it is safe in a path, a URI and a header. */
function toPdfFileName(description) {
  const unaccented = description
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
  return `${unaccented.match(/[A-Za-z0-9]+/g).join('-')}.pdf`;
}

/** Returns a name such as `Invoice-INV-26-27-0042-Acme-Traders.pdf`. */
export function getDocumentFileName(document) {
  const description = [
    document.status === 'cancelled' ? 'Cancelled' : '',
    getTypeTitle(document),
    document.number ?? 'Draft',
    document.buyer.name.slice(0, MAX_BUYER_LENGTH),
  ].join(' ');
  return toPdfFileName(description);
}

export const getStatementFileName = ({buyer, from, to}) =>
  toPdfFileName(
    `Statement ${buyer.name.slice(0, MAX_BUYER_LENGTH)} ${from} to ${to}`,
  );

export function getReceiptFileName(receipt, refund) {
  const {voucherNumber, date, voidedAt} = refund ?? receipt;
  return toPdfFileName(
    [
      voidedAt ? 'Void' : '',
      getReceiptTitle(receipt, refund),
      voucherNumber ?? date,
      receipt.clientName.slice(0, MAX_BUYER_LENGTH),
    ].join(' '),
  );
}
