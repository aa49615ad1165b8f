import {formatAmount} from '@kaambahi/domain/money';
import {parseAmount} from '@kaambahi/domain/schemas/payments';
import {memo, useEffect, useState} from 'react';
import {estimateTextWidth, sizes, spacing, textVariants} from '~theme';
import {TextControl} from './TextControl';

const SYMBOL = '₹';
const HORIZONTAL_INSET = 2 * (sizes.border + spacing.md) + spacing.sm;

// Text that is not an amount stays as typed, so that it can be corrected.
function formatTypedAmount(text) {
  const amount = parseAmount(text);
  return amount === null ? text : formatAmount(amount);
}

/** Estimates the width at which an AmountControl shows all of `amount`. */
export const estimateAmountWidth = amount =>
  HORIZONTAL_INSET +
  estimateTextWidth(
    `${SYMBOL}${formatTypedAmount(amount)}`,
    textVariants.input.fontSize,
  );

/** A rupee input. It groups the digits while blurred, and selects its text on focus. */
export const AmountControl = memo(({value, ...controlProps}) => {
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
      prefix={SYMBOL}
      value={isFocused ? text : formatTypedAmount(text)}
      selection={selection}
      onFocus={handleFocus}
      onBlur={() => setIsFocused(false)}
    />
  );
});
