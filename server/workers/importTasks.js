import {deserialize, serialize} from 'node:v8';
import {readStatement} from '../operations/bankLines/statementFile.js';
import {
  listStatementKeys,
  planStatement,
} from '../operations/bankLines/statementPlan.js';
import {planClients} from '../operations/imports/clientPlan.js';
import {CLIENT_COLUMNS, ITEM_COLUMNS} from '../operations/imports/columns.js';
import {
  listInvoiceKeys,
  readInvoiceFile,
} from '../operations/imports/invoiceFile.js';
import {planInvoices} from '../operations/imports/invoicePlan.js';
import {planItems} from '../operations/imports/itemPlan.js';
import {readTable} from '../spreadsheets/table.js';

export {readEInvoiceResults} from '../operations/eInvoices/resultFile.js';

// `listKeys` returns what the kind's `loadLookups` needs to know of the file.
const PLANNERS = {
  clients: {
    readFile: input => readTable(input, CLIENT_COLUMNS),
    createPlan: planClients,
  },
  items: {
    readFile: input => readTable(input, ITEM_COLUMNS),
    createPlan: planItems,
  },
  invoices: {
    readFile: readInvoiceFile,
    listKeys: listInvoiceKeys,
    createPlan: planInvoices,
  },
  statement: {
    readFile: readStatement,
    listKeys: listStatementKeys,
    createPlan: planStatement,
  },
};

/** `content` stays serialised, because the main thread only passes it on to planImport. */
export function parseFile({kind, input, today}) {
  const {readFile, listKeys} = PLANNERS[kind];
  // A Buffer arrives from another thread as a Uint8Array.
  const file = {bytes: Buffer.from(input.file.bytes)};
  const content = readFile({...input, file}, today);
  return {...listKeys?.(content), content: serialize(content)};
}

/** `lookups` holds the stored records and the request's options. */
export const planImport = ({kind, context, content, ...lookups}) =>
  PLANNERS[kind].createPlan(context, deserialize(content), lookups);
