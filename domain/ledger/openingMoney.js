import {Refusal} from '../refusals/index.js';

/** The method of an imported advance or credit note, and of the payments made from it. */
export const OPENING_METHOD = 'opening';

export const isOpeningMoney = ({method}) => method === OPENING_METHOD;

/** The other software recorded opening money, so it is neither printed nor corrected here. */
export function assertNotOpeningMoney(receipt) {
  if (isOpeningMoney(receipt)) {
    throw new Refusal('receipt_imported');
  }
}
