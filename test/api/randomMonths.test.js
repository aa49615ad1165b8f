import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {reconcileBalances} from '@kaambahi/domain/accounting/reconciliation';
import {buildVouchers} from '@kaambahi/domain/accounting/vouchers';
import {addDays, getMonthRange} from '@kaambahi/domain/calendar';
import fc from 'fast-check';
import _ from 'lodash';
import {loadBooks} from '../../server/operations/accounting/books.js';
import {LUT_SETTINGS} from '../support/abroad.js';
import {closeMonth, fetchTallyFile} from '../support/accounting.js';
import {createAdmin} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {markFiled} from '../support/gstReturns.js';
import {toPaise} from '../support/ledgerModel.js';
import {
  runRandomStep,
  stepArbitrary,
  VARIED_CLIENTS,
} from '../support/monthRequests.js';
import {fetchStatement} from '../support/receipts.js';
import {signInOn} from '../support/recurring.js';
import {getReport} from '../support/reports.js';
import {START_TIME} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {readVouchers, replayVouchers} from '../support/tallyReader.js';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 2);
const MONTHS = ['2026-10', '2026-11', '2026-12', '2027-01'];
// A step can be dated two months back.
const BOOKED_MONTHS = ['2026-08', '2026-09', ...MONTHS];
const DAYS = ['05', '12', '20', '27'];
const STEPS_PER_DAY = 15;

const sumPaise = (records, field) =>
  _.sumBy(records, record => toPaise(_.get(record, field)));

/** Returns everything about `month` that closing it must keep as it is. */
async function fetchFigures(server, {api, clients}, month) {
  const range = getMonthRange(`${month}-01`);
  const statements = await Promise.all(
    clients.map(({id}) => fetchStatement(api, id, range)),
  );
  return {
    statements: statements.map(({openingBalance, entries}) => [
      openingBalance,
      ...entries.map(({date, kind, balance}) => `${date} ${kind} ${balance}`),
    ]),
    collected: (
      await server.parts.store.ledger.sumCollected(api.member.orgId, range)
    ).amount,
    tds: (await getReport(api, 'tds', range)).totals.tds,
    gstr3b: await api.get(`/gst/gstr3b?month=${month}`),
    vouchers: readVouchers(await fetchTallyFile(api, month)),
  };
}

/** Files each month on the 12th of the next, and closes it on the 20th. An even seed files quarterly. */
async function runMonths(server, seed) {
  let api = await createAdmin(server, {
    ...LUT_SETTINGS,
    filingFrequency: seed % 2 ? 'monthly' : 'quarterly',
  });
  const clients = await Promise.all(
    VARIED_CLIENTS.map(fields => createClient(api, fields)),
  );
  const steps = fc.sample(stepArbitrary, {
    seed,
    numRuns: MONTHS.length * DAYS.length * STEPS_PER_DAY,
    unbiased: true,
  });
  const closedFigures = {};
  for (const month of MONTHS) {
    const lastMonth = BOOKED_MONTHS[BOOKED_MONTHS.indexOf(month) - 1];
    for (const day of DAYS) {
      const today = `${month}-${day}`;
      api = await signInOn(server, api, today);
      if (day === '12') {
        await markFiled(api, {month: lastMonth});
      } else if (day === '20') {
        await closeMonth(api, lastMonth);
        closedFigures[lastMonth] = await fetchFigures(
          server,
          {api, clients},
          lastMonth,
        );
      }
      for (const step of steps.splice(0, STEPS_PER_DAY)) {
        await runRandomStep(api, {clients, today}, step);
      }
    }
  }
  return {api, clients, closedFigures};
}

describeApi('random books with closed months', server => {
  for (const seed of _.range(1, SEED_COUNT + 1)) {
    describe(`seed ${seed}`, () => {
      let run, files, tally, documents, receipts;

      const listItems = async path =>
        (await run.api.get(`${path}limit=200`)).items;

      /** What Tally is taken to hold already: the imported invoices and opening money. They are in rupees. */
      async function sumImportedPaise({id}) {
        const {entries} = await fetchStatement(run.api, id);
        return sumPaise(
          entries.filter(
            ({kind, number}) =>
              kind.startsWith('earlier_') || number?.startsWith('OLD-'),
          ),
          'amount',
        );
      }

      before(async () => {
        server.clock.setTime(START_TIME);
        run = await runMonths(server, seed);
        files = [];
        for (const month of BOOKED_MONTHS) {
          files.push(await fetchTallyFile(run.api, month));
        }
        tally = replayVouchers(files);
        documents = [
          ...(await listItems('/documents?type=invoice&')),
          ...(await listItems('/documents?type=credit_note&')),
        ];
        receipts = await listItems('/receipts?');
      });

      it('keep the figures of each month as they were when it was closed', async () => {
        for (const [month, figures] of Object.entries(run.closedFigures)) {
          assert.deepEqual(await fetchFigures(server, run, month), figures);
        }
      });

      it("close each client's statement at what they owe", async () => {
        for (const client of await listItems('/clients?')) {
          assert.equal(
            toPaise((await fetchStatement(run.api, client.id)).closingBalance),
            toPaise(client.balanceDue) -
              toPaise(client.creditOwed) -
              toPaise(client.unappliedAmount),
          );
        }
      });

      it("sum each month's closing balances to the statements'", async () => {
        const {api, clients} = run;
        for (const month of MONTHS) {
          const range = getMonthRange(`${month}-01`);
          const balances = await server.parts.store.ledger.sumBalances(
            api.member.orgId,
            range.to,
          );
          for (const {id: clientId} of clients) {
            assert.equal(
              _.find(balances, {clientId})?.balance ?? '0.00',
              (await fetchStatement(api, clientId, range)).closingBalance,
            );
          }
        }
      });

      it("lead from each month's opening balance to its closing one, in the pack's summary", async () => {
        const {store} = server.parts;
        const {orgId} = run.api.member;
        for (const month of MONTHS) {
          const {from, to} = getMonthRange(`${month}-01`);
          const {opening, movements, closing} = reconcileBalances({
            ...buildVouchers(await loadBooks({store, orgId}, month)),
            openingBalances: await store.ledger.sumBalances(
              orgId,
              addDays(from, -1),
            ),
            closingBalances: await store.ledger.sumBalances(orgId, to),
          });

          assert.equal(
            _.sumBy([opening, ...Object.values(movements)], toPaise),
            toPaise(closing),
            month,
          );
        }
      });

      it('have every type of Tally voucher', () => {
        assert.deepEqual(
          _.uniq(_.map(files.flatMap(readVouchers), 'type')).sort(),
          ['Credit Note', 'Journal', 'Payment', 'Receipt', 'Sales'],
        );
      });

      it('give each Tally voucher an id of its own', () => {
        const ids = _.map(files.flatMap(readVouchers), 'id');

        assert.deepEqual(_.uniq(ids), ids);
      });

      it("replay in Tally to each client's balance in rupees", async () => {
        for (const client of run.clients) {
          const isOwn = {clientId: client.id};
          assert.equal(
            (tally.ledgers[client.name] ?? 0) +
              (await sumImportedPaise(client)),
            sumPaise(_.filter(documents, isOwn), 'balanceInr') -
              sumPaise(_.filter(documents, isOwn), 'unusedCreditInr') -
              sumPaise(_.filter(receipts, isOwn), 'unappliedInr'),
            client.name,
          );
        }
      });

      it('replay in Tally to what is left of each invoice, note and advance', () => {
        const expectedBills = Object.fromEntries([
          ..._.reject(documents, 'isImported').map(
            ({number, balanceInr, unusedCreditInr}) => [
              number,
              toPaise(balanceInr) - toPaise(unusedCreditInr),
            ],
          ),
          ..._.filter(receipts, 'voucherNumber').map(
            ({voucherNumber, unappliedInr}) => [
              voucherNumber,
              -toPaise(unappliedInr),
            ],
          ),
        ]);

        assert.deepEqual(
          _.omitBy(tally.bills, (paise, name) => name.startsWith('OLD-')),
          _.pickBy(expectedBills),
        );
      });

      it("replay in Tally to each month's GSTR-3B, for every tax head", async () => {
        for (const [month, file] of _.zip(BOOKED_MONTHS, files)) {
          const {ledgers} = replayVouchers([file]);
          const rows = Object.values(
            (await run.api.get(`/gst/gstr3b?month=${month}`)).sup_details,
          );

          assert.deepEqual(
            ['Output IGST', 'Output CGST', 'Output SGST'].map(
              name => 0 - (ledgers[name] ?? 0),
            ),
            ['iamt', 'camt', 'samt'].map(head =>
              sumPaise(_.filter(rows, head), head),
            ),
            month,
          );
        }
      });
    });
  }
});
