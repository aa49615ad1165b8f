import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {
  applyReceipt,
  issueFeeInvoice,
  recordExcess,
  voidReceipt,
} from '../support/advances.js';
import {assertFields} from '../support/apiClient.js';
import {importDeposit} from '../support/bank.js';
import {createClient} from '../support/billing.js';
import {getSummary} from '../support/gstReturns.js';
import {
  assertOnlyProblem,
  importFile,
  listRecords,
} from '../support/imports.js';
import {fetchStatement} from '../support/receipts.js';
import {describeApi} from '../support/suites.js';

const HEADER = 'Number,Client,Date,Balance,Transaction Type';
const ADVANCE = 'ADV-1,Kaveri Organics,5/1/2027,3000 Cr';
const CORRECTED_ADVANCE = 'ADV-1,Kaveri Organics,5/1/2027,2000 Cr';
const CREDIT_NOTE = 'CN-1,Kaveri Organics,1/12/2026,2360,Credit Note';
const UNDATED = 'On Account,Kaveri Organics,,500';

describeApi('opening money', server => {
  let admin;
  let client;
  const importLines = (...lines) =>
    importFile(admin, 'invoices', [HEADER, ...lines]);
  const getUnapplied = async () =>
    (await admin.get(`/clients/${client.id}`)).unappliedAmount;

  async function importAdvance() {
    await importLines(ADVANCE);
    return (await listRecords(admin, 'receipts'))[0];
  }

  const applyAdvance = async amount =>
    applyReceipt(
      admin,
      await importAdvance(),
      await issueFeeInvoice(admin, client, 10_000),
      amount,
    );

  beforeEach(async () => {
    admin = await createAdmin(server);
    client = await createClient(admin, {name: 'Kaveri Organics'});
  });

  it('goes on the client’s account', async () => {
    const report = await importLines(ADVANCE, CREDIT_NOTE, UNDATED);

    assertFields(report, {created: 3, creditsCreated: 3, skipped: 0});
    assert.equal(await getUnapplied(), '5860.00');
  });

  it('comes in once if its file is imported twice', async () => {
    await importLines(ADVANCE, CREDIT_NOTE, UNDATED);

    assertFields(await importLines(ADVANCE, CREDIT_NOTE, UNDATED), {
      created: 0,
      unchanged: 3,
    });
    assert.equal(await getUnapplied(), '5860.00');
  });

  it('keeps the count of equal amounts that have no number', async () => {
    await importLines(UNDATED);

    assertFields(await importLines(UNDATED, UNDATED), {
      created: 1,
      unchanged: 1,
    });
  });

  it('asks about rows that repeat one numbered advance', async () => {
    assertFields(await importLines(ADVANCE, ADVANCE), {
      created: 0,
      missingDefaults: ['sharedNumbers'],
    });
  });

  it('refuses another amount under the same number', async () => {
    await importAdvance();

    assertOnlyProblem(
      await importLines(CORRECTED_ADVANCE),
      2,
      /already imported as ₹3,000/,
    );
  });

  it('refuses a credit note whose balance exceeds its total', async () => {
    const report = await importFile(admin, 'invoices', [
      `${HEADER},Total`,
      `${CREDIT_NOTE},500`,
    ]);

    assertOnlyProblem(report, 2, /more than the total/);
  });

  it('recognises what is left after a use', async () => {
    await applyAdvance(1000);

    assertFields(await importLines(CORRECTED_ADVANCE), {unchanged: 1});
  });

  it('stays voided if its row is imported again', async () => {
    await voidReceipt(admin, await importAdvance());

    assertFields(await importLines(ADVANCE), {created: 0, skipped: 1});
  });

  it('can be voided and imported again, corrected', async () => {
    await voidReceipt(admin, await importAdvance());

    await importLines(CORRECTED_ADVANCE);

    assert.equal(await getUnapplied(), '2000.00');
  });

  it('is brought forward on the statement', async () => {
    await importAdvance();

    const {entries, closingBalance} = await fetchStatement(admin, client.id);

    assert.deepEqual(
      [_.map(entries, 'kind'), closingBalance],
      [['earlier_credit'], '-3000.00'],
    );
  });

  it('is not collected, even once applied', async () => {
    await applyAdvance(3000);

    const {collectedThisMonth, counts} = await admin.get('/receivables');

    assert.deepEqual(
      [collectedThisMonth, counts.collectedThisMonth],
      ['0.00', 0],
    );
  });

  it('is in no section or series of GSTR-1', async () => {
    await applyAdvance(1000);

    const {sections, series} = await getSummary(admin, '2027-01');

    assert.deepEqual(
      [sections.at.count, sections.txpd.count, _.map(series, 'type')],
      [0, 0, ['invoice']],
    );
  });

  it('has its uses listed beside GSTR-1', async () => {
    await applyAdvance(1000);

    const {openingUses} = await getSummary(admin, '2027-01');

    assert.deepEqual(
      openingUses.map(use =>
        _.at(use, ['openingKind', 'reference', 'invoiceNumber', 'amount']),
      ),
      [['advance', 'ADV-1', 'INV/26-27/0001', '1000.00']],
    );
  });

  it('is not matched with an equal deposit', async () => {
    await importAdvance();

    const {suggestions} = await importDeposit(admin, {
      amount: '3000',
      date: '2027-01-05',
    });

    assert.deepEqual(suggestions, []);
  });

  it('has no PDF', async () => {
    const {id} = await importAdvance();

    await assert.rejects(admin.get(`/receipts/${id}/pdf`), {
      code: 'receipt_imported',
    });
  });

  it('cannot be corrected into collected money', async () => {
    const {id} = await importAdvance();

    await assert.rejects(recordExcess(admin, client, {replacesId: id}), {
      code: 'receipt_imported',
    });
  });
});
