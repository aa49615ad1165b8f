import Big from 'big.js';

// Other units are free text, such as `kg` or `nos`, and are shown as typed.
const COUNTABLE_UNIT = /^(hour|day|week|month|year)$/;

/** Formats a line's quantity as `2.5 kg`, `1 month` or `3 months`. */
export function formatUnitQuantity({qty, unit}) {
  const quantity = Big(qty);
  const isPlural = COUNTABLE_UNIT.test(unit) && !quantity.eq(1);
  const label = isPlural ? `${unit}s` : (unit ?? '');
  return `${quantity.toFixed()} ${label}`.trim();
}
