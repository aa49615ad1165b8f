import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {buildLine, createInvoice} from '../support/billing.js';
import {creditRemainder, issueCreditNote} from '../support/creditNotes.js';
import {getUpload} from '../support/gstReturns.js';
import {describeApi} from '../support/suites.js';

const CHAIRS = {description: 'Chair', hsnSac: '9401', unit: 'pcs', qty: 10};
const TABLES = {description: 'Table', hsnSac: '9403', unitPrice: 9000};

const TOO_MANY = {status: 422, code: 'credit_exceeds_quantity'};

describeApi("a credit note's lines", server => {
  let admin;
  let invoice;

  const issueInvoice = fields =>
    createInvoice(admin, {lines: [CHAIRS, TABLES].map(buildLine), ...fields});

  beforeEach(async () => {
    admin = await createAdmin(server);
    invoice = await issueInvoice();
  });

  const creditChairs = (...lines) =>
    issueCreditNote(admin, invoice, {
      lines: lines.map(line => buildLine({...CHAIRS, ...line})),
    });

  /** Returns `[uqc, qty, txval]` for each row of the chairs' code. */
  const listChairRows = async () =>
    (await getUpload(admin, '2027-01')).hsn.hsn_b2c
      .filter(row => row.hsn_sc === CHAIRS.hsnSac)
      .map(({uqc, qty, txval}) => [uqc, qty, txval]);

  for (const unitPrice of [1000, 500]) {
    it(`cannot take back 14 of 10 chairs at ₹${unitPrice}`, () =>
      assert.rejects(creditChairs({qty: 14, unitPrice}), TOO_MANY));
  }

  it('cannot take them back in two lines', () =>
    assert.rejects(creditChairs({qty: 7}, {qty: 7}), TOO_MANY));

  it('cannot take them back under another description', () =>
    assert.rejects(creditChairs({qty: 14, description: 'Returns'}), TOO_MANY));

  it('cannot take back chairs that an earlier note took', async () => {
    await creditChairs({qty: 10});

    await assert.rejects(creditChairs({qty: 1}), TOO_MANY);
  });

  it('cannot credit more for the chairs than they cost', () =>
    assert.rejects(creditChairs({unitPrice: 1400}), {
      status: 422,
      code: 'credit_exceeds_line',
    }));

  it('can take back chairs from two equal lines at once', async () => {
    invoice = await issueInvoice({lines: [CHAIRS, CHAIRS].map(buildLine)});

    assert.equal((await creditChairs({qty: 14})).subtotal, '14000.00');
  });

  for (const [unitPrice, expected] of [
    [1000, '1800.00'],
    [950, '1710.00'],
  ]) {
    it(`takes the invoice's 10% discount off 2 × ₹${unitPrice}`, async () => {
      invoice = await issueInvoice({discount: 2800});

      assert.equal(
        (await creditChairs({qty: 2, unitPrice})).subtotal,
        expected,
      );
    });
  }

  it('keeps the quantity in the HSN summary when only the price falls', async () => {
    await creditChairs({unitPrice: 100});

    assert.deepEqual(await listChairRows(), [['PCS', 10, 9000]]);
  });

  it("nets a sum with no unit in the invoice line's HSN row", async () => {
    await creditChairs({
      description: 'Goodwill',
      unit: null,
      qty: 1,
      unitPrice: 500,
    });

    assert.deepEqual(await listChairRows(), [['PCS', 10, 9500]]);
  });

  it('counts chairs that come back at their reduced price', async () => {
    await creditChairs({unitPrice: 100});
    await creditChairs({qty: 4, unitPrice: 900});

    assert.deepEqual(await listChairRows(), [['PCS', 6, 5400]]);
  });

  it('takes back every chair with the last of their value', async () => {
    await creditChairs({qty: 1, unitPrice: 33.33});
    await creditRemainder(admin, invoice);
    await issueInvoice();

    assert.deepEqual(await listChairRows(), [['PCS', 10, 10000]]);
  });
});
