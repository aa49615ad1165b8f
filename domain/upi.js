import {paysByRemittance} from './clients.js';
import {isGreater} from './money.js';

// NPCI's usual limit for one payment. Only some categories of merchant have a higher one.
const MAX_UPI_AMOUNT = '100000';

/**
 * Returns how a page or a PDF may offer UPI for `amount`. Banks decline a payment that a `upi://`
 * link starts unless the payee is a verified merchant (NPCI circulars OC 76A and 76C).
 */
export function getUpiOptions({seller, buyer, amount}) {
  const hasId = Boolean(seller.upiId) && !paysByRemittance(buyer);
  const hasQrCode = hasId && !isGreater(amount, MAX_UPI_AMOUNT);
  return {
    hasId,
    hasQrCode,
    hasButton: hasQrCode && Boolean(seller.isUpiMerchant),
  };
}
