import Big from 'big.js';
import _ from 'lodash';
import {calculateLineAmount} from '../documents/totals.js';
import {isGoodsCode} from '../gst/hsnCodes.js';
import {
  addMoney,
  formatMoney,
  isPositive,
  subtractMoney,
  toPaise,
} from '../money.js';

const ONE_PAISA = '0.01';

/** Returns the `{qty, unitPrice}` that give exactly `taxable`: one, or else two whose prices are a paisa apart. */
function priceQuantity({qty, taxable}, quotedPrice) {
  const lowerPrice = Big(taxable).div(qty).toFixed(2, Big.roundDown);
  const higherPrice = addMoney(lowerPrice, ONE_PAISA);
  const getAmount = unitPrice => calculateLineAmount({qty, unitPrice});
  const exactPrice = [quotedPrice, lowerPrice, higherPrice].find(
    unitPrice => getAmount(unitPrice) === taxable,
  );
  if (exactPrice) {
    return [{qty, unitPrice: exactPrice}];
  }
  const higherQty = toPaise(subtractMoney(taxable, getAmount(lowerPrice)));
  return [
    {qty: Big(qty).minus(higherQty).toFixed(), unitPrice: lowerPrice},
    {qty: String(higherQty), unitPrice: higherPrice},
  ];
}

// GSTR-1 reports the quantity of goods, and none for a service.
const priceShare = (line, share) =>
  isGoodsCode(line.hsnSac) && isPositive(share.qty)
    ? priceQuantity(share, line.unitPrice)
    : [{qty: '1', unit: null, unitPrice: share.taxable}];

/** Returns the lines that bill the stage's `shares`, which are net of the quote's discount. */
export const buildStageLines = ({lines, currency}, {name, percent, shares}) =>
  lines.flatMap((line, index) =>
    priceShare(line, shares[index]).map(price => ({
      ..._.omit(line, ['taxable', 'tax']),
      ...price,
      description: `${line.description}\n${name}: ${percent}% of ${formatMoney(line.taxable, currency)}`,
    })),
  );
