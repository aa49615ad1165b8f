import assert from 'node:assert/strict';
import {it} from 'node:test';
import fc from 'fast-check';
import _ from 'lodash';
import {calculateLineAmount} from '../documents/totals.js';
import {calculateWorkValue, groupCharges} from './charges.js';
import {getLineDefaults} from './lineDefaults.js';
import {toHourQuantity, toPlainLine} from './timeLines.js';

const ORGANISATION = {gstin: '29AAACT0001A1Z5', taxRates: ['0', '18']};
const WORK = [
  {memberId: 'junior', minutes: 20},
  {memberId: 'senior', minutes: 30},
];

const formatPaise = paise =>
  `${paise / 100n}.${String(paise % 100n).padStart(2, '0')}`;

const checkTimeLines = assertLine =>
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 600_000}),
      fc.bigInt({min: 0n, max: 10_000_000n}),
      (minutes, ratePaise) =>
        assertLine(
          {
            minutes,
            qty: toHourQuantity(minutes),
            unitPrice: formatPaise(ratePaise),
          },
          ratePaise,
        ),
    ),
    {seed: 6, numRuns: 500},
  );

it('prices minutes as integer arithmetic does, with halves rounded up', () =>
  checkTimeLines((line, ratePaise) =>
    assert.equal(
      calculateLineAmount(line),
      formatPaise((ratePaise * BigInt(line.minutes) + 30n) / 60n),
    ),
  ));

it('keeps the amount when a time line becomes a plain line', () =>
  checkTimeLines(line =>
    assert.equal(
      calculateLineAmount(toPlainLine(line)),
      calculateLineAmount(line),
    ),
  ));

it('gives each rate in a group its own charge, highest first', () => {
  const project = {hourlyRate: '900.00', memberRates: {senior: '2000.00'}};

  assert.deepEqual(_.map(groupCharges(project, WORK, 'single'), 'unitPrice'), [
    '2000.00',
    '900.00',
  ]);
});

it('treats a member rate of zero as free, not as missing', () => {
  const project = {hourlyRate: '900.00', memberRates: {junior: '0.00'}};

  assert.equal(calculateWorkValue(project, WORK), '450.00');
});

it('proposes no SAC code when hourly services differ', () => {
  const services = ['998314', '998391'].map(hsnSac => ({
    unit: 'hour',
    gstRate: '18',
    hsnSac,
  }));

  assert.equal(
    getLineDefaults({services, organisation: ORGANISATION}).hsnSac,
    null,
  );
});

it('does not repeat the zero rate of an invoice from before the GSTIN', () => {
  const previousInvoice = {
    taxTreatment: 'none',
    lines: [{timeLineId: 'line', gstRate: '0'}],
  };

  assert.equal(
    getLineDefaults({previousInvoice, services: [], organisation: ORGANISATION})
      .gstRate,
    '18',
  );
});
