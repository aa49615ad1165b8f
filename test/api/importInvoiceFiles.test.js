import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {assertOnlyProblem, sendImport} from '../support/imports.js';
import {describePostgres} from '../support/suites.js';

const FIRST = 'A-1,Acme,05/09/2026';
const SECOND = 'A-2,Acme,06/09/2026';

// Previews store nothing, so these tests share one organisation and one store.
describePostgres('reading a file of invoices', server => {
  let admin;

  before(async () => {
    admin = await createAdmin(server);
  });

  const previewLines = ([columns, ...lines], query) =>
    sendImport(
      admin,
      'invoices',
      [`Invoice No,Party,Date,${columns}`, ...lines],
      {
        dryRun: true,
        defaultStateCode: '29',
        ...query,
      },
    );
  const getOwed = async (lines, query) =>
    (await previewLines(lines, query)).receivablesTotal;

  describe('what a hand-kept sheet has settled', () => {
    for (const [columns, figures, expected] of [
      ['Amount,Closing Balance', '11800,6800', '6800.00'],
      ['Bill Amt,O/s Amt', '11800,6800', '6800.00'],
      ['Amount,Days Outstanding', '11800,45', '11800.00'],
      ['Amount,Remarks', '11800,Paid', '0.00'],
      ['Amount,Received,Remarks', '11800,,Cancelled', '0.00'],
      ['Amount,Remarks', '11800,Logo design', '11800.00'],
      ['Amount,TDS,Amt Recd', '11800,1000,10800', '0.00'],
      ['Amount,TDS,Received', '11800,1000,', '11800.00'],
      ['Amount,TDS,Received', '11800,10%,5000', '6800.00'],
      ['Amount,Advance,Received', '11800,3000,5000', '3800.00'],
      ['Amount,Advance', '11800,3000', '8800.00'],
      ['Amount,Payment Date', '11800,', '11800.00'],
    ]) {
      it(`owes ${expected} for "${columns}" of ${figures}`, async () => {
        assertFields(await previewLines([columns, `${FIRST},${figures}`]), {
          receivablesTotal: expected,
          problems: [],
        });
      });
    }

    it('refuses a row whose payment has a date and no amount', async () => {
      const {problems} = await previewLines([
        'Amount,Payment Date',
        `${FIRST},11800,20/09/2026`,
      ]);

      assert.match(problems[0].message, /payment date, .20\/09\/2026./);
    });

    it('refuses a row that says Paid among free-text remarks', async () => {
      const {problems} = await previewLines([
        'Amount,Remarks',
        `${FIRST},11800,Logo design`,
        `${SECOND},5900,Paid`,
      ]);

      assert.deepEqual(_.map(problems, 'row'), [3]);
    });
  });

  it('reads a ditto mark as the value above it', async () => {
    const getReport = secondRow =>
      previewLines(['Amount', `${FIRST},11800`, secondRow]);

    assert.deepEqual(
      _.omit(await getReport('A-2,-do-,-do-,5900'), 'layout'),
      _.omit(await getReport('A-2,Acme,05/09/2026,5900'), 'layout'),
    );
  });

  describe('the column of the total', () => {
    for (const [columns, figures] of [
      ['Amount,GST,Net Amount', '10000,1800,11800'],
      ['Net Amount,GST,Amount', '10000,1800,11800'],
      ['Total,CGST,SGST,Payable', '10000,900,900,11800'],
      ['Amount,GST,Final', '10000,18,11800'],
      ['Amount,With tax', '10000,11800'],
      ['Amount,GST', '10000,1800'],
      ['Amount,CGST,SGST,IGST', '10000,900,900,'],
      ['Amount,GST', '11800,1800'],
      ['Amount,CGST @ 2.5%,SGST @ 2.5%', '11238.10,280.95,280.95'],
    ]) {
      it(`owes 11,800 for "${columns}" of ${figures}`, async () => {
        assert.equal(
          await getOwed([columns, `${FIRST},${figures}`]),
          '11800.00',
        );
      });
    }

    it('does not take a running balance for each invoice’s', async () => {
      const lines = [
        'Total,Received,Balance',
        `${FIRST},500,400,100`,
        `${SECOND},900,600,400`,
      ];

      assert.equal(await getOwed(lines), '400.00');
    });

    it('refuses a balance that ignores what was received', async () => {
      const report = await previewLines([
        'Total,Received,Balance',
        `${FIRST},500,400,500`,
      ]);

      assertOnlyProblem(report, 2, /add up to more than the total/);
    });
  });

  describe('statuses', () => {
    const buildLines = (status, paid = '') => [
      'Total,Received,Status',
      `${FIRST},1000,${paid},${status}`,
    ];

    for (const [status, paid, expected] of [
      ['Paid partly', 400, '600.00'],
      ['Part payment', 400, '600.00'],
      ['Not paid', '', '1000.00'],
      ['Overdue by 12 days', '', '1000.00'],
      ['Paid by cheque 4411', '', '0.00'],
      ['Paid', 900, '0.00'],
    ]) {
      it(`owes ${expected} of 1,000 that is "${status}"`, async () => {
        assertFields(await previewLines(buildLines(status, paid)), {
          receivablesTotal: expected,
          refused: 0,
        });
      });
    }

    for (const [status, paid, pattern] of [
      ['Paid partly', '', /balance is missing/],
      ['Paid', 400, /only ₹400.00 of ₹1,000.00 was received/],
      ['Paid but bounced', '', /status “Paid but bounced” is unknown/],
    ]) {
      it(`refuses "${status}" with "${paid}" received`, async () => {
        assertOnlyProblem(
          await previewLines(buildLines(status, paid)),
          2,
          pattern,
        );
      });
    }

    it('follows the user’s meaning of a status', async () => {
      const meanings = JSON.stringify({status: {baaki: 'unpaid'}});

      assert.equal(await getOwed(buildLines('Baaki'), {meanings}), '1000.00');
    });

    it('asks about the words in a column named Paid', async () => {
      const {questions} = await previewLines([
        'Total,Paid',
        `${FIRST},1000,Yes`,
      ]);

      assertFields(questions[0], {field: 'status', value: 'Yes'});
    });

    it('rejects a meaning that is not a choice', () =>
      assert.rejects(
        previewLines(buildLines('Baaki'), {
          meanings: '{"status": {"Baaki": "sale"}}',
        }),
        {status: 422},
      ));
  });

  describe('voucher types', () => {
    const columns = 'Vch Type,Debit Amount,Credit Amount';
    const feeLines = [columns, `${FIRST},Fees,100`, `${SECOND},FEES,200`];

    it('asks once about an unknown type', async () => {
      assert.deepEqual((await previewLines(feeLines)).questions, [
        {
          field: 'type',
          value: 'Fees',
          firstRow: 2,
          rowCount: 2,
          choices: ['sale', 'credit_note', 'advance', 'other'],
          answer: null,
        },
      ]);
    });

    it('refuses the rows of an unanswered type', async () => {
      assertFields(await previewLines(feeLines), {refused: 2, skipped: 0});
    });

    for (const [answer, expected] of Object.entries({
      sale: {receivablesTotal: '300.00'},
      advance: {creditTotal: '300.00'},
      other: {skipped: 2, creditTotal: '0.00'},
    })) {
      it(`follows the answer "${answer}"`, async () => {
        const meanings = JSON.stringify({type: {Fees: answer}});

        assertFields(await previewLines(feeLines, {meanings}), expected);
      });
    }

    for (const [party, firstLine, expected] of [
      ['a supplier', `${FIRST},Purchase,,900`, {created: 0, refused: 0}],
      ['a buyer', `${FIRST},Sales,900`, {created: 2}],
      ['neither', 'B-1,Beta,05/09/2026,Sales,900', {created: 1, refused: 1}],
    ]) {
      it(`reads a debit note to a party that is ${party}`, async () => {
        const report = await previewLines([
          columns,
          firstLine,
          `${SECOND},Debit Note,40`,
        ]);

        assertFields(report, expected);
      });
    }

    it('reads a sale that a sales ledger shows as a credit', async () => {
      assert.equal(await getOwed([columns, `${FIRST},Sales,,900`]), '900.00');
    });

    it('takes a sale to the Cash ledger as paid', async () => {
      assert.equal(
        await getOwed([columns, '7,Cash,05/09/2026,Sales,900']),
        '0.00',
      );
    });

    it('ignores a Type column that holds no voucher type', async () => {
      assert.equal(
        await getOwed(['Type,Total', `${FIRST},Retainer,900`]),
        '900.00',
      );
    });
  });

  describe('rows that share a number', () => {
    const equalLines = [
      'Description,Amount,Balance',
      `${FIRST},May,590,590`,
      `${FIRST},June,590,590`,
    ];

    it('refuses both of two equal lines', async () => {
      const {problems, missingDefaults} = await previewLines(equalLines);

      assert.deepEqual(_.map(problems, 'row'), [2, 3]);
      assert.match(problems[0].message, /Rows 2, 3 share the number “A-1”/);
      assert.deepEqual(missingDefaults, ['sharedNumbers']);
    });

    for (const [sharedNumbers, expected] of [
      ['lines', '1180.00'],
      ['repeats', '590.00'],
    ]) {
      it(`owes ${expected} with sharedNumbers=${sharedNumbers}`, async () => {
        assert.equal(await getOwed(equalLines, {sharedNumbers}), expected);
      });
    }

    for (const [form, lines] of Object.entries({
      'its lines differ': [
        'Taxable,Total',
        `${FIRST},950,1180`,
        `${FIRST},50,1180`,
      ],
      'it is too large for one line': [
        'Taxable,Total',
        `${FIRST},500,1180`,
        `${FIRST},500,1180`,
      ],
      'only one row has it': [
        'Description,Total',
        `${FIRST},May,`,
        `${FIRST},June,1180`,
      ],
    })) {
      it(`counts a total once if ${form}`, async () => {
        assertFields(await previewLines(lines), {
          receivablesTotal: '1180.00',
          created: 1,
          skipped: 1,
        });
      });
    }

    it('adds the line below an invoice’s merged cells', async () => {
      const lines = [
        'Description,Amount',
        `${FIRST},Design,700`,
        ',,,Hosting,300',
      ];

      assert.equal(await getOwed(lines, {sharedNumbers: 'lines'}), '1000.00');
    });

    it('takes an unpaid invoice whose number a paid one had last year', async () => {
      const lines = [
        'Total,Balance',
        'A-1,Beta,05/09/2025,300,0',
        `${FIRST},700,700`,
      ];

      assert.equal(await getOwed(lines), '700.00');
    });

    it('refuses an invoice with a damaged later row', async () => {
      const lines = [
        'Taxable,Total',
        `${FIRST},950,1180`,
        `${FIRST},#REF!,1180`,
      ];

      assertFields(await previewLines(lines), {created: 0, refused: 2});
    });

    it('never adds the rows of two clients', async () => {
      const lines = ['Amount', `${FIRST},700`, 'A-1,Beta,05/09/2026,300'];

      const {problems} = await previewLines(lines, {sharedNumbers: 'lines'});

      assert.match(problems[0].message, /differ in client, date or status/);
    });
  });

  describe('credits', () => {
    const advance = {
      currency: 'INR',
      exchangeRate: null,
      row: 2,
      kind: 'advance',
      name: 'Acme',
      number: 'A-1',
      date: '2026-09-05',
      amount: '300.00',
    };

    for (const [form, lines, differences] of [
      ['a Cr balance', ['Pending', `${FIRST},300.00 Cr`]],
      ['Tally’s negative balance', ['Pending', `${FIRST},(-)300`]],
      ['a Cr column', ['Amount,Dr/Cr', `${FIRST},300,Cr`]],
      [
        'an overpaid invoice',
        ['Total,Balance,Status', `${FIRST},900,-300,Paid`],
      ],
      [
        'an unused receipt',
        ['Transaction Type,Total,Balance', `${FIRST},Payment-In,900,300`],
      ],
      [
        'money on account',
        ['Pending', 'On Account,Acme,,300'],
        {number: null, date: null},
      ],
      [
        'an open credit note',
        ['Transaction Type,Total,Balance', `${FIRST},Credit Note,900,300`],
        {kind: 'credit_note'},
      ],
    ]) {
      it(`lists ${form}`, async () => {
        const {credits} = await previewLines(lines);

        assert.deepEqual(credits, [{...advance, ...differences}]);
      });
    }

    it('leaves out a credit note that is used up', async () => {
      const lines = [
        'Transaction Type,Total,Balance',
        `${FIRST},Credit Note,900,0`,
      ];

      assertFields(await previewLines(lines), {credits: [], skipped: 1});
    });

    it('keeps a credit note apart from the invoice with its number', async () => {
      const lines = [
        'Transaction Type,Balance',
        `${FIRST},Sale,900`,
        `${FIRST},Credit Note,300`,
      ];

      assertFields(await previewLines(lines), {
        receivablesTotal: '900.00',
        creditTotal: '300.00',
      });
    });
  });

  describe('the file’s total', () => {
    for (const [form, lines] of Object.entries({
      'has no label': ['Balance', `${FIRST},700`, `${SECOND},300`, ',,,1000'],
      'has a remark beside it': [
        'Balance,Remarks',
        `${FIRST},700`,
        `${SECOND},300`,
        ',,,1000,checked',
      ],
      'nets an advance': [
        'Balance',
        `${FIRST},1300 Dr`,
        `${SECOND},300 Cr`,
        ',,,1000 Dr',
      ],
      'includes a paid invoice': [
        'Total,Received',
        `${FIRST},700,700`,
        `${SECOND},300,0`,
        'Total,,,1000,700',
      ],
      'leaves out a void invoice': [
        'Total,Status',
        `${FIRST},1000`,
        `${SECOND},300,Void`,
        'Total,,,1000',
      ],
      'follows subtotals': [
        'Balance',
        `${FIRST},700`,
        ',Acme Total,,700',
        'B-1,Beta,05/09/2026,300',
        ',Beta Total,,300',
        ',Grand Total,,1000',
      ],
    })) {
      it(`matches one that ${form}`, async () => {
        const {totalCheck} = await previewLines(lines);

        assertFields(totalCheck, {fileTotal: '1000.00', isMatch: true});
      });
    }

    it('shows what refused rows leave of it', async () => {
      const {totalCheck} = await previewLines([
        'Balance',
        `${FIRST},700`,
        'A-2,Acme,31/11/2026,300',
        'Total,,,1000',
      ]);

      assertFields(totalCheck, {
        row: 4,
        fileTotal: '1000.00',
        readTotal: '700.00',
        isMatch: false,
      });
    });
  });

  it('counts every row', async () => {
    const report = await previewLines([
      'Taxable,Total',
      'September',
      `${FIRST},950,1180`,
      `${FIRST},50,1180`,
      'A-2,Acme,31/11/2026,10,12',
      'Total,,,1010',
    ]);

    assertFields(report, {created: 1, skipped: 3, refused: 1});
    assert.equal(report.layout.rowCount, 5);
  });
});
