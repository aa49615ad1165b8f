import assert from 'node:assert/strict';
import {test} from 'node:test';
import {renderDocumentPdf} from '@kaambahi/domain/print/document';
import _ from 'lodash';
import {readPdf} from './readPdf.js';
import {buildDocument, buildLine, fonts} from './fixtures.js';
import {assertIncludes, printDocument} from './helpers.js';

test('a tax invoice prints the Rule 46 fields', async () => {
  const {text} = await printDocument();
  assertIncludes(
    text,
    'Tax Invoice INV/26-27/0042 ORIGINAL FOR RECIPIENT',
    'Saral Works Private Limited 14, 2nd Floor, 100 Feet Road',
    'GSTIN 29AABCS1234A1ZX',
    'Kaveri Foods LLP 88 Sayyaji Rao Road, Mysuru 570001',
    'GSTIN 29AAKFK5678B1Z2',
    'Invoice date 7 Jan 2027',
    'Place of supply Karnataka (29)',
    'Reverse charge No',
    '1 Website design 998314 2 days 1,000.00 18% 2,000.00',
    '9% + 9% 2,000.00 180.00 180.00',
    'Taxable value ₹2,000.00 CGST ₹180.00 SGST ₹180.00',
    'Total ₹2,360.00',
    'Meera Iyer Authorised signatory',
  );
});

test('an invoice says when and how to pay', async () => {
  const {text} = await printDocument();
  assertIncludes(
    text,
    'Due date 6 Feb 2027',
    'Account 50200012345678',
    'IFSC HDFC0000123',
    'UPI ID saralworks@okhdfcbank',
  );
});

test('terms print once', async () => {
  const {text} = await printDocument();
  assert.equal(text.match(/Payment is due within 30 days/g).length, 1);
});

test('an inter-state invoice prints only IGST', async () => {
  const {text} = await printDocument({buyer: {stateCode: '27'}});
  assertIncludes(text, '18% 2,000.00 360.00', 'IGST ₹360.00');
  assert.doesNotMatch(text, /CGST|SGST/);
});

test('a union territory without a legislature prints UTGST', async () => {
  const party = {stateCode: '04'};
  const {text} = await printDocument({seller: party, buyer: party});
  assertIncludes(text, 'UTGST ₹180.00');
  assert.doesNotMatch(text, /SGST/);
});

test('a seller without a GSTIN prints no tax', async () => {
  const party = {gstin: null};
  const {text} = await printDocument({seller: party, buyer: party});
  assertIncludes(text, 'Invoice INV/26-27/0042', 'Total ₹2,000.00');
  assert.doesNotMatch(text, /Tax|GST|%/);
});

test('missing optional fields leave no empty labels', async () => {
  const {text} = await printDocument({
    seller: {
      email: null,
      phone: null,
      signatoryName: null,
      upiId: null,
      bankAccountNumber: null,
    },
    buyer: {contactName: null, billingAddress: null, email: null, phone: null},
    lines: [buildLine({hsnSac: null, unit: null})],
    terms: null,
  });
  assert.doesNotMatch(text, /null|undefined|How to pay|Terms|HSN/);
});

test('a discount adds up along each line and down the totals', async () => {
  const line = buildLine({qty: '1', unitPrice: '100.00'});
  const {text} = await printDocument({
    lines: [line, line, line],
    discount: '10.00',
  });
  assertIncludes(
    text,
    '100.00 3.34 18% 96.66 2',
    '100.00 3.33 18% 96.67 3',
    'Before discount ₹300.00 Discount −₹10.00 Taxable value ₹290.00',
  );
});

test('a negative round-off prints on its own line', async () => {
  const {text} = await printDocument({
    lines: [buildLine({qty: '1', unitPrice: '1005.50'})],
  });
  assertIncludes(text, 'SGST ₹90.50 Round-off −₹0.50 Total ₹1,186.00');
});

test('tax is summarised by rate', async () => {
  const {text} = await printDocument({
    lines: [buildLine(), buildLine({gstRate: '0.25'}), buildLine()],
  });
  assertIncludes(
    text,
    '0.125% + 0.125% 2,000.00 2.50 2.50 9% + 9% 4,000.00 360.00 360.00',
  );
});

for (const [unitPrice, expected] of [
  ['0', 'Zero Rupees'],
  ['1', 'One Rupee'],
  ['792581', 'Seven Lakh Ninety Two Thousand Five Hundred Eighty One Rupees'],
  ['1230000005', 'One Hundred Twenty Three Crore Five Rupees'],
  ['10000000000', 'One Thousand Crore Rupees'],
]) {
  test(`a total of ${unitPrice} reads ${expected}`, async () => {
    const {text} = await printDocument({
      lines: [buildLine({qty: '1', unitPrice, gstRate: '0'})],
    });
    assertIncludes(text, `Total in words ${expected} Only`);
  });
}

test('billed time prints as hours and minutes', async () => {
  const {text} = await printDocument({
    lines: [buildLine({qty: '1.083', minutes: 65})],
  });
  assertIncludes(text, '998314 1 h 05 min');
});

test('a timesheet is the final page', async () => {
  const entry = {date: '2026-12-14', memberName: 'Priya', minutes: 95};
  const {pages} = await printDocument({
    timesheet: [
      {...entry, taskTitle: 'Wireframes'},
      {...entry, taskTitle: null},
    ],
  });
  assert.equal(pages.length, 2);
  assertIncludes(
    pages[1],
    'Timesheet',
    '14 Dec 2026 Priya Wireframes 1 h 35 min',
    'Total 3 h 10 min',
  );
});

test('an invoice of release 1.0.0 prints its time as it did', async () => {
  const invoice = buildDocument({
    lines: [buildLine({qty: '3.167', minutes: 190})],
    timesheet: ['Priya', 'Ravi'].map(name => ({
      date: '2026-12-14',
      memberId: name,
      memberName: name,
      taskTitle: 'Wireframes',
      minutes: 95,
    })),
  });
  const document = {...invoice, seller: _.omit(invoice.seller, 'pan')};

  const {text} = await readPdf(await renderDocumentPdf({document, fonts}));

  assertIncludes(
    text,
    '3:10 hours',
    'Task Hours',
    'Wireframes 1:35 Total 3:10',
  );
  assert.doesNotMatch(text, /Total by person/);
});

test('a cancelled invoice does not ask for payment', async () => {
  const {text} = await printDocument({status: 'cancelled'});
  assert.doesNotMatch(text, /How to pay/);
});

test('a credit note prints the Rule 53 fields', async () => {
  const {text} = await printDocument({
    type: 'credit_note',
    number: 'CN/26-27/0001',
    originalInvoice: {number: 'INV/26-27/0031', date: '2026-12-01'},
    reason: 'Billed twice',
  });
  assertIncludes(
    text,
    'Credit Note CN/26-27/0001',
    'Credit note date 7 Jan 2027',
    'Against invoice INV/26-27/0031 Invoice date 1 Dec 2026',
    'GSTIN 29AABCS1234A1ZX',
    'GSTIN 29AAKFK5678B1Z2',
    '9% + 9% 2,000.00 180.00 180.00',
    'Reason Billed twice',
    'Authorised signatory',
  );
  assert.doesNotMatch(text, /Due date|How to pay/);
});
