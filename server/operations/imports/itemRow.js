import {parseDecimal, roundMoney} from '@kaambahi/domain/money';
import {
  parseAmountCell,
  quoteText,
  RowError,
  toKeyword,
} from '../../spreadsheets/cells.js';
import {omitEmpty, parseIsActive} from './values.js';

const UNTAXED =
  /^(exempt|nil|none$|nongst|nontaxable|notapplicable|outofscope|zerorated|false$|no$)/;
const TAX_INCLUDED = /^(y|yes|true|1|inclusive|included|withtax)$/;
const TAX_EXCLUDED = /^(|n|no|false|0|exclusive|excluded|withouttax)$/;
const SAC_PREFIX = '99';

/** Parses `18`, `18%`, `GST@18%` or the fraction 0.18. `factor` turns a CGST rate into the whole one. */
function parseGstRate(text, knownRates, factor = 1) {
  if (UNTAXED.test(toKeyword(text))) {
    return '0';
  }
  const decimal = parseDecimal(text.replace(/^i?gst ?@?/i, ''), 'percent');
  const readings = text.includes('%')
    ? [decimal]
    : [decimal, decimal?.times(100)];
  const rate = readings
    .map(reading => reading?.times(factor).toFixed())
    .find(reading => knownRates.includes(reading));
  if (!rate) {
    throw new RowError(
      `GST rate ${quoteText(text)} is not a known rate. Write it like 18%, or add it in Settings.`,
    );
  }
  return rate;
}

function readGstRate(cells, knownRates) {
  const {gstRate, igstRate, cgstRate, taxability, isTaxable} = cells;
  if (gstRate || igstRate) {
    return parseGstRate(gstRate || igstRate, knownRates);
  }
  if (cgstRate) {
    return parseGstRate(cgstRate, knownRates, 2);
  }
  const isUntaxed =
    cells.exemptionReason ||
    [taxability, isTaxable].some(text => UNTAXED.test(toKeyword(text)));
  return isUntaxed ? '0' : null;
}

function readKind(text) {
  if (/^services?$/i.test(text)) {
    return 'service';
  }
  if (/^(goods?|products?)$/i.test(text)) {
    return 'product';
  }
  if (text) {
    throw new RowError(`Type ${quoteText(text)} is neither goods nor service.`);
  }
  return null;
}

// Codes have an even length, so an odd one lost its leading zero in a numeric cell.
const restoreLeadingZero = code =>
  /^\d(\d\d){1,3}$/.test(code) && !code.startsWith(SAC_PREFIX)
    ? `0${code}`
    : code;

/** Returns the fields that a row of items sets, except its name and price. */
export const readItemFields = (cells, knownRates) =>
  omitEmpty({
    kind: readKind(cells.kind),
    unit: cells.unit,
    hsnSac: restoreLeadingZero(cells.hsnSac),
    gstRate: readGstRate(cells, knownRates),
    active: parseIsActive(cells.status),
  });

export const getDefaultKind = hsnSac =>
  !hsnSac || hsnSac.startsWith(SAC_PREFIX) ? 'service' : 'product';

/** Returns the price before tax, or null for an empty cell. */
export function readUnitPrice({unitPrice, unit, taxInclusive}, gstRate) {
  // Tally writes a rate with its unit: 2,400.00/Nos.
  const text = unit ? unitPrice.replace(`/${unit}`, '') : unitPrice;
  const {amount} = parseAmountCell(text, 'Price');
  if (amount === null || TAX_EXCLUDED.test(toKeyword(taxInclusive))) {
    return amount;
  }
  if (!TAX_INCLUDED.test(toKeyword(taxInclusive))) {
    throw new RowError(
      `${quoteText(taxInclusive)} does not say whether the price includes tax. Write Yes or No.`,
    );
  }
  return roundMoney(
    parseDecimal(amount).times(100).div(parseDecimal(gstRate).plus(100)),
  );
}
