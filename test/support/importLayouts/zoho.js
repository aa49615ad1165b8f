import {KAVERI_GSTIN} from '../imports.js';
import {buildTable} from './table.js';

const CONTACT_HEADER =
  'Created Time,Last Modified Time,Display Name,Company Name,Salutation,First Name,Last Name,Phone,Currency Code,Notes,Website,Status,Opening Balance,Exchange Rate,Branch ID,Branch Name,Credit Limit,Customer Sub Type,Billing Attention,Billing Address,Billing Street2,Billing City,Billing State,Billing Country,Billing Code,Billing Phone,Billing Fax,Shipping Attention,Shipping Address,Shipping Street2,Shipping City,Shipping State,Shipping Country,Shipping Code,Shipping Phone,Shipping Fax,Skype Identity,Facebook,Twitter,Department,Designation,Price List,Payment Terms,Payment Terms Label,GST Treatment,GST Identification Number (GSTIN),PAN Number,Last Sync Time,Owner Name,Primary Contact ID,EmailID,MobilePhone,Contact ID,Contact Name,Contact Type,Place Of Contact,Place of Contact(With State Code),Taxable,Tax Name,Tax Percentage,Exemption Reason,Contact Address ID,Source';
const ITEM_HEADER =
  'Item ID,Item Name,SKU,HSN/SAC,Description,Rate,Product Type,Account,Usage unit,Purchase Description,Purchase Rate,Item Type,Purchase Account,Inventory Account,Reorder Point,Vendor,Initial Stock,Initial Stock Rate,Stock On Hand,Status,Taxability Type,Exemption Reason,Inter State Tax Name,Inter State Tax Type,Inter State Tax Rate,Intra State Tax Name,Intra State Tax Type,Intra State Tax Rate,Warehouse Name,CF.Colour';
const INVOICE_HEADER =
  'Invoice Date,Invoice ID,Invoice Number,Estimate Number,Invoice Status,Customer Name,Customer ID,Place of Supply,Place of Supply(With State Code),GST Treatment,GST Identification Number (GSTIN),Is Inclusive Tax,Due Date,Expected Payment Date,PurchaseOrder,Template Name,Currency Code,Exchange Rate,Discount Type,Is Discount Before Tax,Entity Discount Percent,Entity Discount Amount,Account,Item Name,Product ID,Item Desc,Quantity,Usage unit,Item Price,Discount,Discount Amount,Expense Reference ID,HSN/SAC,Supply Type,Tax ID,Item Tax,Item Tax %,Item Tax Amount,Item Tax Type,CGST Rate %,SGST Rate %,IGST Rate %,CESS Rate %,CGST(FCY),SGST(FCY),IGST(FCY),CESS(FCY),CGST,SGST,IGST,CESS,Item Type,Item Tax Exemption Reason,Item Total,SubTotal,Total,Balance,Adjustment,Notes';

const INVOICE = {
  'Invoice Date': '2026-11-02',
  'Invoice Number': 'INV-000041',
  'Invoice Status': 'Partially Paid',
  'Customer Name': 'Kaveri Organics',
  'Place of Supply': 'KA',
  'GST Identification Number (GSTIN)': KAVERI_GSTIN,
  'Due Date': '2026-11-17',
  'Currency Code': 'INR',
  'Item Name': 'Design',
  'Item Total': 60000,
  Total: 118000,
  Balance: 68000.5,
};

export const ZOHO_LAYOUTS = [
  {
    name: 'Zoho contacts',
    kind: 'clients',
    rows: buildTable(CONTACT_HEADER, [
      {
        'Display Name': 'Kaveri Organics',
        'Company Name': 'Kaveri Organics Private Limited',
        'First Name': 'Asha',
        'Last Name': 'Rao',
        'Currency Code': 'INR',
        Status: 'Active',
        'Billing Address': '12, MG Road',
        'Billing City': 'Bengaluru',
        'Billing State': 'Karnataka',
        'Billing Country': 'India',
        'Billing Code': 560001,
        'GST Identification Number (GSTIN)': KAVERI_GSTIN,
        EmailID: 'asha@kaveri.example',
        MobilePhone: "'+91-9000000001",
        'Contact Name': 'Kaveri Organics',
        'Contact Type': 'customer',
        'Place Of Contact': 'KA',
      },
      {
        'Display Name': 'सह्याद्री Café',
        Phone: 9000000002,
        Status: 'Inactive',
        'Place Of Contact': 'MH',
      },
      {'Display Name': 'Paper Mart', 'Contact Type': 'vendor'},
    ]),
    expected: [
      {
        name: 'Kaveri Organics',
        contactName: 'Asha Rao',
        gstin: KAVERI_GSTIN,
        stateCode: '29',
        email: 'asha@kaveri.example',
        phone: '+919000000001',
        billingAddress: '12, MG Road, Bengaluru, 560001',
      },
      {
        name: 'सह्याद्री Café',
        stateCode: '27',
        phone: '+919000000002',
        archived: true,
      },
    ],
  },
  {
    name: 'Zoho items',
    kind: 'items',
    rows: buildTable(ITEM_HEADER, [
      {
        'Item Name': 'Cable',
        'HSN/SAC': 8544,
        Rate: 'INR 153.68',
        'Product Type': 'goods',
        'Usage unit': 'm',
        'Purchase Rate': 'INR 90.00',
        'Item Type': 'Inventory',
        'Intra State Tax Rate': '18.000000',
      },
      {
        'Item Name': 'Training',
        Rate: 125000.5,
        'Product Type': 'service',
        Status: 'Inactive',
        'Taxability Type': 'Non-Taxable',
      },
    ]),
    expected: [
      {
        name: 'Cable',
        kind: 'product',
        unit: 'm',
        unitPrice: '153.68',
        hsnSac: '8544',
        gstRate: '18',
      },
      {
        name: 'Training',
        kind: 'service',
        unitPrice: '125000.50',
        gstRate: '0',
        active: false,
      },
    ],
  },
  {
    name: 'Zoho invoices',
    kind: 'invoices',
    rows: buildTable(INVOICE_HEADER, [
      INVOICE,
      {...INVOICE, 'Item Name': 'Hosting', 'Item Total': 40000},
      {...INVOICE, 'Invoice Number': 'INV-000042', 'Invoice Status': 'Draft'},
      {...INVOICE, 'Invoice Number': 'INV-000043', 'Invoice Status': 'Void'},
      {
        ...INVOICE,
        'Invoice Number': 'INV-000044',
        'Invoice Status': 'Closed',
        Balance: 0,
      },
    ]),
    expected: [
      {
        number: 'INV-000041',
        clientName: 'Kaveri Organics',
        date: '2026-11-02',
        dueDate: '2026-11-17',
        total: '118000.00',
        balance: '68000.50',
        status: 'partially_paid',
      },
    ],
  },
];
