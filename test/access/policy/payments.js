import {recordAdvance, recordExcess} from '../../support/advances.js';
import {UTR} from '../../support/bank.js';
import {
  createClient,
  createInvoice,
  recordPayment,
} from '../../support/billing.js';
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

const createAdvance = async admin =>
  recordAdvance(admin, await createClient(admin));

const createCoveredInvoice = async admin =>
  createInvoice(admin, {
    clientId: (
      await recordExcess(admin, await createClient(admin), {amount: 100})
    ).clientId,
  });

const createApplicationSample =
  createSource =>
  async ({admin}) => {
    const {id, clientId} = await createSource(admin);
    const invoice = await createInvoice(admin, {clientId});
    return {params: {id}, body: {invoiceId: invoice.id, amount: 100}};
  };

export const PAYMENT_POLICY = {
  'GET /payments': [FINANCE, withNoInput],
  'POST /payments': [FINANCE_RECORD, createPaymentSample],
  'GET /payments/:id': [FINANCE_RECORD, withRecord('payment')],
  'POST /payments/:id/void': [
    FINANCE_RECORD,
    withNewRecord(createPayment, REASON),
  ],

  'POST /payments/:id/unapply': [
    FINANCE_RECORD,
    withNewRecord(createPayment, REASON),
  ],

  'GET /receipts': [FINANCE, withNoInput],
  'GET /receipts/:id/history': [FINANCE_RECORD, withNewRecord(createAdvance)],
  'GET /receipts/:id/pdf': [FINANCE_RECORD, withNewRecord(createAdvance)],
  'POST /receipts/:id/email': [
    FINANCE_RECORD,
    withNewRecord(createAdvance, {to: 'accounts@client.example'}),
  ],
  'POST /receipts/:id/apply': [
    FINANCE_RECORD,
    createApplicationSample(createAdvance),
  ],
  'POST /receipts/:id/refund': [
    FINANCE_RECORD,
    withNewRecord(createAdvance, {amount: 100, method: 'bank'}),
  ],
  'GET /clients/:id/transfer': [
    FINANCE_RECORD,
    withRecord('client', {query: {reference: UTR}}),
  ],
  'POST /invoices/:id/apply-account': [
    FINANCE_RECORD,
    withNewRecord(createCoveredInvoice),
  ],
  'POST /invoices/:id/tds': [
    FINANCE_RECORD,
    withNewRecord(createInvoice, {amount: 100}),
  ],
  'POST /receipts': [
    FINANCE_RECORD,
    async ({admin}) => ({body: await createReceiptBody(admin)}),
  ],
  'GET /receipts/:id': [FINANCE_RECORD, withNewRecord(createReceipt)],
  'POST /receipts/:id/certificate': [
    FINANCE_RECORD,
    withNewRecord(createReceipt, {certificateNumber: 'FIRA-1'}),
  ],
  'POST /receipts/:id/void': [
    FINANCE_RECORD,
    withNewRecord(createReceipt, REASON),
  ],

  'GET /adjustments': [FINANCE, withNoInput],
  'POST /credit-notes/:id/apply': [
    FINANCE_RECORD,
    createApplicationSample(createUnusedCredit),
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
