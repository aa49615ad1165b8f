import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildUpiLink} from '@kaambahi/domain/print/upiLink';
import {buildLine, renderDocument} from './fixtures.js';
import {readQrCode} from './qrCode.js';

test('the QR code pays the total to the seller', async () => {
  assert.equal(
    await readQrCode(await renderDocument()),
    'upi://pay?pa=saralworks@okhdfcbank&pn=Saral%20Works%20Private%20Limited&am=2360.00&cu=INR&tn=INV%2F26-27%2F0042',
  );
});

for (const [name, overrides] of Object.entries({
  'a draft': {status: 'draft', number: null},
  'a cancelled invoice': {status: 'cancelled'},
  'a quote': {type: 'quote', status: 'sent'},
  'an invoice without a UPI ID': {seller: {upiId: null}},
  'an invoice above ₹1 lakh': {lines: [buildLine({unitPrice: '50000'})]},
})) {
  test(`${name} has no QR code`, async () => {
    assert.equal(await readQrCode(await renderDocument(overrides)), null);
  });
}

test('a payee name cannot add a parameter', () => {
  const link = buildUpiLink({
    upiId: 'rao@upi',
    payeeName: 'Rao&am=1',
    amount: '5.00',
    note: 'INV',
  });
  assert.deepEqual(new URL(link).searchParams.getAll('am'), ['5.00']);
});
