import {createInvoice, recordPayment} from '../../support/billing.js';
import {createUnusedCredit, refundCredit} from '../../support/creditNotes.js';
import {buildReceipt, createLakhInvoice} from '../../support/receipts.js';
import {TODAY} from '../../support/server.js';
import {ADMIN_RECORD, FINANCE, FINANCE_RECORD} from './outcomes.js';
import {REASON, withNewRecord, withNoInput, withRecord} from './samples.js';

const createPayment = async admin =>
  recordPayment(admin, await createInvoice(admin));

const createReceiptBody = async admin =>
  buildReceipt([await createLakhInvoice(admin)]);

export const createReceipt = async admin =>
  admin.post('/receipts', await createReceiptBody(admin));

export const createRefund = async admin =>
  refundCredit(admin, await createUnusedCredit(admin), 100);

async function createPaymentSample({admin}) {
  const {id} = await createInvoice(admin);
  return {body: {invoiceId: id, amount: 100, date: TODAY, method: 'bank'}};
}

async function createCreditApplicationSample({admin}) {
  const {id, clientId} = await createUnusedCredit(admin);
  const invoice = await createInvoice(admin, {clientId});
  return {params: {id}, body: {invoiceId: invoice.id, amount: 100}};
}

export const PAYMENT_POLICY = {
  'GET /payments': [FINANCE, withNoInput],
  'POST /payments': [FINANCE_RECORD, createPaymentSample],
  'GET /payments/:id': [FINANCE_RECORD, withRecord('payment')],
  'POST /payments/:id/void': [
    FINANCE_RECORD,
    withNewRecord(createPayment, REASON),
  ],

  'POST /receipts': [
    FINANCE_RECORD,
    async ({admin}) => ({body: await createReceiptBody(admin)}),
  ],
  'GET /receipts/:id': [FINANCE_RECORD, withNewRecord(createReceipt)],
  'POST /receipts/:id/void': [
    FINANCE_RECORD,
    withNewRecord(createReceipt, REASON),
  ],

  'GET /adjustments': [FINANCE, withNoInput],
  'POST /credit-notes/:id/apply': [
    FINANCE_RECORD,
    createCreditApplicationSample,
  ],
  'POST /credit-notes/:id/refund': [
    FINANCE_RECORD,
    withNewRecord(createUnusedCredit, {amount: 100, method: 'bank'}),
  ],
  'POST /invoices/:id/write-off': [
    ADMIN_RECORD,
    withNewRecord(createInvoice, {...REASON, amount: 100}),
  ],
  'POST /adjustments/:id/void': [
    FINANCE_RECORD,
    withNewRecord(createRefund, REASON),
  ],
};
