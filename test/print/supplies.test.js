import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  LUT_NUMBER,
  LUT_SETTINGS,
  US_CLIENT,
  USD_RATE,
} from '../support/abroad.js';
import {readPdf} from './readPdf.js';
import {buildLine, renderDocument} from './fixtures.js';

const EXPORT = {
  seller: {...LUT_SETTINGS, bankSwift: 'HDFCINBB'},
  buyer: {...US_CLIENT, gstin: null, stateCode: '96'},
  supplyType: 'export',
  taxOption: 'lut',
  currency: 'USD',
  exchangeRate: USD_RATE,
  lines: [buildLine({qty: '1', unitPrice: '2500.00'})],
};

const readText = async fields =>
  (await readPdf(await renderDocument(fields))).text;

describe('the PDF of an export', () => {
  it('has the particulars of rule 46 under an LUT', async () => {
    const text = await readText(EXPORT);

    for (const expected of [
      'SUPPLY MEANT FOR EXPORT/SUPPLY TO SEZ UNIT OR SEZ DEVELOPER FOR AUTHORISED OPERATIONS UNDER BOND OR LETTER OF UNDERTAKING WITHOUT PAYMENT OF INTEGRATED TAX',
      'Destination United States',
      `LUT ${LUT_NUMBER}`,
      'Total $2,500.00',
      'Value in rupees ₹2,21,081.25',
      '1 USD = ₹88.4325',
    ]) {
      assert.ok(text.includes(expected), expected);
    }
  });

  it('shows no GST rate on a line under an LUT', async () => {
    assert.match(await readText(EXPORT), /2,500\.00 Zero-rated 2,500\.00/);
  });

  it('shows borne IGST in rupees, outside the total', async () => {
    assert.match(
      await readText({...EXPORT, taxOption: 'igst_borne'}),
      /OPERATIONS ON PAYMENT OF INTEGRATED TAX.*18% 2,21,081\.25 39,794\.63.*Total \$2,500\.00/,
    );
  });

  it('groups and spells its total the international way', async () => {
    const lines = [buildLine({qty: '1', unitPrice: '1250000.50'})];

    assert.match(
      await readText({...EXPORT, lines}),
      /One Million Two Hundred Fifty Thousand and 50\/100 US Dollars Only.*\$1,250,000\.50/,
    );
  });

  it('offers SWIFT in place of UPI', async () => {
    assert.deepEqual((await readText(EXPORT)).match(/SWIFT|UPI|Scan to pay/g), [
      'SWIFT',
    ]);
  });
});

it('prints the tax that the recipient pays under reverse charge', async () => {
  assert.match(
    await readText({taxOption: 'reverse_charge'}),
    /Reverse charge Yes.*2,000\.00 180\.00 180\.00.*Total ₹2,000\.00/,
  );
});
