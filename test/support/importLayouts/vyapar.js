import {SAHYADRI_GSTIN} from '../imports.js';
import {buildTable} from './table.js';

const TITLE_ROWS = [['Generated on Jan 05, 2027 at 04:10 pm'], [], []];
const SALE = {
  Date: '03/12/2026',
  'Invoice No': 7,
  'Party Name': 'Sahyadri Foods',
  'Transaction Type': 'Sale',
  'Total Amount': 11800,
  'Received/Paid Amount': 1800,
  'Balance Due': 10000,
  'Payment Status': 'Partial',
};

export const VYAPAR_LAYOUTS = [
  {
    name: 'Vyapar parties',
    kind: 'clients',
    rows: [
      ...TITLE_ROWS,
      ...buildTable(
        'Name,Email,Phone No.,Address,GSTIN,Receivable Balance,Payable Balance,Credit Limit',
        [
          {
            Name: 'Meena Stores',
            Address: '4 Beach Road, Kochi, Kerala - 682001',
          },
          {
            Name: 'Sahyadri Foods',
            'Phone No.': 9000000003,
            GSTIN: SAHYADRI_GSTIN,
          },
          {GSTIN: 'Total', 'Receivable Balance': 10000},
        ],
      ),
    ],
    expected: [
      {name: 'Meena Stores', stateCode: '32'},
      {name: 'Sahyadri Foods', stateCode: '27', phone: '+919000000003'},
    ],
  },
  {
    name: 'Vyapar items',
    kind: 'items',
    rows: buildTable(
      'Item name*,Item code,Description,Category,HSN,Default MRP,Sale price,Purchase price,Discount Type,Sale Discount,Opening stock quantity,Minimum stock quantity,Item Location,Tax Rate,Inclusive Of Tax,Base Unit (x),Secondary Unit (y),Conversion Rate (n) (x = ny)',
      [
        {
          'Item name*': 'Kettle',
          HSN: 8516,
          'Sale price': 1180,
          'Tax Rate': 'GST@18%',
          'Inclusive Of Tax': 'Y',
          'Base Unit (x)': 'PIECES',
        },
        {
          'Item name*': 'Tea',
          HSN: 902,
          'Sale price': 400,
          'Tax Rate': 'IGST@5%',
          'Inclusive Of Tax': 'N',
        },
      ],
    ),
    expected: [
      {
        name: 'Kettle',
        kind: 'product',
        unit: 'PIECES',
        unitPrice: '1000.00',
        gstRate: '18',
      },
      {name: 'Tea', hsnSac: '0902', unitPrice: '400.00', gstRate: '5'},
    ],
  },
  {
    name: 'Vyapar sale report',
    kind: 'invoices',
    query: {defaultStateCode: '27'},
    rows: [
      ...TITLE_ROWS,
      ...buildTable(
        'Date,Order No,Invoice No,Party Name,Party Phone No.,Transaction Type,Total Amount,Payment Type,Received/Paid Amount,Balance Due,Payment Status,Description',
        [
          SALE,
          {
            ...SALE,
            'Transaction Type': 'Credit Note',
            'Total Amount': 500,
            'Received/Paid Amount': 0,
            'Balance Due': 500,
          },
          {
            ...SALE,
            'Invoice No': 8,
            'Balance Due': 0,
            'Payment Status': 'Paid',
          },
          {'Transaction Type': 'Total', 'Total Amount': 23100},
        ],
      ),
    ],
    otherSheets: {
      'Item Details': buildTable(
        'Date,Invoice No./Txn No.,Party Name,Item Name,Item Code,HSN/SAC,Category,Challan/Order No.,Quantity,Unit,UnitPrice,Discount Percent,Discount,Tax Percent,Tax,Transaction Type,Amount',
        [{...SALE, 'Invoice No./Txn No.': 7, 'Item Name': 'Tea', Amount: 420}],
      ),
    },
    expected: [
      {number: '7', date: '2026-12-03', total: '11800.00', balance: '10000.00'},
    ],
  },
];
