import assert from 'node:assert/strict';
import {applyReceipt, recordExcess} from '../../support/advances.js';
import {createInvoice} from '../../support/billing.js';
import {createInvoiceImport} from '../../support/imports.js';
import {getBalance} from '../../support/paymentLinks.js';
import {expectUpdate, explainReferences, listAsHistory} from './treatments.js';

async function addPaidInvoice({admin, client}, receipt) {
  const invoice = await createInvoice(admin, {clientId: client.id});
  await applyReceipt(admin, receipt, invoice, invoice.total);
  return invoice;
}

const expectEmptied = listPath =>
  expectUpdate(undefined, async ({admin}) =>
    assert.deepEqual((await admin.get(listPath)).items, []),
  );

const ALLOCATION_ACTION = {
  table: 'allocations',
  references: listAsHistory('payment_reports.payment_id'),
};

export const LEDGER_ACTIONS = {
  'POST /receipts/:id/void': {
    table: 'receipts',
    createRecord: ({admin, client}) => recordExcess(admin, client),
    body: {reason: 'Bounced'},
    references: {
      'allocations.receipt_id': expectUpdate(
        addPaidInvoice,
        async ({admin}, dependent) =>
          assert.equal(await getBalance(admin, dependent), dependent.total),
      ),
      ...listAsHistory('payment_reports.receipt_id', 'receipts.replaces_id'),
    },
  },
  'POST /payments/:id/void': ALLOCATION_ACTION,
  'POST /payments/:id/unapply': ALLOCATION_ACTION,
  'POST /adjustments/:id/void': ALLOCATION_ACTION,
  'POST /payment-reports/:id/dismiss': {
    table: 'payment_reports',
    references: listAsHistory('reported_allocations.report_id'),
  },
  'POST /imports/:id/undo': {
    table: 'imports',
    createRecord: ({admin}) => createInvoiceImport(admin),
    references: {
      'documents.import_id': expectEmptied('/documents?unpaid=true'),
      'receipts.import_id': expectEmptied('/receipts?unapplied=true'),
      ...explainReferences('Its preview says which are removed.', [
        'bank_lines.import_id',
        'imported_numbers.import_id',
      ]),
    },
  },
  'POST /accounting/pack-links/:id/revoke': {table: 'pack_links'},
  'POST /bank-lines/:id/ignore': {
    table: 'bank_lines',
    references: explainReferences('Only the remainder is ignored.', [
      'receipts.bank_line_id',
    ]),
  },
};
