import assert from 'node:assert/strict';
import {addDays} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {buildLine, createDraft, recordPayment} from './billing.js';
import {formatPaise, getBalancePaise} from './ledgerModel.js';
import {createLink, settleLink} from './paymentLinks.js';

// Each operation calls the API and applies the same change to the model.
// `index` is a random integer that selects a record.

const selectRecord = (records, index) => records[index % records.length];

export async function addDraft(api, model, {index, rupees, dayCount}) {
  const clientId = selectRecord(model.clientIds, index);
  const date = addDays(model.today, -dayCount);
  const dueDate = addDays(date, 30);
  const lines = [buildLine({qty: 1, unitPrice: rupees, gstRate: 0})];
  const {id} = await createDraft(api, {clientId, date, dueDate, lines});
  model.invoices.push({
    id,
    clientId,
    dueDate,
    totalPaise: rupees * 100,
    isIssued: false,
    payments: [],
  });
}

async function issueInvoice(api, model, values) {
  await addDraft(api, model, values);
  const invoice = model.invoices.at(-1);
  await api.post(`/invoices/${invoice.id}/issue`);
  invoice.isIssued = true;
}

/** Pays `percent` of the balance. Zero, or more than the balance, must be refused. */
const createPayOperation =
  sendPayment =>
  async (api, model, {index, percent, dayCount}) => {
    const invoice = selectRecord(model.invoices, index);
    const balancePaise = getBalancePaise(invoice);
    const paise = Math.ceil((balancePaise * percent) / 100);
    const date = addDays(model.today, -(dayCount % 40));
    const request = sendPayment(api, invoice, {
      amount: formatPaise(paise),
      date,
    });

    if (paise === 0 || paise > balancePaise) {
      await assert.rejects(request, ({status}) => [409, 422].includes(status));
    } else {
      invoice.payments.push({id: (await request).id, paise, date});
    }
  };

const sendLinkPayment = async (api, invoice, fields) =>
  settleLink(api, await createLink(api, invoice), {
    ...fields,
    reference: _.uniqueId('UTR'),
  });

async function voidPayment(api, model, {index}) {
  const invoicesWithPayments = model.invoices.filter(
    ({payments}) => payments.length > 0,
  );
  const payment = selectRecord(invoicesWithPayments, index)?.payments.shift();
  if (payment) {
    await api.post(`/payments/${payment.id}/void`, {reason: 'Bounced'});
  }
}

async function cancelInvoice(api, model, {index}) {
  const invoice = selectRecord(model.invoices, index);
  const request = api.post(`/invoices/${invoice.id}/cancel`);
  if (invoice.isIssued && invoice.payments.length === 0) {
    await request;
    invoice.isIssued = false;
  } else {
    await assert.rejects(request, {status: 409});
  }
}

const setClientArchived = (api, model, {index, archived}) =>
  api.patch(`/clients/${selectRecord(model.clientIds, index)}`, {archived});

/** Pairs of an operation and its relative frequency. */
export const WEIGHTED_OPERATIONS = [
  [addDraft, 1],
  [issueInvoice, 5],
  [createPayOperation(recordPayment), 6],
  [createPayOperation(sendLinkPayment), 3],
  [voidPayment, 2],
  [cancelInvoice, 2],
  [setClientArchived, 1],
];
