import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import Papa from 'papaparse';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {
  buildStatement,
  importStatement,
  listLines,
  sendStatement,
  UTR,
} from '../support/bank.js';
import {BANK_LAYOUTS, EXPECTED_DEPOSITS} from '../support/bankLayouts.js';
import {assertOnlyProblem} from '../support/imports.js';
import {buildXlsx} from '../support/spreadsheets.js';
import {describeApi} from '../support/suites.js';

const HEADER = 'Date,Narration,Debit,Credit';
const CASH = {narration: 'CASH DEP', amount: '5000'};
const REFUSED_ROWS = {
  'an ambiguous amount': [
    '05/09/2026,NEFT,,"5323,54"',
    /“5323,54” is not a clear amount/,
  ],
  'an impossible date': ['31/02/2026,NEFT,,100', /does not exist/],
  'a missing date': [',NEFT,,100', /no date/],
  'a future date': ['05/09/2027,NEFT,,100', /in the future/],
  'both sides filled': ['05/09/2026,NEFT,50,100', /both a deposit and/],
  'no amount': ['05/09/2026,NEFT,,', /neither a deposit nor/],
  'garbled text': ['05/09/2026,CafÃ©,,100', /garbled/],
  'an unclosed quote': ['05/09/2026,"NEFT,,100', /quotation mark/],
};

describeApi('bank statements', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const importDeposits = deposits =>
    importStatement(admin, buildStatement(deposits));

  for (const [name, lines] of Object.entries(BANK_LAYOUTS)) {
    const delimiter = name === 'SBI' ? '\t' : ',';
    const rows = Papa.parse(lines.join('\n'), {delimiter}).data;

    for (const [format, file] of Object.entries({
      text: lines,
      XLSX: buildXlsx({Statement: rows}),
    })) {
      it(`reads ${name} as ${format}`, async () => {
        const report = await importStatement(admin, file);

        assertFields(report, {created: 2, withdrawalCount: 1, problems: []});
        assert.deepEqual(
          (await listLines(admin)).map(line =>
            _.pick(line, ['date', 'amount', 'narration']),
          ),
          EXPECTED_DEPOSITS,
        );
      });
    }
  }

  it('knows a wrapped deposit of which only the first line was stored', async () => {
    const lines = [
      'Date,Narration,Deposit',
      '02/09/2026,NEFT CR-KAVERI ORGANICS-,5000',
    ];
    await importStatement(admin, lines);

    assertFields(await importStatement(admin, [...lines, `,${UTR},`]), {
      created: 0,
      unchanged: 1,
    });
  });

  it('reads another bank after its columns are mapped', async () => {
    const file = ['Booked,Memo,Money in', '05/09/2026,KAVERI,"₹1,000"'];
    await assert.rejects(sendStatement(admin, file), {code: 'columns_missing'});

    const mapping = JSON.stringify({date: 0, narration: 1, credit: 2});
    const report = await importStatement(admin, file, {mapping});

    assertFields(report, {created: 1, depositTotal: '1000.00'});
  });

  it('takes the direction of a lone amount from its sign or suffix', async () => {
    const rows = ['100', '-20', '(30)', '40 Dr', '500 Cr'].map(
      amount => `05/09/2026,NEFT,${amount}`,
    );

    const report = await importStatement(admin, [
      'Date,Description,Amount',
      ...rows,
    ]);

    assertFields(report, {depositTotal: '600.00', skipped: 3});
  });

  it('does not take an opening balance for a deposit', async () => {
    const report = await importStatement(admin, [
      HEADER,
      '01/09/2026,Opening Balance,,9000',
    ]);

    assertFields(report, {created: 0, problems: []});
  });

  for (const [cause, [line, pattern]] of Object.entries(REFUSED_ROWS)) {
    it(`refuses only the row with ${cause}`, async () => {
      const report = await importStatement(admin, [
        HEADER,
        '04/09/2026,NEFT,,700',
        line,
      ]);

      assertOnlyProblem(report, 3, pattern);
      assert.equal(report.depositTotal, '700.00');
    });
  }

  it('counts every row', async () => {
    await importStatement(admin, [HEADER, '03/09/2026,CASH,,5']);

    const report = await importStatement(admin, [
      HEADER,
      '03/09/2026,CASH,,5',
      '04/09/2026,NEFT,,700',
      '05/09/2026,RENT,50,',
      '31/09/2026,NEFT,,100',
      'Total,,50,805',
      'Thank you for banking with us',
    ]);

    assertFields(report, {
      created: 1,
      updated: 0,
      unchanged: 1,
      skipped: 3,
      refused: 1,
    });
  });

  it('keeps the column names of an account that the user calls an overdraft', async () => {
    const report = await importStatement(
      admin,
      [
        `${HEADER},Balance`,
        '04/09/2026,RENT,50,,1050',
        '05/09/2026,KAVERI,,700,350',
      ],
      {overdraft: true},
    );

    assert.equal(report.depositTotal, '700.00');
  });

  it('stores nothing for a preview', async () => {
    await sendStatement(admin, buildStatement([{}]), {dryRun: true});

    assert.deepEqual(await listLines(admin), []);
  });

  it('adds each deposit of overlapping statements once', async () => {
    await importDeposits([{date: '2027-01-04'}, {date: '2027-01-05'}]);

    const report = await importDeposits([
      {date: '2027-01-05'},
      {date: '2027-01-06'},
    ]);

    assertFields(report, {created: 1, unchanged: 1});
  });

  it('keeps two equal deposits on one day as two', async () => {
    await importDeposits([CASH]);
    await importDeposits([CASH, CASH]);
    await importDeposits([CASH, CASH]);

    assert.equal((await listLines(admin)).length, 2);
  });

  const importCashDeposit = title =>
    importStatement(admin, [title, HEADER, '05/09/2026,CASH DEP,,5000']);

  for (const [title, created] of [
    ['Account No :50200087654321   OTHER,,,', 1],
    ['Account Number     :,_00000030187654321', 1],
    ['Account Number,,XXXXXXXX5678(INR) - TARANG STUDIO', 0],
    ['Statement of accounts', 0],
  ]) {
    it(`adds ${created} equal deposits from the account in "${title}"`, async () => {
      await importCashDeposit('Statement of Account No - 912010012345678');

      assertFields(await importCashDeposit(title), {created});
    });
  }

  it('tells equal deposits apart by their references', async () => {
    await importDeposits([{...CASH, reference: '000101'}]);

    const report = await importDeposits([{...CASH, reference: '000102'}]);

    assert.equal(report.created, 1);
  });

  it('recognises a deposit by its UTR when another layout cuts the narration short', async () => {
    await importDeposits([{}]);

    const report = await importDeposits([
      {narration: 'NEFT CR-HDFC0001234-KAV', reference: UTR},
    ]);

    assertFields(report, {created: 0, unchanged: 1});
  });
});
