/** Lists `Deposit`, `Deposit Amt`, `Deposit (Cr)` and so on, for each of `words`. */
const listAmountNames = (words, side) => [
  ...[...words, side].flatMap(word =>
    ['', 'Amt', 'Amount', side, `Amt ${side}`, `Amount ${side}`].map(suffix =>
      `${word} ${suffix}`.trim(),
    ),
  ),
  `Amount ${side}`,
];

const SIDE_NAMES = ['Cr/Dr', 'Dr/Cr', 'Debit/Credit', 'Credit/Debit', 'D/C'];

export const STATEMENT_COLUMNS = {
  date: {
    isRequired: true,
    names: [
      'Date',
      'Transaction Date',
      'Txn Date',
      'Txn Dt',
      'Tran Date',
      'Trans Date',
      'Trn Date',
      'Date & Time',
      'Transaction Date & Time',
      'Value Date',
      'Value Dt',
      'Txn Posted Date',
      'Post Date',
      'Posting Date',
    ],
  },
  narration: {
    isRequired: true,
    names: [
      'Narration',
      'Transaction Remarks',
      'Description',
      'Particulars',
      'Particular',
      'Transaction Particulars',
      'Transaction Details',
      'Transaction Description',
      'Account Description',
      'Narrative',
      'Remarks',
      'Details',
    ],
  },
  credit: {
    isRequired: true,
    isAmount: true,
    alternatives: ['amount'],
    names: listAmountNames(
      ['Deposit', 'Deposits', 'Credit', 'Credits', 'Money In', 'Paid In'],
      'Cr',
    ),
  },
  debit: {
    isExpected: true,
    isAmount: true,
    alternatives: ['side'],
    names: listAmountNames(
      [
        'Withdrawal',
        'Withdrawals',
        'Withdrawl',
        'Withdraws',
        'Debit',
        'Debits',
        'Money Out',
        'Paid Out',
      ],
      'Dr',
    ),
  },
  amount: {
    isAmount: true,
    names: [
      'Amount',
      'Transaction Amount',
      'Txn Amount',
      'Withdrawal (Dr)/Deposit (Cr)',
      'Withdrawal/Deposit',
    ],
  },
  side: {names: [...SIDE_NAMES, 'Transaction Type', 'Txn Type', 'Type']},
  reference: {
    names: [
      'Reference',
      'UTR',
      'UTR No',
      'UTR Number',
      'Chq./Ref.No.',
      'Chq/Ref Number',
      'Ref No./Cheque No.',
      'Cheque. No./Ref. No.',
      'Cheque/Ref No',
      'Cheque/Reference No',
      'Ref/Chq No',
      'Reference No',
      'Reference Number',
      'Ref No',
      'Cheque Number',
      'Cheque No',
      'Cheque Details',
      'CHQNO',
      'Instrument Id',
      'Instrument No',
    ],
  },
  balance: {
    isAmount: true,
    names: [
      'Balance',
      'Closing Balance',
      'Closing Bal',
      'Running Balance',
      'Available Balance',
      'Account Balance',
      'Balance Amount',
      'Balance Amt',
      'Bal',
    ],
  },
  balanceSide: {names: ['Balance Type', 'Balance Dr/Cr', ...SIDE_NAMES]},
};
