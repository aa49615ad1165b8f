import {readFile} from 'node:fs/promises';
import {calculateAmounts} from '@kaambahi/domain/documents/rupeeAmounts';
import {getTaxTreatment} from '@kaambahi/domain/documents/totals';
import {renderDocumentPdf} from '@kaambahi/domain/print/document';
import {createFontLibrary} from '@kaambahi/domain/print/fonts';

export const readFont = fileName =>
  readFile(new URL(`../../assets/fonts/${fileName}`, import.meta.url));

export const fonts = createFontLibrary(readFont);

const SELLER = {
  name: 'Saral Works Private Limited',
  gstin: '29AABCS1234A1ZX',
  pan: null,
  stateCode: '29',
  address: '14, 2nd Floor, 100 Feet Road, Indiranagar\nBengaluru 560038',
  email: 'accounts@saral.example',
  phone: '+918041234567',
  signatoryName: 'Meera Iyer',
  upiId: 'saralworks@okhdfcbank',
  bankName: 'HDFC Bank, Indiranagar',
  bankAccountName: 'Saral Works Private Limited',
  bankAccountNumber: '50200012345678',
  bankIfsc: 'HDFC0000123',
};

const BUYER = {
  name: 'Kaveri Foods LLP',
  contactName: 'Arjun Rao',
  gstin: '29AAKFK5678B1Z2',
  stateCode: '29',
  billingAddress: '88 Sayyaji Rao Road\nMysuru 570001',
  email: 'arjun@kaveri.example',
  phone: '+919845012345',
};

export const buildLine = overrides => ({
  description: 'Website design',
  hsnSac: '998314',
  unit: 'days',
  qty: '2.000',
  unitPrice: '1000.00',
  gstRate: '18.00',
  ...overrides,
});

/** Builds an issued ₹2,360 invoice, with totals that follow `overrides`. */
export function buildDocument(overrides = {}) {
  const seller = {...SELLER, ...overrides.seller};
  const buyer = {...BUYER, ...overrides.buyer};
  const document = {
    type: 'invoice',
    status: 'issued',
    number: 'INV/26-27/0042',
    date: '2027-01-07',
    dueDate: '2027-02-06',
    validUntil: null,
    placeOfSupply: buyer.stateCode,
    taxTreatment: getTaxTreatment(seller, buyer.stateCode),
    lines: [buildLine()],
    discount: '0.00',
    amountPaid: '0.00',
    amountTds: '0.00',
    amountAdjusted: '0.00',
    amountWrittenOff: '0.00',
    terms: 'Payment is due within 30 days.',
    introHtml: null,
    ...overrides,
    seller,
    buyer,
  };
  const amounts = calculateAmounts(document);
  const isOpen = document.type === 'invoice' && document.status === 'issued';
  return {balance: isOpen ? amounts.total : '0.00', ...document, ...amounts};
}

export const renderDocument = (overrides, logo = null) =>
  renderDocumentPdf({document: buildDocument(overrides), logo, fonts});
