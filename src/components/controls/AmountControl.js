import {getCurrencySymbol} from '@kaambahi/domain/currencies';
import {formatAmount} from '@kaambahi/domain/money';
import {parseAmount} from '@kaambahi/domain/schemas/payments';
import {memo, useEffect, useState} from 'react';
import {estimateTextWidth, sizes, spacing, textVariants} from '~theme';
import {TextControl} from './TextControl';

const HORIZONTAL_INSET = 2 * (sizes.border + spacing.md) + spacing.sm;

// Text that is not an amount stays as typed, so that it can be corrected.
function formatTypedAmount(text, currency) {
  const amount = parseAmount(text);
  return amount === null ? text : formatAmount(amount, currency);
}

/** Estimates the width at which an AmountControl shows all of `amount`. */
export const estimateAmountWidth = (amount, currency) =>
  HORIZONTAL_INSET +
  estimateTextWidth(
    `${getCurrencySymbol(currency)}${formatTypedAmount(amount)}`,
    textVariants.input.fontSize,
  );

/** An input of money, by default rupees. It groups the digits while blurred, and selects its text on focus. */
export const AmountControl = memo(({value, currency, ...controlProps}) => {
  const [isFocused, setIsFocused] = useState(false);
  const [selection, setSelection] = useState();
  const text = String(value ?? '');

  // `selectTextOnFocus` would select the grouped text, which focus replaces.
  function handleFocus() {
    setIsFocused(true);
    setSelection({start: 0, end: text.length});
  }

  // `selection` is controlled for one commit only, so that the cursor can move.
  useEffect(() => setSelection(undefined), [selection]);

  return (
    <TextControl
      {...controlProps}
      preset="decimal"
      prefix={getCurrencySymbol(currency)}
      value={isFocused ? text : formatTypedAmount(text, currency)}
      selection={selection}
      onFocus={handleFocus}
      onBlur={() => setIsFocused(false)}
    />
  );
});
