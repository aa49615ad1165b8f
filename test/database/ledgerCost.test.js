import assert from 'node:assert/strict';
import {it} from 'node:test';
import {receiptSchema} from '@kaambahi/domain/schemas/receipts';
import _ from 'lodash';
import {recordReceipt} from '../../server/operations/ledger/receipts.js';
import {createAdmin} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {runSql} from '../support/database.js';
import {sendImport} from '../support/imports.js';
import {countRowsRead} from '../support/rowsRead.js';
import {TODAY} from '../support/server.js';
import {describePostgres} from '../support/suites.js';

const INVOICE_COUNT = 500;
// A quadratic cost would be at least INVOICE_COUNT / 2.
const MAX_ROWS_PER_INVOICE = 50;

const PART_PAID_INVOICES = [
  'Invoice Number,Customer Name,Invoice Date,Total,Balance',
  ..._.times(
    INVOICE_COUNT,
    index => `OLD-${index},Kaveri Organics,2026-10-01,200,100`,
  ),
];

function assertLinear(rowCount) {
  assert.ok(
    rowCount < MAX_ROWS_PER_INVOICE * INVOICE_COUNT,
    `${rowCount} rows`,
  );
}

describePostgres('the cost of the largest receipt', server => {
  it('is linear in its invoices', async () => {
    const admin = await createAdmin(server);
    const client = await createClient(admin);
    await sendImport(admin, 'invoices', PART_PAID_INVOICES);
    await runSql(server, 'ANALYZE');
    const {items} = await admin.get(`/clients/${client.id}/open-invoices`);
    const receipt = receiptSchema.parse({
      clientId: client.id,
      date: TODAY,
      method: 'bank',
      allocations: items.map(({id}) => ({invoiceId: id, amount: 100})),
    });

    assertLinear(
      await countRowsRead(server, admin, context =>
        recordReceipt(context, receipt),
      ),
    );
  });
});
