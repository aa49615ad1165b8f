import assert from 'node:assert/strict';
import _ from 'lodash';
import {buildUpload} from './apiClient.js';

export const KAVERI_GSTIN = '29AAACK1234A1Z5';
export const SAHYADRI_GSTIN = '27AAACS5678B1Z3';

/** `file` is bytes, or an array of CSV lines. */
export const sendImport = (api, kind, file, query = {}) =>
  api.post(
    `/imports/${kind}?${new URLSearchParams(query)}`,
    buildUpload(Array.isArray(file) ? file.join('\n') : file, 'export'),
  );

/** Previews and then imports, so that every test also checks that the two agree. */
export async function importFile(api, kind, file, query) {
  const preview = await sendImport(api, kind, file, {...query, dryRun: true});
  const report = await sendImport(api, kind, file, query);
  assert.deepEqual(report, preview);
  return report;
}

export const listRecords = async (api, kind) =>
  (await api.get(kind === 'invoices' ? '/documents?type=invoice' : `/${kind}`))
    .items;

export function assertOnlyProblem({problems}, row, pattern) {
  assert.deepEqual(
    problems.map(problem => problem.row),
    [row],
  );
  assert.match(problems[0].message, pattern);
}

export const getLatestImport = async api =>
  (await api.get('/imports')).items[0];

export const undoImport = (api, {id}) => api.post(`/imports/${id}/undo`);

/** Imports an unpaid invoice and an advance for a new client, and returns the import. */
export async function createInvoiceImport(api) {
  const name = _.uniqueId('Malabar Spices ');
  await sendImport(api, 'invoices', [
    'Number,Client,State,Date,Balance',
    `${_.uniqueId('OLD-')},${name},29,20/02/2026,5000`,
    `${_.uniqueId('ADV-')},${name},29,20/02/2026,300 Cr`,
  ]);
  return getLatestImport(api);
}
