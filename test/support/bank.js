import assert from 'node:assert/strict';
import {buildUpload} from './apiClient.js';
import {buildLine, createInvoice} from './billing.js';
import {TODAY} from './server.js';
import {buildCsv} from './spreadsheets.js';

export const UTR = 'HDFCN27007123456';
export const OTHER_UTR = 'HDFCN27007654321';

const KAVERI_DEPOSIT = {
  date: TODAY,
  narration: `NEFT CR-HDFC0001234-KAVERI ORGANICS-${UTR}`,
  reference: '',
  amount: '2360.00',
};

export const buildStatement = deposits =>
  buildCsv([
    ['Date', 'Narration', 'Reference', 'Deposit'],
    ...deposits.map(fields => Object.values({...KAVERI_DEPOSIT, ...fields})),
  ]);

/** `file` is bytes, or an array of CSV lines. */
export const sendStatement = (api, file, query = {}) =>
  api.post(
    `/bank-statements?${new URLSearchParams(query)}`,
    buildUpload(Array.isArray(file) ? file.join('\n') : file, 'statement'),
  );

/** Previews and then imports, so that every test also checks that the two agree. */
export async function importStatement(api, file, query) {
  const preview = await sendStatement(api, file, {...query, dryRun: true});
  const report = await sendStatement(api, file, query);
  assert.deepEqual(report, preview);
  return report;
}

export const listLines = async api => (await api.get('/bank-lines')).items;

/** Imports one deposit, by default the ₹2,360 of Kaveri Organics, and returns its line. */
export async function importDeposit(api, fields = {}) {
  await sendStatement(api, buildStatement([fields]));
  return (await listLines(api))[0];
}

export const confirmLine = (api, line, confirmation = line.suggestions[0]) =>
  api.post(`/bank-lines/${line.id}/confirm`, confirmation);

export const listPayments = async api => (await api.get('/payments')).items;

/** Issues an invoice to `client` for each of `fees`, plus 18% GST. */
export async function createFeeInvoices(api, client, fees) {
  const invoices = [];
  for (const unitPrice of fees) {
    const lines = [buildLine({qty: 1, unitPrice})];
    invoices.push(await createInvoice(api, {clientId: client.id, lines}));
  }
  return invoices;
}
