import {KAVERI_GSTIN} from '../imports.js';
import {buildTable} from './table.js';

const TITLE_ROWS = [['Test Studio LLP'], ['1-Apr-26 to 5-Jan-27']];
const LEDGER_ROWS = buildTable(
  'Name,Group Name,Ledger - Opening Balance,Ledger Opening Balance - Dr/Cr,Bill - Date,Bill - Name,Bill - Amount,Bill Amount - Dr/Cr,Address,State,Country,Pincode,Mailing Name,GST Registration Type,GST Registration - GSTIN/UIN',
  [
    {
      Name: 'Kaveri Organics',
      'Group Name': 'Sundry Debtors',
      'Bill - Date': '15-Mar-26',
      'Bill - Name': 'TS/88',
      'Bill - Amount': 5900,
      'Bill Amount - Dr/Cr': 'Dr',
      Address: '12 MG Road',
      State: 'Karnataka',
      Country: 'India',
      Pincode: 560001,
      'GST Registration - GSTIN/UIN': KAVERI_GSTIN,
    },
    {
      Name: 'Paper Mart',
      'Group Name': 'Sundry Creditors',
      State: 'Goa',
      'Bill - Date': '2-Mar-26',
      'Bill - Name': 'Advance 1',
      'Bill - Amount': 900,
      'Bill Amount - Dr/Cr': 'Dr',
    },
    {Name: 'Rent', 'Group Name': 'Indirect Expenses'},
  ],
);

export const TALLY_LAYOUTS = [
  {
    name: 'Tally ledger masters',
    kind: 'clients',
    rows: LEDGER_ROWS,
    expected: [
      {
        name: 'Kaveri Organics',
        gstin: KAVERI_GSTIN,
        billingAddress: '12 MG Road, 560001',
      },
    ],
  },
  {
    name: 'Tally opening bills',
    kind: 'invoices',
    rows: LEDGER_ROWS,
    expected: [{number: 'TS/88', date: '2026-03-15', balance: '5900.00'}],
  },
  {
    name: 'Tally bills receivable',
    kind: 'invoices',
    query: {defaultStateCode: '29'},
    rows: [
      ...TITLE_ROWS,
      [
        'Date',
        'Ref. No.',
        "Party's Name",
        'Pending Amount',
        'Due on',
        'Overdue by days',
      ],
      [
        '1-Oct-26',
        'TS/101',
        'Kaveri Organics',
        '2,36,000.00 Dr',
        '31-Oct-26',
        66,
      ],
      ['', '', '', '2,36,000.00 Dr'],
    ],
    expected: [
      {
        number: 'TS/101',
        dueDate: '2026-10-31',
        total: '236000.00',
        balance: '236000.00',
      },
    ],
  },
  {
    name: 'Tally columnar register',
    kind: 'invoices',
    rows: [
      ...TITLE_ROWS,
      [
        'Date',
        'Particulars',
        'Vch Type',
        'Vch No.',
        'GSTIN/UIN',
        'Gross Total',
        'Sales',
      ],
      ['9-Dec-26', 'Kaveri Organics', 'Sales', 12, KAVERI_GSTIN, 2360, 2000],
      ['', 'Grand Total', '', '', '', 2360, 2000],
    ],
    expected: [{number: '12', date: '2026-12-09', balance: '2360.00'}],
  },
  {
    name: 'Tally stock items',
    kind: 'items',
    rows: buildTable(
      'Name,Parent,Description,BaseUnits,OpeningRate,GSTMSTTypeofSupply,InfGSTHSNCode,InfGSTIGSTRate',
      [
        {
          Name: 'Router',
          BaseUnits: 'Nos',
          OpeningRate: '2,400.00/Nos',
          GSTMSTTypeofSupply: 'Goods',
          InfGSTHSNCode: 8517,
          InfGSTIGSTRate: 18,
        },
      ],
    ),
    expected: [
      {name: 'Router', unit: 'Nos', unitPrice: '2400.00', gstRate: '18'},
    ],
  },
];
