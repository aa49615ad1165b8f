import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import _ from 'lodash';
import {explainDeposits} from './index.js';

const CLIENTS = [
  {id: 'organics', name: 'Kaveri Organics Pvt Ltd', tdsRate: null},
  {id: 'motors', name: 'Kaveri Motors', tdsRate: null},
];

function buildInvoice(fee, index) {
  const total = Math.round(fee * 1.18).toFixed(2);
  return {
    id: index + 1,
    clientId: 'organics',
    number: `INV/26-27/${_.padStart(index + 1, 4, '0')}`,
    date: '2026-09-01',
    subtotal: fee.toFixed(2),
    total,
    balance: total,
    amountTds: '0.00',
  };
}

/** Returns the suggestions for one deposit, given an invoice for each of `fees`. */
function suggestFor(
  fees,
  amount,
  narration = 'NEFT-KAVERI ORGANICS',
  receipts = [],
) {
  const deposit = {
    id: 'deposit',
    date: '2026-10-01',
    amount: amount.toFixed(2),
    narration,
  };
  const records = {
    clients: CLIENTS,
    invoices: fees.map(buildInvoice),
    receipts,
    reports: [],
    payers: [],
  };
  return explainDeposits([deposit], records).get('deposit');
}

const listInvoiceIds = ({allocations}) => _.map(allocations, 'invoiceId');

describe('a name in the narration', () => {
  const getFirstSuggestion = narration =>
    _.pick(suggestFor([1000], 1180, narration)[0], ['clientId', 'isCertain']);

  for (const narration of [
    'NEFT CR-HDFC0000001-KAVERI ORGANICS INDIA PVT LTD-TARANG STUDIO',
    'NEFT CR-HDFC0000001-KAVERI ORGANICS PVT L-TARANG STUDIO',
    'NEFT CR-HDFC0000001-KAVERI ORG-TARANG STUDIO',
    'MMT/IMPS/625412345678/Fees/KAVERIORGANICSPVTL/Axis Bank',
    'UPI/625412345678/Fees/kaveriorganic@ybl/Yes Bank',
  ]) {
    it(`is certain in ${narration}`, () => {
      assert.deepEqual(getFirstSuggestion(narration), {
        clientId: 'organics',
        isCertain: true,
      });
    });
  }

  for (const narration of [
    'NEFT CR-HDFC0000001-KAVERI ORGANIC FARMS-TARANG STUDIO',
    'NEFT/N1/KAVREI ORGANICS/AXIS BANK',
    'NEFT CR-HDFC0000001-SAVERI ORGANICS-TARANG STUDIO',
    'NEFT-HDFCN52026090512-MEENA FOODS-Kaveri organic',
    'UPI/625412345678/Kaveri organic/ravi@ybl/Yes Bank',
  ]) {
    it(`needs review in ${narration}`, () => {
      assert.deepEqual(getFirstSuggestion(narration), {
        clientId: 'organics',
        isCertain: false,
      });
    });
  }
});

describe('explainDeposits', () => {
  for (const name of [
    'KAVERI ORG',
    'KAVERIORGANICSPVTLTD',
    'M/S Kaveri Organics Private Limited',
  ]) {
    it(`recognises the payer ${name}`, () => {
      assert.ok(
        suggestFor([1000], 1180, `NEFT/N1/${name}/AXIS BANK`)[0].isCertain,
      );
    });
  }

  for (const name of ['KAVERI', 'KAVERI SCRAP', 'R IYER']) {
    it(`only guesses for the payer ${name}`, () => {
      assert.equal(
        suggestFor([1000], 1180, `NEFT-${name}`)[0].isCertain,
        false,
      );
    });
  }

  for (const note of ['INV/26-27/0002', 'inv26270002', 'BILL NO 2']) {
    it(`follows the invoice number in ${note}`, () => {
      const [best] = suggestFor([1000, 1000], 1180, `KAVERI ORGANICS-${note}`);

      assert.deepEqual(listInvoiceIds(best), [2]);
    });
  }

  it('offers no invoice of one client for the deposit of another', () => {
    assert.deepEqual(suggestFor([1000], 1180, 'NEFT-KAVERI MOTORS'), []);
  });

  it('offers nothing for interest that happens to equal an invoice', () => {
    assert.deepEqual(suggestFor([1000], 1180, 'CREDIT INTEREST'), []);
  });

  it('offers equal invoices oldest first, and neither as certain', () => {
    const suggestions = suggestFor([1000, 1000], 1180);

    assert.deepEqual(suggestions.map(listInvoiceIds), [[1], [2]]);
    assert.equal(_.some(suggestions, 'isCertain'), false);
  });

  it('offers both one invoice and two that add up to it', () => {
    const suggestions = suggestFor([1000, 2000, 3000], 3540);

    assert.deepEqual(suggestions.map(listInvoiceIds), [[3], [1, 2]]);
  });

  it('is not certain of an invoice when an equal payment was recorded that week', () => {
    const payment = {
      id: 'payment',
      clientId: 'organics',
      date: '2026-09-25',
      amount: '1180.00',
      shares: [{invoiceId: 9, amount: '1180.00', tds: '0.00'}],
    };

    const suggestions = suggestFor([1000], 1180, 'KAVERI ORGANICS', [payment]);

    assert.deepEqual(_.map(suggestions, 'kind'), ['recorded', 'full']);
    assert.equal(_.some(suggestions, 'isCertain'), false);
  });

  it('lets TDS absorb rounding to a rupee', () => {
    assert.equal(suggestFor([10_555], 11_399)[0].allocations[0].tds, '1056.00');
  });

  it('finds TDS that was deducted on the GST too', () => {
    assert.match(
      suggestFor([1000], 1062)[0].explanation,
      /10% TDS of ₹118, deducted on the GST too/,
    );
  });

  it('says what a part payment leaves', () => {
    assert.equal(
      suggestFor([1000], 500)[0].explanation,
      '₹500 is part of INV/26-27/0001, and leaves ₹680 due.',
    );
  });

  it('finds the oldest 40 of 300 open invoices', () => {
    const fees = _.times(300, index => 10_000 + index * 150);

    const [best] = suggestFor(fees, _.sum(fees.slice(0, 40)) * 1.18);

    assert.deepEqual(listInvoiceIds(best), _.range(1, 41));
  });

  it('is not certain of a combination among many invoices', () => {
    const fees = _.times(100, index => 10_000 + index * index * 50);

    const suggestions = suggestFor(fees, (fees[70] + fees[99]) * 1.18);

    assert.equal(suggestions[0].isCertain, false);
  });
});
