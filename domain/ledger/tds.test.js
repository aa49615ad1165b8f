import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  proposeFullPayment,
  proposeLateTds,
  proposeTds,
  proposeTdsForAmount,
} from './tds.js';

const INVOICE = {
  subtotal: '100000.00',
  amountTds: '0.00',
  balance: '118000.00',
};

describe('proposeTds', () => {
  const CASES = [
    ['leaves GST out', {}, '10000.00'],
    [
      'proposes none when an instalment took it all',
      {amountTds: '10000.00', balance: '58000.00'},
      '0.00',
    ],
    [
      'proposes the rest after an instalment took a share',
      {amountTds: '5000.00', balance: '59000.00'},
      '5000.00',
    ],
    [
      'proposes none after a larger deduction than usual',
      {amountTds: '20000.00', balance: '48000.00'},
      '0.00',
    ],
    [
      'leaves out what was credited',
      {creditedTaxable: '40000.00', balance: '70800.00'},
      '6000.00',
    ],
    [
      'proposes none when it would take the whole balance',
      {balance: '10000.00'},
      '0.00',
    ],
    ['proposes none for an imported invoice', {isImported: true}, '0.00'],
  ];
  for (const [title, fields, expected] of CASES) {
    it(title, () => {
      assert.equal(proposeTds({...INVOICE, ...fields}, '10'), expected);
    });
  }
});

describe('proposeFullPayment', () => {
  it('proposes the whole balance for a client without a rate', () => {
    assert.deepEqual(proposeFullPayment(INVOICE, null), {
      amount: '118000.00',
      tds: '0.00',
    });
  });
});

describe('proposeTdsForAmount', () => {
  it('gives an instalment its share', () => {
    assert.equal(proposeTdsForAmount(INVOICE, '10', '54000.00'), '5000.00');
  });

  it('proposes none when the whole balance arrived', () => {
    assert.equal(proposeTdsForAmount(INVOICE, '10', '118000.00'), '0.00');
  });

  it('follows a client who rounded the deduction up to a rupee', () => {
    const invoice = {...INVOICE, subtotal: '1005.50', balance: '1186.00'};

    assert.equal(proposeTdsForAmount(invoice, '10', '1085.00'), '101.00');
  });
});

describe('proposeLateTds', () => {
  const PART_PAID = {amountPaid: '59000.00', balance: '59000.00'};
  const SHORT_PAID = {amountPaid: '108000.00', balance: '10000.00'};
  const CASES = [
    ['proposes what is due at the client’s rate', PART_PAID, 10, '10000.00'],
    ['proposes what a payment left', SHORT_PAID, null, '10000.00'],
    ['takes no unpaid instalment for TDS', PART_PAID, null, null],
    [
      'counts the TDS that is already recorded',
      {...SHORT_PAID, amountPaid: '88000.00', amountTds: '20000.00'},
      null,
      null,
    ],
    [
      'proposes nothing without a rate or a payment',
      {amountPaid: '0.00'},
      null,
      null,
    ],
  ];
  for (const [title, fields, tdsRate, expected] of CASES) {
    it(title, () => {
      assert.equal(proposeLateTds({...INVOICE, ...fields}, tdsRate), expected);
    });
  }
});
