import assert from 'node:assert/strict';
import {addDays} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {buildLine, createDraft, recordPayment} from './billing.js';
import {sendImport} from './imports.js';
import {
  applyOwnCredit,
  formatPaise,
  getBalancePaise,
  getMaxTdsPaise,
  isInRupees,
  readPrintedTax,
  readRupeeTax,
  selectRecord,
  takePercent,
  varyRate,
} from './ledgerModel.js';
import {createLink, settleLink} from './paymentLinks.js';

// Each operation calls the API and applies the same change to the model.

const addInvoice = (model, fields) =>
  model.invoices.push({
    isIssued: false,
    isImported: false,
    payments: [],
    notes: [],
    adjustments: [],
    ...fields,
  });

export async function addDraft(api, model, {index, rupees, gstRate, dayCount}) {
  const client = selectRecord(model.clients, index);
  const {id: clientId, taxOption} = client;
  const rate = varyRate(client, {dayCount});
  const billedGstRate = isInRupees(client) ? gstRate : 0;
  const date = addDays(model.today, -dayCount);
  const dueDate = addDays(date, 30);
  const lines = [buildLine({qty: 1, unitPrice: rupees, gstRate})];
  const draft = await createDraft(api, {
    clientId,
    date,
    dueDate,
    lines,
    taxOption,
    exchangeRate: isInRupees(client) ? null : rate,
  });
  addInvoice(model, {
    id: draft.id,
    clientId,
    date,
    dueDate,
    gstRate,
    rate,
    totalPaise: Math.round((rupees * (100 + billedGstRate)) / 100) * 100,
    tax: readPrintedTax(draft),
    taxInr: readRupeeTax(draft),
  });
}

/** Imports an invoice of which half was paid in other software. */
async function importInvoice(api, model, {index, rupees, dayCount}) {
  const {
    id: clientId,
    name,
    currency,
    rate,
  } = selectRecord(model.clients, index);
  const number = `OLD-${model.invoices.length}`;
  const date = addDays(model.today, -dayCount);
  await sendImport(api, 'invoices', [
    'Invoice Number,Customer Name,Invoice Date,Due Date,Total,Balance,Currency,Exchange Rate',
    [number, name, date, date, 2 * rupees, rupees, currency, rate].join(),
  ]);
  const {items} = await api.get(`/documents?q=${number}`);
  addInvoice(model, {
    id: items[0].id,
    clientId,
    dueDate: date,
    rate,
    totalPaise: rupees * 100,
    tax: {taxable: rupees * 200},
    isIssued: true,
    isImported: true,
  });
}

async function issueInvoice(api, model, values) {
  await addDraft(api, model, values);
  const invoice = model.invoices.at(-1);
  await api.post(`/invoices/${invoice.id}/issue`);
  invoice.isIssued = true;
}

/** Plans to settle `percent` of the balance. Zero, or more than the balance, must be refused. */
function planPayment(invoice, {percent, tdsPercent}) {
  const balancePaise = getBalancePaise(invoice);
  const settledPaise = takePercent(balancePaise, percent);
  const tdsPaise = isInRupees(invoice)
    ? Math.floor((settledPaise * tdsPercent) / 100)
    : 0;
  const paise = settledPaise - tdsPaise;
  return {
    isAllowed:
      paise > 0 &&
      settledPaise <= balancePaise &&
      tdsPaise <= getMaxTdsPaise(invoice),
    fields: {amount: formatPaise(paise), tds: formatPaise(tdsPaise)},
    amounts: {paise, tdsPaise},
  };
}

const getPaymentDate = (model, {dayCount}) =>
  addDays(model.today, -(dayCount % 40));

const createPayOperation = sendPayment => async (api, model, values) => {
  const invoice = selectRecord(model.invoices, values.index);
  const {isAllowed, fields, amounts} = planPayment(invoice, values);
  const date = getPaymentDate(model, values);
  const rate = varyRate(invoice, values);
  const request = sendPayment(api, invoice, {
    ...fields,
    date,
    receivedInr: formatPaise(amounts.paise * rate),
  });

  if (isAllowed) {
    invoice.payments.push({...amounts, id: (await request).id, date, rate});
  } else {
    await assert.rejects(request, ({status}) => [409, 422].includes(status));
  }
};

/** Settles up to three invoices, of which the last takes `percent`. */
async function recordReceipt(api, model, values) {
  const client = selectRecord(model.clients, values.index);
  const clientId = client.id;
  const rate = varyRate(client, values);
  const invoices = _.filter(model.invoices, {clientId})
    .filter(invoice => getBalancePaise(invoice) > 0)
    .slice(0, 3);
  const plans = invoices.map(invoice =>
    planPayment(
      invoice,
      invoice === invoices.at(-1) ? values : {...values, percent: 100},
    ),
  );
  const date = getPaymentDate(model, values);
  const allocations = plans.map(({fields}, index) => ({
    ...fields,
    invoiceId: invoices[index].id,
  }));
  const request = api.post('/receipts', {
    clientId,
    date,
    method: 'bank',
    receivedInr: formatPaise(_.sumBy(plans, 'amounts.paise') * rate),
    allocations,
  });

  if (plans.at(-1)?.isAllowed) {
    (await request).items.forEach(({id}, index) =>
      invoices[index].payments.push({...plans[index].amounts, id, date, rate}),
    );
  } else {
    await assert.rejects(request, {status: 422});
  }
}

const sendLinkPayment = async (api, invoice, fields) =>
  settleLink(api, await createLink(api, invoice), {
    ...fields,
    reference: _.uniqueId('UTR'),
  });

async function voidPayment(api, model, {index}) {
  const invoicesWithPayments = model.invoices.filter(
    ({payments}) => payments.length > 0 && !payments[0].advanceUse,
  );
  const invoice = selectRecord(invoicesWithPayments, index);
  if (invoice) {
    const {id} = invoice.payments.shift();
    await api.post(`/payments/${id}/void`, {reason: 'Bounced'});
    applyOwnCredit(invoice);
  }
}

async function cancelInvoice(api, model, {index}) {
  const invoice = selectRecord(model.invoices, index);
  const request = api.post(`/invoices/${invoice.id}/cancel`);
  const {isIssued, payments, notes, adjustments} = invoice;
  if (isIssued && [payments, notes, adjustments].every(_.isEmpty)) {
    await request;
    invoice.isIssued = false;
  } else {
    await assert.rejects(request, {status: 409});
  }
}

const setClientArchived = (api, model, {index, archived}) =>
  api.patch(`/clients/${selectRecord(model.clients, index).id}`, {archived});

/** Pairs of an operation and its relative frequency. */
export const WEIGHTED_OPERATIONS = [
  [addDraft, 1],
  [issueInvoice, 6],
  [importInvoice, 1],
  [recordReceipt, 1],
  [createPayOperation(recordPayment), 6],
  [createPayOperation(sendLinkPayment), 3],
  [voidPayment, 2],
  [cancelInvoice, 2],
  [setClientArchived, 1],
];
