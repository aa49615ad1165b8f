import {getTypeTitle} from './titles.js';

const MAX_BUYER_LENGTH = 40;

/**
 * Returns a name such as `Invoice-INV-26-27-0042-Acme-Traders.pdf`. It is ASCII,
 * so it is safe in a path, a URI and a header.
 */
export function getDocumentFileName(document) {
  const description = [
    document.status === 'cancelled' ? 'Cancelled' : '',
    getTypeTitle(document),
    document.number ?? 'Draft',
    document.buyer.name.slice(0, MAX_BUYER_LENGTH),
  ].join(' ');
  const unaccented = description
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
  return `${unaccented.match(/[A-Za-z0-9]+/g).join('-')}.pdf`;
}
