import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {addMinutes} from '@kaambahi/domain/calendar';
import {unzipSync} from 'fflate';
import _ from 'lodash';
import {LUT_SETTINGS} from '../support/abroad.js';
import {
  closeMonth,
  fetchTallyFile,
  mailPackLink,
  readPackUrl,
  recordVariedMonth,
} from '../support/accounting.js';
import {createAdmin, generateEmail} from '../support/accounts.js';
import {
  applyReceipt,
  issueFeeInvoice,
  recordAdvance,
  recordExcess,
  unapplyPayment,
} from '../support/advances.js';
import {createClient, recordPayment} from '../support/billing.js';
import {cancelCreditNote} from '../support/creditNotes.js';
import {parseArchive} from '../support/dataExport.js';
import {
  BUYERS,
  DATE,
  getUpload,
  issueCreditNote,
  issueInvoiceTo,
  markFiled,
  MONTH,
} from '../support/gstReturns.js';
import {readPdf} from '../support/pdf.js';
import {START_TIME} from '../support/server.js';
import {describePostgres} from '../support/suites.js';
import {
  createBillableProject,
  readDocumentPdf,
} from '../support/timeBilling.js';

const fetchPack = (api, month = MONTH) =>
  api.get(`/accounting/pack?month=${month}`);

const listFileNames = (zip, directory) =>
  Object.keys(unzipSync(zip)).filter(name => name.startsWith(`${directory}/`));

const fetchCancelledRows = async api =>
  parseArchive(await fetchPack(api))['Registers/Cancelled.csv'] ?? [];

const readSummary = zip => readPdf(unzipSync(zip)['Summary.pdf']);

describePostgres("the accountant's pack", server => {
  describe('of a varied month', () => {
    let admin, zip;

    before(async () => {
      admin = await createAdmin(server, LUT_SETTINGS);
      await recordVariedMonth(admin);
      zip = await fetchPack(admin);
    });

    const EXPECTED_TOTALS = [
      ['Sales', 'Total (INR)', '378481.25'],
      ['Credit notes', 'Total (INR)', '1180.00'],
      ['Receipts', 'Received (INR)', '434378.00'],
      ['TDS', 'TDS (INR)', '20000.00'],
      ['Refunds', 'Refunded (INR)', '11800.00'],
      ['Write-offs', 'Written off (INR)', '820.00'],
      ['Advances', 'CGST (INR)', '5400.00'],
      ['Closing balances', 'Balance (INR)', '-66800.00'],
    ];

    for (const [name, heading, expectedTotal] of EXPECTED_TOTALS) {
      it(`totals ${heading} in the register ${name}`, () => {
        const rows = parseArchive(zip)[`Registers/${name}.csv`];

        assert.equal(_.last(rows)[heading], expectedTotal);
      });
    }

    it('keeps a name that looks like a formula as text', () => {
      const rows = parseArchive(zip)['Registers/Sales.csv'];

      assert.ok(_.some(rows, {Client: "'=Teak & Co"}));
    });

    it('has the upload JSON of GSTR-1', async () => {
      const bytes = unzipSync(zip)['GST/GSTR1-2026-12.json'];

      assert.deepEqual(JSON.parse(Buffer.from(bytes)), await getUpload(admin));
    });

    it('has the Tally vouchers', async () => {
      const bytes = unzipSync(zip)['Tally/Vouchers.xml'];

      assert.ok((await fetchTallyFile(admin)).equals(bytes));
    });

    it('has a PDF of each invoice, note, receipt and voucher', () => {
      assert.deepEqual(
        ['Invoices', 'Credit notes', 'Receipts'].map(
          directory => listFileNames(zip, directory).length,
        ),
        [5, 1, 4],
      );
    });

    it('reconciles the registers with both returns on one page', async () => {
      const {pages} = await readSummary(zip);

      assert.equal(pages.length, 1);
      assert.match(
        pages[0],
        /GSTR-3B, table 3.1 4,14,081.25 360.00 17,010.00 17,010.00 .* = GSTR-1 4,14,081.25 720.00/,
      );
    });

    describe('as a mailed link', () => {
      async function sendLink() {
        const to = generateEmail('accountant');
        const link = await mailPackLink(admin, {to});
        return {...link, url: await readPackUrl(server, to)};
      }

      it('downloads without a session', async () => {
        const response = await fetch((await sendLink()).url);

        assert.deepEqual(
          Object.keys(unzipSync(new Uint8Array(await response.arrayBuffer()))),
          Object.keys(unzipSync(zip)),
        );
      });

      it('stops working once it is revoked', async () => {
        const {id, url} = await sendLink();

        await admin.post(`/accounting/pack-links/${id}/revoke`);

        assert.equal((await fetch(url)).status, 410);
      });

      it('stops working after seven days', async () => {
        const {url} = await sendLink();

        server.clock.setTime(addMinutes(START_TIME, 7 * 24 * 60));

        assert.equal((await fetch(url)).status, 410);
      });
    });
  });

  it('says why it leaves out an upload JSON that the portal would refuse', async () => {
    const admin = await createAdmin(server);
    await issueInvoiceTo(admin, BUYERS.registered, [{hsnSac: null}]);

    const {text} = await readSummary(await fetchPack(admin));

    assert.match(text, /upload JSON is left out.*INV\/26-27\/0001/);
  });

  it('counts as an export of GSTR-1', async () => {
    const admin = await createAdmin(server);
    await fetchPack(admin);
    await issueInvoiceTo(admin, BUYERS.registered);

    await assert.rejects(markFiled(admin), {code: 'return_changed'});
  });

  it("has the quarter's returns in a quarterly filer's third month", async () => {
    const admin = await createAdmin(server, {filingFrequency: 'quarterly'});

    assert.deepEqual(listFileNames(await fetchPack(admin), 'GST'), [
      'GST/GSTR1-2026-10-to-2026-12.json',
      'GST/GSTR3B-2026-10-to-2026-12.csv',
    ]);
  });

  it('has no GST files without a GSTIN', async () => {
    const admin = await createAdmin(server, {gstin: null});
    await issueInvoiceTo(admin, BUYERS.unregistered);

    assert.deepEqual(listFileNames(await fetchPack(admin), 'GST'), []);
  });

  it('lists a cancelled invoice', async () => {
    const admin = await createAdmin(server);
    const {id, number} = await issueInvoiceTo(admin, BUYERS.registered);
    await admin.post(`/invoices/${id}/cancel`);

    assert.deepEqual(_.map(await fetchCancelledRows(admin), 'Number'), [
      number,
    ]);
  });

  it('lists a cancelled credit note without its own credit', async () => {
    const admin = await createAdmin(server);
    const note = await issueCreditNote(
      admin,
      await issueInvoiceTo(admin, BUYERS.registered),
    );
    await cancelCreditNote(admin, note);

    assert.deepEqual(_.map(await fetchCancelledRows(admin), 'Number'), [
      note.number,
    ]);
  });

  it("lists the undone use of a closed month's advance as cancelled", async () => {
    const admin = await createAdmin(server);
    const client = await createClient(admin);
    const payment = await applyReceipt(
      admin,
      await recordAdvance(admin, client),
      await issueFeeInvoice(admin, client, 30_000, DATE),
      35_400,
    );
    await closeMonth(admin, '2026-11');
    await unapplyPayment(admin, payment);

    assert.deepEqual(await fetchCancelledRows(admin), [
      {
        Date: DATE,
        Number: '',
        Client: client.name,
        Narration: 'Money applied; Against RV/26-27/0001, INV/26-27/0001',
        'Amount (INR)': '35400.00',
      },
    ]);
  });

  it('does not list a receipt as cancelled when its payment is unapplied', async () => {
    const admin = await createAdmin(server);
    const invoice = await issueInvoiceTo(admin, BUYERS.registered);
    await unapplyPayment(
      admin,
      await recordPayment(admin, invoice, {date: DATE}),
    );

    assert.deepEqual(await fetchCancelledRows(admin), []);
  });

  it('keeps both receipts of one client and day', async () => {
    const admin = await createAdmin(server);
    const client = await createClient(admin);
    await recordExcess(admin, client, {date: DATE});
    await recordExcess(admin, client, {date: DATE});

    assert.equal(listFileNames(await fetchPack(admin), 'Receipts').length, 2);
  });

  it("leaves out an invoice's timesheet", async () => {
    const {admin, billTime} = await createBillableProject(server);
    const draft = await billTime({timesheet: true});
    await admin.post(`/invoices/${draft.id}/issue`);

    const zip = await fetchPack(admin, '2027-01');

    const packed = await readPdf(
      unzipSync(zip)[listFileNames(zip, 'Invoices')[0]],
    );
    const original = await readDocumentPdf(admin, draft);
    assert.deepEqual([original.pages.length, packed.pages.length], [2, 1]);
  });
});
