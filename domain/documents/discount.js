import Big from 'big.js';
import _ from 'lodash';
import {isZero, roundMoney, sumMoney, ZERO} from '../money.js';

/**
 * Splits `discount` over `amounts` in proportion. Shares are floored to paise,
 * and leftover paise go to the largest remainders, lowest index first.
 */
export function allocateDiscount(amounts, discount) {
  const total = sumMoney(amounts);
  if (isZero(discount) || isZero(total)) {
    return amounts.map(() => ZERO);
  }

  const discountPaise = Big(discount).times(100);
  const shares = amounts.map((amount, index) => {
    const product = discountPaise.times(amount);
    const remainder = product.mod(total);
    return {index, remainder, paise: product.minus(remainder).div(total)};
  });

  const leftoverPaise = discountPaise
    .minus(sumMoney(_.map(shares, 'paise')))
    .toNumber();
  const roundedUpShares = new Set(
    [...shares]
      .sort(
        (left, right) =>
          right.remainder.cmp(left.remainder) || left.index - right.index,
      )
      .slice(0, leftoverPaise),
  );

  return shares.map(share =>
    roundMoney(share.paise.plus(roundedUpShares.has(share) ? 1 : 0).div(100)),
  );
}
