import {
  formatRupees,
  isGreater,
  isZero,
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

/** Formats a record's exchange gain or loss with its label. Returns false if it has neither. */
export const formatGain = (t, {exchangeGainInr = ZERO}) =>
  !isZero(exchangeGainInr) &&
  t('remittances.labelledAmount', buildGainRow(t, exchangeGainInr));
