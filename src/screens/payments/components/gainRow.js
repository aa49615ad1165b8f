import {
  formatRupees,
  isGreater,
  negateMoney,
  ZERO,
} from '@kaambahi/domain/money';

/** Returns the `{label, value}` of an exchange gain, or of a loss if it is negative. */
export function buildGainRow(t, exchangeGainInr) {
  const isLoss = isGreater(ZERO, exchangeGainInr);
  return {
    label: t(isLoss ? 'remittances.loss' : 'remittances.gain'),
    value: formatRupees(
      isLoss ? negateMoney(exchangeGainInr) : exchangeGainInr,
    ),
  };
}
