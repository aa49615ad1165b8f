import {buildLine, createClient, createInvoice} from './billing.js';

export const LUT_NUMBER = 'AD290426000123X';
export const LUT_SETTINGS = {lutNumbers: {'26-27': LUT_NUMBER}};

export const US_CLIENT = {
  name: 'Birch Labs Inc',
  gstCategory: 'overseas',
  stateCode: null,
  country: 'US',
  currency: 'USD',
};
export const GERMAN_CLIENT = {
  ...US_CLIENT,
  name: 'Linde Verlag GmbH',
  country: 'DE',
  currency: 'EUR',
};
export const SEZ_CLIENT = {
  name: 'Manyata Systems',
  gstCategory: 'sez',
  gstin: '29AAGCB7383J1Z4',
};

export const USD_RATE = '88.4325';

/** What the bank made of USD 2,500. */
export const REMITTANCE = {receivedInr: 220_378, chargesInr: 2372};

export const buildFeeLines = (...fees) =>
  fees.map(unitPrice => buildLine({qty: 1, unitPrice}));

/** By default USD 2,500 at USD_RATE, which is ₹2,21,081.25, to a new client. */
export const createExportInvoice = async (api, fields = {}) =>
  createInvoice(api, {
    exchangeRate: USD_RATE,
    lines: buildFeeLines(2500),
    ...fields,
    clientId: fields.clientId ?? (await createClient(api, US_CLIENT)).id,
  });

export const createRupeeExport = async api =>
  createInvoice(api, {
    clientId: (await createClient(api, {...GERMAN_CLIENT, currency: 'INR'})).id,
  });
