import _ from 'lodash';
import {ASSET_NAMES} from '../../../server/pages/assets.js';
import {buildUpload} from '../../support/apiClient.js';
import {createInvoice} from '../../support/billing.js';
import {createLink, submitReport} from '../../support/paymentLinks.js';
import {TODAY} from '../../support/server.js';
import {FINANCE, FINANCE_RECORD, PUBLIC} from './outcomes.js';
import {withLogo, withNewRecord, withNoInput} from './samples.js';

const TRANSFER = {amount: '100', date: TODAY, reference: 'UTR2002'};

const buildStatement = () =>
  `Narration,Date,Reference,Withdrawal,Deposit,Balance\n${_.uniqueId('NEFT transfer ')},${TODAY},${_.uniqueId('REF')},,100,${_.uniqueId()}`;

async function createBankLine(admin) {
  const upload = buildUpload(buildStatement(), 'statement.csv');
  const {firstDeposits} = await admin.post('/bank-statements', upload);
  const query = new URLSearchParams({q: firstDeposits[0].narration});
  return (await admin.get(`/bank-lines?${query}`)).items[0];
}

const createIgnoredLine = async admin =>
  admin.post(`/bank-lines/${(await createBankLine(admin)).id}/ignore`);

async function createConfirmationSample({admin}) {
  const {id} = await createBankLine(admin);
  const invoice = await createInvoice(admin);
  return {
    params: {id},
    body: {allocations: [{invoiceId: invoice.id, amount: 100}]},
  };
}

async function createReport(admin) {
  const invoice = await createInvoice(admin);
  await submitReport(await createLink(admin, invoice));
  return (await admin.get(`/payment-reports?invoiceId=${invoice.id}`)).items[0];
}

const withNewLink =
  body =>
  async ({admin}) => {
    const {linkId, url} = await createLink(admin, await createInvoice(admin));
    return {params: {linkId, token: _.last(url.split('/'))}, body};
  };

export const COLLECTION_POLICY = {
  'GET /receivables': [FINANCE, withNoInput],
  'GET /receivables/clients': [FINANCE, withNoInput],

  'POST /invoices/:id/payment-link': [
    FINANCE_RECORD,
    withNewRecord(createInvoice),
  ],
  'POST /payment-links/:linkId/settle': [FINANCE_RECORD, withNewLink(TRANSFER)],
  'GET /payment-reports': [FINANCE, withNoInput],
  'GET /payment-reports/:id': [FINANCE_RECORD, withNewRecord(createReport)],
  'POST /payment-reports/:id/confirm': [
    FINANCE_RECORD,
    withNewRecord(createReport),
  ],
  'POST /payment-reports/:id/dismiss': [
    FINANCE_RECORD,
    withNewRecord(createReport),
  ],

  // A token opens one invoice, which here holds no canary value.
  'GET /pay/:token': [PUBLIC, withNewLink()],
  'POST /pay/:token': [PUBLIC, withNewLink(TRANSFER)],
  'GET /pay/:token/pdf': [PUBLIC, withNewLink()],
  'GET /pay/:token/logo': [PUBLIC, withLogo(withNewLink())],
  'GET /page-assets/:name': [PUBLIC, () => ({params: {name: ASSET_NAMES[0]}})],
  'GET /page-assets/brands/:color': [
    PUBLIC,
    () => ({params: {color: '0F766E'}}),
  ],

  'POST /bank-statements': [FINANCE, () => ({file: buildStatement()})],
  'GET /bank-lines': [FINANCE, withNoInput],
  'GET /bank-lines/counts': [FINANCE, withNoInput],
  'GET /bank-lines/:id': [FINANCE_RECORD, withNewRecord(createBankLine)],
  'POST /bank-lines/:id/confirm': [FINANCE_RECORD, createConfirmationSample],
  'POST /bank-lines/:id/ignore': [
    FINANCE_RECORD,
    withNewRecord(createBankLine),
  ],
  'POST /bank-lines/:id/restore': [
    FINANCE_RECORD,
    withNewRecord(createIgnoredLine),
  ],
};
