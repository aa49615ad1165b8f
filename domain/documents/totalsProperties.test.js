import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {calculateTotals} from './totals.js';

// The reference uses BigInt only: paise, thousandths of a unit and basis points.
const sumIntegers = values => values.reduce((sum, value) => sum + value, 0n);

const divideHalfUp = (dividend, divisor) =>
  (2n * dividend + divisor) / (2n * divisor);

const getGrossPaise = ({thousandths, paise}) =>
  divideHalfUp(thousandths * paise, 1000n);

function calculateExpectedShares(amounts, discount) {
  const total = sumIntegers(amounts) || 1n;
  const shares = amounts.map(amount => (amount * discount) / total);
  const remainders = amounts.map(amount => (amount * discount) % total);
  while (sumIntegers(shares) < discount) {
    const index = remainders.findIndex(remainder =>
      remainders.every(other => remainder >= other),
    );
    shares[index] += 1n;
    remainders[index] = -1n;
  }
  return shares;
}

function calculateExpected({lines, discount, taxTreatment}) {
  const amounts = lines.map(getGrossPaise);
  const taxables = calculateExpectedShares(amounts, discount).map(
    (share, index) => amounts[index] - share,
  );
  const taxes = lines.map(({basisPoints}, index) =>
    taxTreatment === 'none'
      ? 0n
      : divideHalfUp(taxables[index] * basisPoints, 10000n),
  );
  const halves = [...new Set(lines.map(line => line.basisPoints))].map(rate =>
    divideHalfUp(
      sumIntegers(
        taxes.filter((tax, index) => lines[index].basisPoints === rate),
      ),
      2n,
    ),
  );
  const subtotal = sumIntegers(taxables);
  const cgst = taxTreatment === 'intra_state' ? sumIntegers(halves) : 0n;
  const igst = taxTreatment === 'inter_state' ? sumIntegers(taxes) : 0n;
  const total = divideHalfUp(subtotal + sumIntegers(taxes), 100n) * 100n;
  const roundOff = total - subtotal - 2n * cgst - igst;
  return {taxables, taxes, subtotal, cgst, sgst: cgst, igst, roundOff, total};
}

function formatDecimal(integer, scale) {
  const digits = String(integer).padStart(scale + 1, '0');
  return `${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}

function parsePaise(amount) {
  assert.match(amount, /^(?!-0\.00)-?\d+\.\d\d$/);
  return BigInt(amount.replace('.', ''));
}

function calculateActual({lines, discount, taxTreatment}) {
  const totals = calculateTotals({
    lines: lines.map(line => ({
      qty: formatDecimal(line.thousandths, 3),
      unitPrice: formatDecimal(line.paise, 2),
      gstRate: formatDecimal(line.basisPoints, 2),
    })),
    discount: formatDecimal(discount, 2),
    taxTreatment,
  });
  return {
    taxables: totals.lines.map(line => parsePaise(line.taxable)),
    taxes: totals.lines.map(line => parsePaise(line.tax)),
    subtotal: parsePaise(totals.subtotal),
    cgst: parsePaise(totals.cgst),
    sgst: parsePaise(totals.sgst),
    igst: parsePaise(totals.igst),
    roundOff: parsePaise(totals.roundOff),
    total: parsePaise(totals.total),
  };
}

// Small and repeated values cause ties. Large ones exceed a float's precision.
const lineArbitrary = fc.record({
  thousandths: fc.oneof(fc.constantFrom(500n, 1000n), fc.bigInt(1n, 10n ** 7n)),
  paise: fc.oneof(
    fc.constant(10000n),
    fc.bigInt(0n, 999n),
    fc.bigInt(0n, 10n ** 12n),
  ),
  basisPoints: fc.oneof(
    fc.constantFrom(0n, 25n, 500n, 1800n),
    fc.bigInt(0n, 10000n),
  ),
});

const documentArbitrary = fc
  .array(lineArbitrary, {minLength: 1, maxLength: 12})
  .chain(lines =>
    fc.record({
      lines: fc.constant(lines),
      discount: fc.bigInt(0n, sumIntegers(lines.map(getGrossPaise))),
      taxTreatment: fc.constantFrom('none', 'intra_state', 'inter_state'),
    }),
  );

const assertForAllDocuments = check =>
  fc.assert(fc.property(documentArbitrary, check), {
    seed: 20270107,
    numRuns: 500,
  });

describe('calculateTotals on generated documents', () => {
  it('equals an exact integer calculation', () =>
    assertForAllDocuments(document =>
      assert.deepEqual(calculateActual(document), calculateExpected(document)),
    ));

  it('deducts exactly the discount', () =>
    assertForAllDocuments(document =>
      assert.equal(
        calculateActual(document).subtotal + document.discount,
        sumIntegers(document.lines.map(getGrossPaise)),
      ),
    ));

  it('makes no line negative', () =>
    assertForAllDocuments(document =>
      assert.ok(
        calculateActual(document).taxables.every(taxable => taxable >= 0n),
      ),
    ));

  it('gives the same total within and between states', () =>
    assertForAllDocuments(document =>
      assert.equal(
        calculateActual({...document, taxTreatment: 'intra_state'}).total,
        calculateActual({...document, taxTreatment: 'inter_state'}).total,
      ),
    ));
});
