import {
  completeParties,
  listLineNumbers,
  listMissingFields,
} from '@kaambahi/domain/eInvoices/details';
import {
  buildUploadEntry,
  getUploadFileName,
} from '@kaambahi/domain/eInvoices/upload';
import {applyReportedLines} from '@kaambahi/domain/gst/gstr1/lines';
import {isReportableCode} from '@kaambahi/domain/gst/hsnCodes';
import _ from 'lodash';
import {mapBatches} from '../../batches.js';

const MAX_UPLOAD_DOCUMENT_COUNT = 1000;
// NIC's limit is 2 MB.
const MAX_UPLOAD_BYTES = 2_000_000;
const MAX_LISTED_COUNT = 200;
const BATCH_SIZE = 100;

const LISTED_FIELDS = [
  'id',
  'type',
  'number',
  'date',
  'clientId',
  'clientName',
  'currency',
  'total',
  'missing',
];

/** Returns, by id, the clients of the documents that were issued without some of their details. */
async function loadIncompleteClients({store, orgId}, documents) {
  const incomplete = documents.filter(
    ({buyer}) => listMissingFields('buyer', buyer).length > 0,
  );
  const clientsById = {};
  for (const id of _.uniq(_.map(incomplete, 'clientId'))) {
    clientsById[id] = await store.clients.find(orgId, id);
  }
  return clientsById;
}

/** Returns what the portal needs and the document lacks, or null. */
function findMissingDetails({seller, buyer, reportedLines}) {
  const missing = {
    sellerFields: listMissingFields('seller', seller),
    buyerFields: listMissingFields('buyer', buyer),
    lineNumbers: listLineNumbers(
      reportedLines,
      line => !isReportableCode(line.hsnSac),
    ),
  };
  return _.every(missing, _.isEmpty) ? null : missing;
}

async function loadBatch(context, organisation, rows) {
  const {store, orgId} = context;
  const ids = _.compact(
    _.union(_.map(rows, 'id'), _.map(rows, 'originalInvoiceId')),
  );
  const documentsById = _.keyBy(
    await store.documents.listByIds(orgId, ids),
    'id',
  );
  const documents = rows.map(({id, originalInvoiceId}) => ({
    ...documentsById[id],
    invoiceLines: documentsById[originalInvoiceId]?.lines,
  }));
  const reported = applyReportedLines(
    documents,
    await store.gstReturns.listCodes(orgId, ids),
  );
  const clientsById = await loadIncompleteClients(context, documents);

  return documents.map((stored, index) => {
    const client = clientsById[stored.clientId];
    const document = {
      ...completeParties(stored, {organisation, client}),
      reportedLines: reported[index].lines,
    };
    return {...document, missing: findMissingDetails(document)};
  });
}

/** Loads the oldest pending documents for `buildUploadEntry`, each with what is `missing`. */
async function loadPendingDocuments(context) {
  const {store, orgId} = context;
  const organisation = await store.organisations.find(orgId);
  const rows = await store.eInvoices.listPending(
    orgId,
    MAX_UPLOAD_DOCUMENT_COUNT,
  );
  const documents = [];
  for (const batch of _.chunk(rows, BATCH_SIZE)) {
    documents.push(...(await loadBatch(context, organisation, batch)));
  }
  return documents;
}

export const countPendingDocuments = ({store, orgId}) =>
  store.eInvoices.countPending(orgId, null);

/** Incomplete documents come first. `readyCount` says how many others there are to export. */
export async function listPendingDocuments(context) {
  const [incomplete, ready] = _.partition(
    await loadPendingDocuments(context),
    'missing',
  );
  return {
    ...(await countPendingDocuments(context)),
    readyCount: ready.length,
    items: [...incomplete, ...ready]
      .slice(0, MAX_LISTED_COUNT)
      .map(document => _.pick(document, LISTED_FIELDS)),
  };
}

function takeWithinUploadSize(entries) {
  let byteCount = '[]'.length;
  return _.takeWhile(entries, json => {
    byteCount += Buffer.byteLength(json) + ','.length;
    return byteCount <= MAX_UPLOAD_BYTES;
  });
}

/** Returns the portal's bulk upload file. It leaves out incomplete documents, and those past the limits. */
export async function exportEInvoices(context) {
  const documents = _.reject(await loadPendingDocuments(context), 'missing');
  const batches = await mapBatches(_.chunk(documents, BATCH_SIZE), batch =>
    batch.map(document => JSON.stringify(buildUploadEntry(document))),
  );
  return {
    name: getUploadFileName(context.today),
    contentType: 'application/json',
    bytes: Buffer.from(`[${takeWithinUploadSize(batches.flat()).join()}]`),
  };
}
