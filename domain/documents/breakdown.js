import Big from 'big.js';
import {getStateTaxLabel} from '../gst/states.js';
import {isPositive, sumMoney} from '../money.js';

export const sumTax = ({cgst, sgst, igst}) => sumMoney([cgst, sgst, igst]);

/** Returns `{name, rate, amount}` for each tax that is charged, such as CGST at 9. */
export function listTaxCharges({taxSummary, taxTreatment, placeOfSupply}) {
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
