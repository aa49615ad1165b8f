import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import _ from 'lodash';
import {addDays} from '../../calendar.js';
import {explainDeposits} from './index.js';

const CLIENTS = [
  {id: 'organics', name: 'Kaveri Organics', tdsRate: null},
  {id: 'motors', name: 'Deccan Motors', tdsRate: null},
];

const buildInvoice = (id, clientId, date) => ({
  id,
  clientId,
  date,
  number: `INV/26-27/${_.padStart(id, 4, '0')}`,
  subtotal: '1000.00',
  total: '1180.00',
  balance: '1180.00',
  amountTds: '0.00',
});

const buildDeposit = (date, narration, amount = '1180.00') => ({
  id: _.uniqueId(),
  date,
  narration,
  amount,
});

/** Returns the first suggestion for the last of `deposits`. */
function suggestForLast(deposits, records) {
  const suggestionsById = explainDeposits(deposits, {
    clients: CLIENTS,
    receipts: [],
    reports: [],
    payers: [],
    ...records,
  });
  const [{allocations, isCertain}] = suggestionsById.get(_.last(deposits).id);
  return {invoiceIds: _.map(allocations, 'invoiceId'), isCertain};
}

describe('explainDeposits, among equal invoices', () => {
  const invoices = [
    buildInvoice(1, 'organics', '2026-06-01'),
    buildInvoice(2, 'organics', '2026-08-01'),
    buildInvoice(3, 'organics', '2026-09-01'),
    buildInvoice(4, 'motors', '2026-08-01'),
    buildInvoice(5, 'motors', '2026-09-01'),
  ];

  it('guesses a payer from another deposit that names an invoice', () => {
    const deposits = [
      buildDeposit('2026-08-20', 'NEFT-RAMESH IYER-INV/26-27/0004'),
      buildDeposit('2026-09-20', 'NEFT-RAMESH IYE'),
    ];

    assert.deepEqual(suggestForLast(deposits, {invoices}), {
      invoiceIds: [5],
      isCertain: false,
    });
  });

  it('prefers the invoice with the delay that certain matches show', () => {
    const namedInvoices = _.range(10, 30).map(id =>
      buildInvoice(id, 'motors', '2026-09-01'),
    );
    const deposits = [
      ...namedInvoices.map(({id, date, number}) =>
        buildDeposit(addDays(date, id), `DECCAN MOTORS ${number}`),
      ),
      buildDeposit('2026-09-20', 'NEFT-KAVERI ORGANICS'),
    ];

    assert.deepEqual(
      suggestForLast(deposits, {
        invoices: [...invoices, ...namedInvoices],
      }),
      {invoiceIds: [3], isCertain: false},
    );
  });

  it('prefers a combination that includes the named invoice', () => {
    const deposit = buildDeposit(
      '2026-09-20',
      'KAVERI ORGANICS-INV/26-27/0003 IN',
      '2360.00',
    );

    const {invoiceIds} = suggestForLast([deposit], {invoices});

    assert.deepEqual(invoiceIds, [2, 3]);
  });

  it('continues a truncated list with later invoices', () => {
    const deposit = buildDeposit(
      '2026-09-20',
      'KAVERI ORGANICS-INV/26-27/0002 IN',
      '2360.00',
    );

    const {invoiceIds} = suggestForLast([deposit], {invoices});

    assert.deepEqual(invoiceIds, [2, 3]);
  });

  it('follows the name, not an equal amount that another client reported', () => {
    const deposit = buildDeposit('2026-09-20', 'NEFT-KAVERI ORGANICS');
    const reports = [
      {
        allocations: [{invoiceId: 5}],
        amount: '1180.00',
        date: '2026-09-20',
        reference: 'UPI',
      },
    ];

    const {invoiceIds} = suggestForLast([deposit], {invoices, reports});

    assert.deepEqual(invoiceIds, [1]);
  });
});
