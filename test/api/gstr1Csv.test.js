import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {unzipSync} from 'fflate';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {
  BUYERS,
  issueCreditNote,
  issueInvoiceTo,
  MONTH,
} from '../support/gstReturns.js';
import {describeApi} from '../support/suites.js';

const HSN_HEADER =
  'HSN,Description,UQC,Total Quantity,Total Value,Taxable Value,Integrated Tax Amount,Central Tax Amount,State/UT Tax Amount,Cess Amount,Rate';

describeApi('GSTR-1 CSV files', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const downloadFiles = async () =>
    _.mapValues(
      unzipSync(await admin.get(`/gst/gstr1/csv?month=${MONTH}`)),
      bytes => new TextDecoder().decode(bytes).split('\r\n'),
    );

  it('writes each section in the layout of its template', async () => {
    const goods = {hsnSac: '4802', unit: 'kg'};
    await issueCreditNote(
      admin,
      await issueInvoiceTo(admin, BUYERS.registered),
    );
    await issueCreditNote(
      admin,
      await issueInvoiceTo(admin, BUYERS.unregisteredInterState, [{qty: 100}]),
    );
    await issueInvoiceTo(admin, BUYERS.unregistered, [
      {},
      {...goods, gstRate: 0},
    ]);

    assert.deepEqual(await downloadFiles(), {
      'b2b.csv': [
        'GSTIN/UIN of Recipient,Receiver Name,Invoice Number,Invoice date,Invoice Value,Place Of Supply,Reverse Charge,Applicable % of Tax Rate,Invoice Type,E-Commerce GSTIN,Rate,Taxable Value,Cess Amount',
        '29AAGCB7383J1Z4,Kaveri Organics,INV/26-27/0001,15-Dec-2026,2360.00,29-Karnataka,N,,Regular B2B,,18,2000.00,',
      ],
      'b2cl.csv': [
        'Invoice Number,Invoice date,Invoice Value,Place Of Supply,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount,E-Commerce GSTIN',
        'INV/26-27/0002,15-Dec-2026,118000.00,27-Maharashtra,,18,100000.00,,',
      ],
      'b2cs.csv': [
        'Type,Place Of Supply,Rate,Applicable % of Tax Rate,Taxable Value,Cess Amount,E-Commerce GSTIN',
        'OE,29-Karnataka,18,,2000.00,,',
      ],
      'cdnr.csv': [
        'GSTIN/UIN of Recipient,Receiver Name,Note Number,Note Date,Note Type,Place Of Supply,Reverse Charge,Note Supply Type,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
        '29AAGCB7383J1Z4,Kaveri Organics,CN/26-27/0001,15-Dec-2026,C,29-Karnataka,N,Regular B2B,1180.00,,18,1000.00,',
      ],
      'cdnur.csv': [
        'UR Type,Note Number,Note Date,Note Type,Place Of Supply,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
        'B2CL,CN/26-27/0002,15-Dec-2026,C,27-Maharashtra,1180.00,,18,1000.00,',
      ],
      'exemp.csv': [
        'Description,Nil Rated Supplies,Exempted(other than nil rated/non GST supply),Non-GST Supplies',
        'Intra-State supplies to unregistered persons,2000.00,0.00,0.00',
      ],
      'hsn(b2b).csv': [
        HSN_HEADER,
        '998311,,NA,0,1180.00,1000.00,0.00,90.00,90.00,,18',
      ],
      'hsn(b2c).csv': [
        HSN_HEADER,
        '4802,,KGS-KILOGRAMS,2,2000.00,2000.00,0.00,0.00,0.00,,0',
        '998311,,NA,0,119180.00,101000.00,17820.00,180.00,180.00,,18',
      ],
      'docs.csv': [
        'Nature of Document,Sr. No. From,Sr. No. To,Total Number,Cancelled',
        'Invoices for outward supply,INV/26-27/0001,INV/26-27/0003,3,0',
        'Credit Note,CN/26-27/0001,CN/26-27/0002,2,0',
      ],
    });
  });

  for (const [description, name, expected] of [
    [
      'accents and typographic quotes',
      'Café “Nandi” & Sons',
      'Cafe Nandi & Sons',
    ],
    ['another script', 'कावेरी', ''],
    ['a formula', '=-SUM(A1)', 'SUM(A1)'],
    ['over 99 characters', 'K'.repeat(120), 'K'.repeat(99)],
  ]) {
    it(`fits a client name with ${description} to the offline tool`, async () => {
      await issueInvoiceTo(admin, {...BUYERS.registered, name});

      const [, row] = (await downloadFiles())['b2b.csv'];

      assert.equal(row.split(',')[1], expected);
    });
  }

  it('refuses to make an empty archive', () =>
    assert.rejects(downloadFiles(), {code: 'return_empty'}));
});
