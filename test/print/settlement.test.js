import assert from 'node:assert/strict';
import {test} from 'node:test';
import {renderDocument} from './fixtures.js';
import {assertIncludes, printDocument} from './helpers.js';
import {readQrCode} from './qrCode.js';

const PART_PAID = {
  status: 'partially_paid',
  amountPaid: '1000.00',
  amountTds: '200.00',
  balance: '1160.00',
};
const SETTLED = {status: 'paid', balance: '0.00'};

test('a part-paid invoice prints what leads from its total to its balance', async () => {
  assertIncludes(
    (await printDocument(PART_PAID)).text,
    'Total ₹2,360.00 Received −₹1,000.00 TDS deducted −₹200.00 Balance ₹1,160.00',
  );
});

test("a part-paid invoice's QR code asks for the balance", async () => {
  assert.match(
    await readQrCode(await renderDocument(PART_PAID)),
    /&am=1160\.00&/,
  );
});

test('a paid invoice says so, and asks for nothing', async () => {
  const {text} = await printDocument({
    ...SETTLED,
    outcome: 'paid',
    amountPaid: '2360.00',
  });

  assertIncludes(text, 'ORIGINAL FOR RECIPIENT Paid', 'Balance ₹0.00');
  assert.doesNotMatch(text, /How to pay|Scan to pay/);
});

test('a written-off invoice does not mention the write-off', async () => {
  const {text} = await printDocument({
    ...SETTLED,
    outcome: 'written_off',
    amountAdjusted: '2360.00',
    amountWrittenOff: '2360.00',
  });

  assertIncludes(text, 'Closed', 'Adjustment −₹2,360.00');
  assert.doesNotMatch(text, /writ/i);
});
