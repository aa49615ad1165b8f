import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import _ from 'lodash';
import {readStatement} from '../../server/operations/bankLines/statementFile.js';
import {assertFields} from '../support/apiClient.js';
import {BANK_LAYOUTS} from '../support/bankLayouts.js';

const TODAY = '2027-01-07';
const HEADER = 'Date,Narration,Debit,Credit,Balance';
const REVERSED_HEADER = 'Date,Narration,Credit,Debit,Balance';
const ROWS = [
  '01/09/2026,RENT,300,,700',
  '02/09/2026,KAVERI,,5000,5700',
  '03/09/2026,POWER,200,,5500',
];

const readLines = lines =>
  readStatement({file: {bytes: Buffer.from(lines.join('\n'))}}, TODAY);
const readSummary = lines => readLines(lines).summary;
const listActions = lines => _.map(readLines(lines).outcomes, 'action');
const listDeposits = lines =>
  _.compact(_.map(readLines(lines).outcomes, 'record'));
const listAmounts = lines => _.map(listDeposits(lines), 'amount');

describe('a statement’s running balance', () => {
  for (const [name, lines] of Object.entries(BANK_LAYOUTS)) {
    it(`adds up in ${name}`, () => {
      assertFields(readSummary(lines).balanceCheck, {
        isReversed: false,
        breaks: [],
      });
    });
  }

  for (const header of [HEADER, REVERSED_HEADER]) {
    for (const [order, rows] of Object.entries({
      oldest: ROWS,
      newest: [...ROWS].reverse(),
    })) {
      it(`finds the deposit under "${header}" with the ${order} row first`, () => {
        assert.deepEqual(listAmounts([header, ...rows]), ['5000.00']);
      });
    }
  }

  it('does not take equal deposits, newest first, for withdrawals', () => {
    const rows = ['02/09/2026,FEES,,500,2000', '01/09/2026,FEES,,500,1500'];

    assert.deepEqual(listAmounts([HEADER, ...rows]), ['500.00', '500.00']);
  });

  it('follows days listed newest first, each with its oldest row first', () => {
    const rows = [ROWS[1], '02/09/2026,POWER,200,,5500', ROWS[0]];

    assert.equal(readSummary([HEADER, ...rows]).balanceCheck.breakCount, 0);
  });

  for (const [position, lines] of Object.entries({
    'in the table': [REVERSED_HEADER, ',OPENING BALANCE,,,700', ROWS[1]],
    'above the table': ['Opening Balance :,700.00', REVERSED_HEADER, ROWS[1]],
  })) {
    it(`decides a single row from an opening balance ${position}`, () => {
      assert.deepEqual(listAmounts(lines), ['5000.00']);
    });
  }

  it('adds up the rows between end-of-day balances', () => {
    const rows = [ROWS[0], '03/09/2026,KAVERI,,5000,', ROWS[2]];

    assert.deepEqual(listAmounts([REVERSED_HEADER, ...rows]), ['5000.00']);
  });

  for (const [form, lines] of Object.entries({
    'a Dr suffix': [
      HEADER,
      '01/09/2026,RENT,300,,9000 Dr',
      '02/09/2026,KAVERI,,5000,4000 Dr',
    ],
    'a Dr/Cr column': [
      `${HEADER},Dr/Cr`,
      '01/09/2026,RENT,300,,9000,DR',
      '02/09/2026,KAVERI,,5000,4000,DR',
    ],
    'no sign but telling narrations': [
      HEADER,
      '01/09/2026,RENT,300,,9000',
      '02/09/2026,NEFT CR-KAVERI,,5000,4000',
    ],
  })) {
    it(`reads an overdraft whose balance has ${form}`, () => {
      assert.deepEqual(listAmounts(lines), ['5000.00']);
    });
  }

  it('takes a negative withdrawal that raises the balance as a deposit', () => {
    const rows = [ROWS[0], '02/09/2026,RENT RETURNED,-300,,1000'];

    assert.deepEqual(listAmounts([HEADER, ...rows]), ['300.00']);
  });

  it('reports where a row is missing', () => {
    const {breaks} = readSummary([HEADER, ROWS[0], ROWS[2]]).balanceCheck;

    assert.deepEqual(breaks, [
      {row: 3, balance: '5500.00', expectedBalance: '500.00'},
    ]);
  });

  it('reports a closing balance that the rows do not reach', () => {
    const lines = [HEADER, ...ROWS, ',CLOSING BALANCE,,,9000'];

    assert.equal(readSummary(lines).balanceCheck.breakCount, 1);
  });

  it('refuses the rows of a file whose balances cannot be read', () => {
    const lines = [HEADER, '02/09/2026,KAVERI,,5000,1.2E+06'];

    assert.match(readLines(lines).outcomes[0].message, /Balance .* shortened/);
  });

  it('proves nothing in a file without one', () => {
    const lines = ['Date,Narration,Credit', '02/09/2026,KAVERI,5000'];

    assert.equal(readSummary(lines).balanceCheck, null);
  });
});

describe('a statement with one column of unsigned amounts', () => {
  const header = 'Date,Narration,Amount,Balance';
  const rows = [
    '01/09/2026,RENT,300,700',
    '02/09/2026,KAVERI,5000,5700',
    '03/09/2026,POWER,200,5500',
  ];

  it('takes each direction from the balance', () => {
    assert.deepEqual(listAmounts([header, ',B/F,,1000', ...rows]), ['5000.00']);
  });

  it('refuses a first row that no balance precedes', () => {
    assert.deepEqual(listActions([header, ...rows]), [
      'refused',
      'created',
      'skipped',
    ]);
  });

  it('is not misled by the Dr/Cr of its balance', () => {
    const lines = [`${header},Dr/Cr`, ...rows.map(row => `${row},CR`)];

    assert.deepEqual(listAmounts(lines), ['5000.00']);
  });

  it('finds a Dr/Cr column under an unknown name', () => {
    const lines = [
      'Date,Narration,Amount,Sign',
      '01/09/2026,RENT,300,D',
      '02/09/2026,KAVERI,5000,C',
    ];

    assert.deepEqual(listAmounts(lines), ['5000.00']);
  });

  it('takes unmarked amounts as withdrawals where only credits are marked', () => {
    const lines = [
      'Date,Narration,Amount',
      '01/09/2026,RENT,300',
      '02/09/2026,KAVERI,5000 Cr',
    ];

    assert.deepEqual(listAmounts(lines), ['5000.00']);
  });
});

describe('a statement’s other rows and columns', () => {
  it('gives the dates covered, withdrawals included', () => {
    assert.deepEqual(readSummary([HEADER, ...ROWS]).period, {
      from: '2026-09-01',
      to: '2026-09-03',
    });
  });

  for (const name of ['HDFC spreadsheet', 'Axis business']) {
    it(`compares the deposits with the total in ${name}`, () => {
      assertFields(readSummary(BANK_LAYOUTS[name]).totalCheck, {
        fileTotal: '125816.50',
        isMatch: true,
      });
    });
  }

  it('reports a total that the deposits do not reach', () => {
    const {totalCheck} = readSummary([HEADER, ...ROWS, 'Total,,500,8000']);

    assert.deepEqual(totalCheck, {
      row: 5,
      fileTotal: '8000.00',
      readTotal: '5000.00',
      isMatch: false,
    });
  });

  for (const footer of [
    'Deposits are insured, namely savings, current, and term up to Rs 5 Lakh',
    '30/09/2026 18:05,,,,Page 1 of 1',
    '30/09/2026 18:05,Helpline 1800 5700',
    ',Effective available balance,,5500',
    '"Unless you object by 30/09/2026, this is final\nLegend: NEFT, RTGS',
  ]) {
    it(`skips the footer ${JSON.stringify(footer)}`, () => {
      assert.equal(_.last(listActions([HEADER, ...ROWS, footer])), 'skipped');
    });
  }

  for (const [damage, line] of Object.entries({
    'an error for its date': '########,KAVERI,,100,5600',
    'an unclosed quote above a transaction':
      '"Page 2\n04/09/2026,KAVERI,,100,5600',
  })) {
    it(`refuses a row with ${damage}`, () => {
      assert.equal(_.last(listActions([HEADER, ...ROWS, line])), 'refused');
    });
  }

  for (const header of [
    'TRAN DATE,NARRATION,WITHDRAWAL(DR),DEPOSIT(CR),BALANCE(INR)',
    'Trans Date,Particular,Withdraws,Deposit,Balance Amount',
    'TRN. Date,Narration,Amount (Dr),Amount (Cr),Closing Bal',
    'Date (DD-MM-YYYY),Details,Debit INR,Credit INR,Running Balance',
  ]) {
    it(`recognises "${header}"`, () => {
      assert.deepEqual(listAmounts([header, ...ROWS]), ['5000.00']);
    });
  }

  for (const [narration, reference, expected] of [
    ['UPI/Meera Nair/625411112222/Fees', 'UPI-625499998888', '625411112222'],
    ['NEFT HDFCN26248123456 KAVERI', 'NEFTINW-0912345678', 'HDFCN26248123456'],
    [
      'UPI-000401234567-ICIC0000004-625411112222',
      '0000625411112222',
      '0000625411112222',
    ],
    ['CHQ DEP KAVERI', '000123', '000123'],
  ]) {
    it(`gives "${narration}" the reference ${expected}`, () => {
      const [deposit] = listDeposits([
        'Date,Narration,Ref No,Credit',
        `02/09/2026,${narration},${reference},5`,
      ]);

      assert.equal(deposit.reference, expected);
    });
  }

  it('gives a result that can be cloned between threads', () => {
    const result = readLines(BANK_LAYOUTS.SBI);

    assert.deepEqual(structuredClone(result), result);
  });
});

describe('a statement with one deposit of 5,000', () => {
  for (const [layout, lines] of Object.entries({
    'reversed columns and a “Ledger Balance”': [
      'Date,Narration,Credit,Debit,Ledger Balance',
      ...ROWS,
    ],
    'unsigned amounts and a “Net Balance”': [
      'Date,Narration,Amount,Net Balance',
      '01/09/2026,Balance b/d,,700',
      '02/09/2026,KAVERI,5000,5700',
      '03/09/2026,POWER,200,5500',
    ],
    'balances written as deposits': [
      HEADER,
      '01/09/2026,Opening Balance as on 01/09/2026,,700,700',
      '01/09/2026,BALANCE FORWARD,,700,700',
      ROWS[1],
    ],
    'NA in the unused column': [HEADER, '02/09/2026,KAVERI,NA,5000,5700'],
    'a failed transfer': [
      'Date,Description,Amount,Type,Status',
      '02/09/2026,KAVERI,5000,Credit,SUCCESS',
      '02/09/2026,LOTUS,900,Credit,FAILED',
    ],
    'the sides of a bank book': [
      'Date,Particulars,Vch Type,Debit,Credit',
      '02/09/2026,Kaveri,Receipt,5000,',
      '03/09/2026,Power,Payment,,200',
    ],
  })) {
    it(`is read with ${layout}`, () => {
      assert.deepEqual(listAmounts(lines), ['5000.00']);
    });
  }
});

describe('a wrapped narration', () => {
  const listNarrations = (...lines) =>
    _.map(listDeposits([HEADER, ROWS[0], ...lines]), 'narration');

  it('is joined between words', () => {
    const narrations = listNarrations(
      '02/09/2026,NEFT FROM KAVERI,,5000,5700',
      ',ORGANICS BALANCE OF,,,',
      ',INV/26-27/0041,,,',
    );

    assert.deepEqual(narrations, [
      'NEFT FROM KAVERI ORGANICS BALANCE OF INV/26-27/0041',
    ]);
  });

  it('is joined within a word where the bank cuts at a fixed width', () => {
    const narrations = listNarrations(
      '02/09/2026,NEFT CR-KAVERI ORGAN,,5000,5700',
      ',ICS LIMITED-HDFCN270,,,',
      ',07123456,,,',
    );

    assert.deepEqual(narrations, [
      'NEFT CR-KAVERI ORGANICS LIMITED-HDFCN27007123456',
    ]);
  });

  for (const [name, lines] of Object.entries({
    'a page footer': [',Page 1 of 2,,,'],
    'a closing balance': [',Closing Balance: 5700,,,'],
    'a note after an empty row': [',,,,', ',Thank you for banking with us,,,'],
    'a note in another column': ['Thank you for banking with us,,,,'],
    'the next withdrawal’s second line': [ROWS[2], ',BILL FOR AUGUST,,,'],
  })) {
    it(`does not include ${name}`, () => {
      assert.deepEqual(listNarrations(ROWS[1], ...lines), ['KAVERI']);
    });
  }
});
