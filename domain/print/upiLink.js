import _ from 'lodash';

// Keeps the QR code coarse enough to scan: an Indic letter encodes to 9 bytes.
const MAX_PAYEE_LENGTH = 40;
const MAX_NOTE_LENGTH = 50;
// encodeURIComponent throws on half of a surrogate pair.
const LONE_SURROGATE = /\p{Surrogate}/gu;

const truncateWords = (text, length) =>
  _.truncate(text, {length, separator: ' ', omission: ''});

// `@` is legal in a query, and UPI addresses are written with it unescaped.
const encodeValue = value =>
  encodeURIComponent(value.replace(LONE_SURROGATE, '')).replace(/%40/g, '@');

/** Builds the `upi://pay` link that a UPI app opens with the payment filled in. */
export function buildUpiLink({upiId, payeeName, amount, note}) {
  const parameters = {
    pa: upiId,
    pn: truncateWords(payeeName, MAX_PAYEE_LENGTH),
    am: amount,
    cu: 'INR',
    tn: truncateWords(note, MAX_NOTE_LENGTH),
  };
  const query = Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeValue(value)}`)
    .join('&');
  return `upi://pay?${query}`;
}
