import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import fc from 'fast-check';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {
  fetchReceipt,
  issueFeeInvoice,
  recordAdvance,
} from '../support/advances.js';
import {UTR} from '../support/bank.js';
import {createClient, recordPayment} from '../support/billing.js';
import {writeOffBalance} from '../support/creditNotes.js';
import {getSummary, getUpload, markFiled} from '../support/gstReturns.js';
import {toPaise} from '../support/ledgerModel.js';
import {
  requestArbitrary,
  sendRandomRequest,
} from '../support/ledgerRequests.js';
import {countOutcomes} from '../support/outcomes.js';
import {fetchStatement} from '../support/receipts.js';
import {signInOn} from '../support/recurring.js';
import {START_TIME} from '../support/server.js';
import {describePostgres} from '../support/suites.js';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 4);
const MONTHS = ['2026-10', '2026-11', '2026-12', '2027-01'];
const BATCHES_PER_MONTH = 8;
const BATCH_SIZE = 8;

const sumPaise = (records, field) =>
  _.sumBy(records, record => toPaise(record[field]));

async function fetchBooks(api, today) {
  const listItems = async path => (await api.get(`${path}limit=200`)).items;
  return {
    today,
    invoices: await listItems('/documents?type=invoice&'),
    receipts: await listItems('/receipts?'),
    payments: await listItems('/payments?'),
    adjustments: await listItems('/adjustments?'),
  };
}

/** Starts a month with one record of every kind. */
async function seedMonth(api, client, date) {
  const invoices = [];
  for (const fee of [20_000, 45_678, 150_000]) {
    invoices.push(await issueFeeInvoice(api, client, fee, date));
  }
  await recordPayment(api, invoices[0], {amount: 1000, date});
  await writeOffBalance(api, invoices[0], 1);
}

/** Sends random requests in simultaneous batches, and files each month halfway through the next. */
async function runMonths(server, seed) {
  let api = await createAdmin(server);
  const client = await createClient(api);
  const steps = fc.sample(requestArbitrary, {
    seed,
    numRuns: MONTHS.length * BATCHES_PER_MONTH * BATCH_SIZE,
    unbiased: true,
  });
  const statuses = [];
  const filedUploads = {};
  for (const [monthIndex, month] of MONTHS.entries()) {
    const today = `${month}-20`;
    const lastMonth = MONTHS[monthIndex - 1];
    api = await signInOn(server, api, today);
    await seedMonth(api, client, today);
    for (const batchIndex of _.range(BATCHES_PER_MONTH)) {
      const books = await fetchBooks(api, today);
      const responses = Promise.all(
        steps
          .splice(0, BATCH_SIZE)
          .map(step => sendRandomRequest(api, books, step)),
      );
      if (lastMonth && batchIndex === BATCHES_PER_MONTH / 2) {
        await markFiled(api, {month: lastMonth});
        filedUploads[lastMonth] = await getUpload(api, lastMonth);
      }
      statuses.push(..._.map(await responses, 'status'));
    }
  }
  return {api, client, statuses, filedUploads};
}

describePostgres('simultaneous random writes to one ledger', server => {
  for (const seed of _.range(1, SEED_COUNT + 1)) {
    describe(`seed ${seed}`, () => {
      let run;

      before(async () => {
        server.clock.setTime(START_TIME);
        run = await runMonths(server, seed);
      });

      it('are each accepted or refused, with no deadlock', () => {
        assert.deepEqual(_.uniq(run.statuses).sort(), [200, 201, 409, 422]);
      });

      it('leave a statement that closes at what the client owes', async () => {
        const account = await run.api.get(`/clients/${run.client.id}`);
        const {closingBalance} = await fetchStatement(run.api, account.id);

        assert.equal(
          toPaise(closingBalance),
          toPaise(account.balanceDue) -
            toPaise(account.creditOwed) -
            toPaise(account.unappliedAmount),
        );
      });

      it('change no filed return', async () => {
        for (const [month, upload] of Object.entries(run.filedUploads)) {
          assert.deepEqual(await getUpload(run.api, month), upload);
        }
      });

      it('leave declared exactly the tax of the advances that are unused', async () => {
        const {api} = run;
        const summaries = await Promise.all(
          ['2026-09', ...MONTHS].map(month => getSummary(api, month)),
        );
        const {items} = await api.get('/receipts?advance=true&limit=200');
        const advances = await Promise.all(
          _.reject(items, 'voidedAt').map(receipt =>
            fetchReceipt(api, receipt),
          ),
        );
        const uses = _.reject(
          advances.flatMap(advance => [...advance.items, ...advance.refunds]),
          'voidedAt',
        );

        assert.equal(
          sumPaise(
            summaries.flatMap(({sections}) => [sections.at, sections.txpd]),
            'cgst',
          ) - sumPaise(_.flatMap(summaries, 'reclaimable'), 'cgst'),
          sumPaise(_.map(advances, 'voucher'), 'cgst') -
            sumPaise(_.compact(_.map(uses, 'advanceUse')), 'cgst'),
        );
      });
    });
  }

  it('records one of ten copies of a transfer', async () => {
    const admin = await createAdmin(server);
    const client = await createClient(admin);

    const outcomes = await countOutcomes(
      _.times(10, () => recordAdvance(admin, client, {reference: UTR})),
    );

    assert.deepEqual(outcomes, {ok: 1, transfer_partly_applied: 9});
  });
});
