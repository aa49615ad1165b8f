import Big from 'big.js';
import {getStateTaxLabel} from '../gst/states.js';
import {isReverseCharge, isTaxBorne} from '../gst/supply.js';
import {isPositive, sumMoney} from '../money.js';
import {isTaxBilled} from './totals.js';

export const sumTax = ({cgst, sgst, igst}) => sumMoney([cgst, sgst, igst]);

function listTaxes(taxSummary, {taxTreatment, placeOfSupply}) {
  return taxSummary
    .filter(({gstRate}) => isPositive(gstRate))
    .flatMap(({gstRate, cgst, sgst, igst}) => {
      if (taxTreatment === 'inter_state') {
        return [{name: 'IGST', rate: gstRate, amount: igst}];
      }
      const rate = Big(gstRate).div(2).toFixed();
      return [
        {name: 'CGST', rate, amount: cgst},
        {name: getStateTaxLabel(placeOfSupply), rate, amount: sgst},
      ];
    });
}

/** Returns `{name, rate, amount}` for each tax that is billed, such as CGST at 9. */
export const listTaxCharges = document =>
  isTaxBilled(document) ? listTaxes(document.taxSummary, document) : [];

/** As `listTaxCharges`, in rupees, for the tax that the seller bears or the client pays directly. */
export const listUnbilledTaxes = document =>
  isTaxBorne(document) || isReverseCharge(document)
    ? listTaxes(document.taxSummaryInr ?? [], document)
    : [];
