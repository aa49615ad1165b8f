import assert from 'node:assert/strict';
import {beforeEach, describe, it, test} from 'node:test';
import {strToU8, zipSync} from 'fflate';
import _ from 'lodash';
import {calculateIrn} from '../../server/operations/eInvoices/resultChecks.js';
import {readQrCode} from '../print/qrCode.js';
import {
  createExportInvoice,
  LUT_SETTINGS,
  US_CLIENT,
} from '../support/abroad.js';
import {createAdmin} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {creditAmount, fetchDocument} from '../support/creditNotes.js';
import {runSql} from '../support/database.js';
import {
  ACK_NUMBER,
  buildResult,
  buildResultRows,
  createBusinessInvoice,
  E_INVOICE_SETTINGS,
  fetchUpload,
  registerPending,
  sendResultFile,
} from '../support/eInvoices.js';
import {MAHARASHTRA_GSTIN} from '../support/gstReturns.js';
import {readPdf} from '../support/pdf.js';
import {START_TIME} from '../support/server.js';
import {
  buildCsv,
  buildHtmlTable,
  buildWorkbook,
  buildXlsx,
} from '../support/spreadsheets.js';
import {describeApi, describePostgres} from '../support/suites.js';

const ONE_UPDATED = {updated: 1, unchanged: 0, problems: []};

const buildJson = (entry, options) =>
  strToU8(JSON.stringify(buildResult(entry, options)));
const buildSheet = (entry, options) =>
  buildXlsx({Sheet1: buildResultRows([entry], options)});

const FILE_BUILDERS = {
  JSON: buildJson,
  'nested JSON with a byte-order mark': entry =>
    `\uFEFF${JSON.stringify({Data: [buildResult(entry)]}, null, 2)}`,
  XLSX: buildSheet,
  XLS: entry => buildWorkbook(buildResultRows([entry]), {bookType: 'xls'}),
  'an HTML table': entry => buildHtmlTable(buildResultRows([entry])),
  'CSV with a title and semicolons': entry =>
    buildCsv([['Uploaded invoices'], ...buildResultRows([entry])], {
      delimiter: ';',
    }),
  'a zip of JSON files': entry =>
    zipSync({
      'irn/1.json': buildJson(entry),
      '__MACOSX/irn/._1.json': Uint8Array.of(0, 255),
    }),
  'a zip that holds it twice': entry =>
    zipSync({'1.json': buildJson(entry), 'all.xlsx': buildSheet(entry)}),
};

test("calculateIrn gives the IRN of NIC's sample response", () =>
  assert.equal(
    calculateIrn({
      seller: {gstin: '37BZNPM9430M1KL'},
      date: '2020-08-05',
      type: 'invoice',
      number: 'CTDN23456',
    }),
    'afdcc32a0eaa3a054cffcd251884d3e3f4f726b75c8943e7d35fbabc82f05d8a',
  ));

describeApi("the e-invoice portal's result", server => {
  let admin, invoice, entry;

  beforeEach(async () => {
    admin = await createAdmin(server, {...E_INVOICE_SETTINGS, ...LUT_SETTINGS});
    invoice = await createBusinessInvoice(admin);
    [entry] = await fetchUpload(admin);
  });

  const fetchEInvoice = async () =>
    (await fetchDocument(admin, invoice)).eInvoice;

  async function assertProblem(bytes, code, pattern = /./) {
    const {updated, problems} = await sendResultFile(admin, bytes);
    assert.deepEqual([updated, _.map(problems, 'code')], [0, [code]]);
    assert.match(problems[0].message, pattern);
    assert.equal(await fetchEInvoice(), null);
  }

  for (const [format, buildFile] of Object.entries(FILE_BUILDERS)) {
    it(`is recorded from ${format}`, async () => {
      const {Irn, SignedQRCode} = buildResult(entry);

      assert.deepEqual(
        await sendResultFile(admin, buildFile(entry)),
        ONE_UPDATED,
      );
      assert.deepEqual(await fetchEInvoice(), {
        irn: Irn,
        ackNumber: ACK_NUMBER,
        acknowledgedAt: START_TIME,
        signedQr: SignedQRCode,
      });
    });
  }

  it('is printed, with a QR code that decodes to the signed value', async () => {
    await registerPending(admin);
    const {Irn, SignedQRCode} = buildResult(entry);
    const bytes = await admin.get(`/documents/${invoice.id}/pdf`);

    const {text} = await readPdf(bytes);
    assert.match(
      text,
      new RegExp(`${Irn}.*${ACK_NUMBER}.*7 Jan 2027, 12:00 pm`, 's'),
    );
    assert.doesNotMatch(text, /pending/);
    assert.equal(await readQrCode(bytes), SignedQRCode);
  });

  it('matches an export and its credit note by their rupee totals', async () => {
    const client = await createClient(admin, {
      ...US_CLIENT,
      billingAddress: '9 Elm Street',
      city: 'Austin',
    });
    await creditAmount(
      admin,
      await createExportInvoice(admin, {clientId: client.id}),
      500,
    );

    assert.deepEqual(await registerPending(admin), {
      ...ONE_UPDATED,
      updated: 3,
    });
  });

  it('takes the time from the file if the QR code has none', async () => {
    await sendResultFile(admin, buildJson(entry, {IrnDt: undefined}));

    assert.equal((await fetchEInvoice()).acknowledgedAt, START_TIME);
  });

  it('changes nothing when it is imported again', async () => {
    await sendResultFile(admin, buildJson(entry));
    const history = await admin.get(`/documents/${invoice.id}/history`);

    assert.deepEqual(await sendResultFile(admin, buildSheet(entry)), {
      updated: 0,
      unchanged: 1,
      problems: [],
    });
    assert.deepEqual(
      await admin.get(`/documents/${invoice.id}/history`),
      history,
    );
  });

  it('is recorded once from two simultaneous imports', async () => {
    const reports = await Promise.all(
      _.times(2, () => sendResultFile(admin, buildJson(entry))),
    );

    assert.deepEqual(_.map(reports, 'updated').sort(), [0, 1]);
  });

  it('is recorded beside a refused one', async () => {
    const results = [
      buildResult(entry, {DocNo: 'OTHER/7'}),
      buildResult(entry),
    ];
    const {updated, problems} = await sendResultFile(
      admin,
      JSON.stringify(results),
    );

    assert.deepEqual([updated, _.map(problems, 'number')], [1, ['OTHER/7']]);
  });

  describe('is refused', () => {
    for (const [options, code, pattern] of [
      [{issuer: 'NIC Sandbox'}, 'irn_from_sandbox'],
      [{status: 'CNL'}, 'irn_cancelled'],
      [{status: 'Cancelled'}, 'irn_cancelled'],
      [{DocNo: 'INV/26-27/0099'}, 'irn_document_unknown'],
      [{SellerGstin: MAHARASHTRA_GSTIN}, 'irn_mismatch', /seller’s GSTIN/],
      [{BuyerGstin: MAHARASHTRA_GSTIN}, 'irn_mismatch', /client’s GSTIN/],
      [{DocTyp: 'CRN'}, 'irn_mismatch', /type CRN/],
      [{DocDt: '06/01/2027'}, 'irn_mismatch', /date 06\/01\/2027/],
      [
        {TotInvVal: 2360.01},
        'irn_mismatch',
        /₹2,360.01, but ours is ₹2,360.00/,
      ],
      [{Irn: 'a'.repeat(64)}, 'irn_mismatch', /IRN a+,/],
    ]) {
      it(`with ${JSON.stringify(options)}`, () =>
        assertProblem(buildSheet(entry, options), code, pattern));
    }

    it('if the file also lists it as cancelled', async () => {
      const results = [buildResult(entry), buildResult(entry, {status: 'CNL'})];
      await sendResultFile(admin, JSON.stringify(results));

      assert.equal(await fetchEInvoice(), null);
    });

    it('for an invoice that was cancelled here', async () => {
      await admin.post(`/invoices/${invoice.id}/cancel`);

      await assertProblem(buildJson(entry), 'irn_document_cancelled');
    });

    it('while e-invoices are off', async () => {
      await admin.patch('/organisation', {eInvoiceFrom: null});

      await assertProblem(buildJson(entry), 'irn_not_needed');
    });

    it('with a truncated QR code', () =>
      assertProblem(
        buildCsv([
          [invoice.number, buildResult(entry).SignedQRCode.slice(0, 255)],
        ]),
        'signed_qr_unreadable',
      ));

    it('with an acknowledgement number that a spreadsheet shortened', () =>
      assertProblem(
        buildCsv([['1.1271E+14', buildResult(entry).SignedQRCode]]),
        'acknowledgement_shortened',
      ));

    it('if it is the upload itself', () =>
      assert.rejects(sendResultFile(admin, JSON.stringify([entry])), {
        code: 'e_invoice_results_missing',
      }));

    it('if its JSON is incomplete', () =>
      assert.rejects(sendResultFile(admin, buildJson(entry).subarray(0, -1)), {
        code: 'e_invoice_results_unreadable',
      }));

    it('past the limit of results', () =>
      assert.rejects(sendResultFile(admin, 'eyJ\n'.repeat(5001)), {
        code: 'too_many_e_invoice_results',
      }));
  });
});

describePostgres('a recorded IRN', server => {
  it('is immutable', async () => {
    const admin = await createAdmin(server, E_INVOICE_SETTINGS);
    await createBusinessInvoice(admin);
    await registerPending(admin);

    await assert.rejects(
      runSql(server, "UPDATE documents SET e_invoice = '{}'"),
      /immutable/,
    );
  });
});
