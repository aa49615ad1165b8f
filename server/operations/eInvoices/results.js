import {isIrnPending} from '@kaambahi/domain/eInvoices/requirement';
import {isBusinessRefusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {mapBatches} from '../../batches.js';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';
import {releaseHeldMails} from '../mail/held.js';
import {assertAcknowledged, assertResultMatches} from './resultChecks.js';

const BATCH_SIZE = 500;

/** Adds the file's `results` to `input.file`. It needs no transaction. */
export async function parseResultUpload({workers}, {file, ...input}) {
  const {results} = await workers.imports.runTask('readEInvoiceResults', {
    bytes: file.bytes,
  });
  return {...input, file: {...file, results}};
}

const toEInvoice = ({data, ackNumber, acknowledgedAt, signedQr}) => ({
  irn: data.Irn,
  ackNumber,
  acknowledgedAt,
  signedQr,
});

/** Returns `{problem}`, `{id}` for a document that has its IRN, or `{id, eInvoice}` to save. */
function checkResult(result, documentsByNumber) {
  const number = result.data?.DocNo ?? null;
  const document = documentsByNumber.get(number);
  try {
    assertResultMatches(result, document);
    if (!isIrnPending(document)) {
      return {id: document.id};
    }
    assertAcknowledged(result);
    return {id: document.id, eInvoice: toEInvoice(result)};
  } catch (error) {
    if (isBusinessRefusal(error)) {
      return {problem: {number, code: error.code, message: error.detail}};
    }
    throw error;
  }
}

/** A file may list an IRN both as it was made and as it was cancelled. */
function spreadCancellations(results) {
  const cancelledIrns = new Set(
    _.map(_.filter(results, 'isCancelled'), 'data.Irn'),
  );
  return results.map(result => ({
    ...result,
    isCancelled: cancelledIrns.has(result.data?.Irn),
  }));
}

async function saveRegistrations(context, registrations) {
  await context.store.eInvoices.saveRegistrations(context.orgId, registrations);
  for (const {id, eInvoice} of registrations) {
    await recordHistory(context, id, 'irn_recorded', {irn: eInvoice.irn});
  }
  await releaseHeldMails(context, _.map(registrations, 'id'));
  announceChange(context, 'documents', FINANCE_TEAM);
}

/** Records each result that matches a pending document. An IRN changes no amount, so a filed or closed month takes it too. */
export async function recordResults(context, {file}) {
  const {store, orgId} = context;
  const results = spreadCancellations(file.results);
  const numbers = _.uniq(_.compact(_.map(results, 'data.DocNo')));
  const documents = await store.eInvoices.lockByNumbers(orgId, numbers);
  const documentsByNumber = new Map(
    documents.map(document => [document.number, document]),
  );
  const batches = await mapBatches(_.chunk(results, BATCH_SIZE), batch =>
    batch.map(result => checkResult(result, documentsByNumber)),
  );
  const [refused, accepted] = _.partition(batches.flat(), 'problem');
  const [registrations, repeats] = _.partition(
    _.uniqBy(accepted, 'id'),
    'eInvoice',
  );

  for (const batch of _.chunk(registrations, BATCH_SIZE)) {
    await saveRegistrations(context, batch);
  }
  return {
    updated: registrations.length,
    unchanged: repeats.length,
    problems: _.map(refused, 'problem'),
  };
}
