import Big from 'big.js';
import _ from 'lodash';
import {allocateDiscount} from '../documents/discount.js';
import {calculateLineAmount} from '../documents/totals.js';
import {
  formatMoney,
  isGreater,
  isZero,
  roundMoney,
  subtractMoney,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {toPlainLine} from '../timeBilling/timeLines.js';
import {pickLineFields, sumField} from './remainingLines.js';
import {createSourceFinder} from './sources.js';

const sumLineAmounts = lines => sumMoney(lines.map(calculateLineAmount));

const pairWithShares = (lines, discount) =>
  _.zip(lines, allocateDiscount(lines.map(calculateLineAmount), discount));

/** A unit comes back at its invoiced price, or at the price that earlier notes left. */
function toSource({invoiceLine, line, qty, taxable}) {
  const source = line
    ? toPlainLine(line)
    : {...invoiceLine, qty: '0', minutes: null, taxable};
  return {
    ...source,
    remainingQty: qty,
    returnPrices:
      source.qty === qty
        ? [invoiceLine.unitPrice, source.unitPrice]
        : [invoiceLine.unitPrice],
  };
}

/** Returns `[sources, lines]` pairs. A line that repeats no invoice line is in none. */
function groupBySources(lines, remainders) {
  const findSources = createSourceFinder(remainders.map(toSource));
  const groups = new Map();
  for (const line of lines) {
    const sources = findSources(line);
    if (sources) {
      groups.set(sources, [...(groups.get(sources) ?? []), line]);
    }
  }
  return [...groups];
}

function pairWithInvoiceDiscounts([sources, lines]) {
  const sourceAmount = sumLineAmounts(sources);
  const sourceDiscount = subtractMoney(
    sourceAmount,
    sumMoneyBy(sources, 'taxable'),
  );
  const discount = isZero(sourceDiscount)
    ? ZERO
    : roundMoney(
        Big(sourceDiscount).times(sumLineAmounts(lines)).div(sourceAmount),
      );
  return pairWithShares(lines, discount);
}

/** Another price is a reduction and returns nothing, but every unit goes with the last of its value. */
function pairWithReturnedQuantities([sources, lines]) {
  const taxable = sumMoneyBy(lines, 'taxable');
  if (!isZero(taxable) && taxable === sumMoneyBy(sources, 'taxable')) {
    return [[lines[0], sumField(sources, 'remainingQty').toFixed()]];
  }
  const returnPrices = new Set(_.flatMap(sources, 'returnPrices'));
  return lines
    .filter(line => returnPrices.has(line.unitPrice))
    .map(line => [line, line.qty]);
}

function addInvoiceCodes(lines, invoiceLines) {
  const findSources = createSourceFinder(invoiceLines);
  const linesByRate = _.groupBy(invoiceLines, 'gstRate');
  return lines.map(line => {
    const sources = findSources(line) ?? linesByRate[line.gstRate];
    const source = _.first(sources);
    return {
      ...line,
      hsnSac: line.hsnSac ?? source?.hsnSac ?? null,
      ..._.pick(
        _.find(sources, _.pick(line, 'zeroRateKind')) ?? source,
        'zeroRateKind',
      ),
    };
  });
}

function addTaxables(lines, discount, remainders) {
  const discountsByLine = new Map(
    discount
      ? pairWithShares(lines, discount)
      : groupBySources(lines, remainders).flatMap(pairWithInvoiceDiscounts),
  );
  return lines.map(line => ({
    ...pickLineFields(line),
    taxable: subtractMoney(
      calculateLineAmount(line),
      discountsByLine.get(line) ?? ZERO,
    ),
  }));
}

function addReturnedQuantities(lines, remainders) {
  const quantitiesByLine = new Map(
    groupBySources(lines, remainders).flatMap(pairWithReturnedQuantities),
  );
  return lines.map(line => ({
    ...line,
    returnedQty: quantitiesByLine.get(line) ?? '0',
  }));
}

/** Adds `taxable` to each requested line, and the `hsnSac`, `zeroRateKind` and `returnedQty` that GSTR-1 needs. */
export function completeCreditLines({lines, discount}, remainders) {
  const taxableLines = addTaxables(lines, discount, remainders);
  return addInvoiceCodes(
    addReturnedQuantities(taxableLines, remainders),
    _.compact(_.map(remainders, 'line')),
  );
}

/** Refuses completed `lines` that pass the quantity or value that remains of their sources. */
export function assertLinesFit(lines, remainders, currency) {
  for (const [sources, group] of groupBySources(lines, remainders)) {
    const name = sources[0].description.split('\n')[0];
    const qty = sumField(sources, 'remainingQty');
    const taxable = sumMoneyBy(sources, 'taxable');
    // A quantity of 1 can state a sum, even against half a unit.
    const hasExcessLine = group.some(
      line => isGreater(line.qty, qty) && isGreater(line.qty, 1),
    );
    if (hasExcessLine || sumField(group, 'returnedQty').gt(qty)) {
      throw new Refusal('credit_exceeds_quantity', {name, qty: qty.toFixed()});
    }
    if (isGreater(sumMoneyBy(group, 'taxable'), taxable)) {
      throw new Refusal('credit_exceeds_line', {
        name,
        taxable: formatMoney(taxable, currency),
      });
    }
  }
}
