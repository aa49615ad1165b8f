import assert from 'node:assert/strict';
import _ from 'lodash';
import {buildLine} from './billing.js';
import {
  addAdjustment,
  applyOwnCredit,
  formatPaise,
  getBalancePaise,
  getMaxTdsPaise,
  getUnusedPaise,
  isInRupees,
  listNotes,
  readPrintedTax,
  readRupeeTax,
  removeAdjustment,
  selectRecord,
  takePercent,
  toPaise,
  varyRate,
} from './ledgerModel.js';

// Operations on credit notes and write-offs, in the form of ledgerOperations.js.

const REASON = {reason: 'Agreed with the client'};

const hasBalance = invoice => getBalancePaise(invoice) > 0;

// A write-off, which has no `note`, limits what can be credited.
const isFullyCreditable = ({isIssued, isImported, adjustments}) =>
  isIssued && !isImported && _.every(adjustments, 'note');

const selectUnusedNote = (model, index) =>
  selectRecord(
    listNotes(model).filter(note => getUnusedPaise(note) > 0),
    index,
  );

async function issueCreditNote(api, model, {index, percent, dayCount}) {
  const invoice = selectRecord(model.invoices.filter(isFullyCreditable), index);
  if (!invoice) {
    return;
  }
  const remainingPaise =
    invoice.tax.taxable - _.sumBy(invoice.notes, 'tax.taxable');
  const paise = takePercent(remainingPaise, percent);
  const request = api.post(`/invoices/${invoice.id}/credit-notes`, {
    ...REASON,
    date: dayCount % 2 ? model.today : invoice.date,
    lines: [
      buildLine({
        qty: 1,
        unitPrice: formatPaise(paise),
        gstRate: invoice.gstRate,
      }),
    ],
  });

  if (paise === 0 || paise > remainingPaise) {
    await assert.rejects(request, ({status}) => [409, 422].includes(status));
  } else {
    const note = await request;
    invoice.notes.push({
      id: note.id,
      invoice,
      totalPaise: toPaise(note.total),
      tax: readPrintedTax(note),
      taxInr: readRupeeTax(note),
      adjustments: [],
    });
    applyOwnCredit(invoice);
  }
}

async function cancelCreditNote(api, model, {index}) {
  const note = selectRecord(listNotes(model), index);
  if (!note) {
    return;
  }
  const {invoice, adjustments} = note;
  const request = api.post(`/credit-notes/${note.id}/cancel`, REASON);
  if (adjustments.every(adjustment => adjustment.invoice === invoice)) {
    await request;
    _.pull(invoice.notes, note);
    _.pullAll(invoice.adjustments, adjustments);
    applyOwnCredit(invoice);
  } else {
    await assert.rejects(request, {status: 409});
  }
}

/** Posts `percent` of `maxPaise` as an adjustment of `documents`. More than all must be refused. */
async function postAdjustment(
  api,
  path,
  fields,
  {maxPaise, percent, ...documents},
) {
  const paise = takePercent(maxPaise, percent);
  const request = api.post(path, {...fields, amount: formatPaise(paise)});
  if (paise > maxPaise) {
    await assert.rejects(request, {status: 422});
  } else {
    addAdjustment({...documents, id: (await request).id, paise});
  }
}

async function refundCredit(api, model, {index, percent, dayCount}) {
  const note = selectUnusedNote(model, index);
  if (note) {
    const maxPaise = getUnusedPaise(note);
    const paidInr = formatPaise(
      takePercent(maxPaise, percent) * varyRate(note.invoice, {dayCount}),
    );
    await postAdjustment(
      api,
      `/credit-notes/${note.id}/refund`,
      {date: model.today, method: 'bank', paidInr},
      {note, percent, maxPaise},
    );
  }
}

async function applyCredit(api, model, {index, percent}) {
  const note = selectUnusedNote(model, index);
  const invoice = _.filter(model.invoices, {
    clientId: note?.invoice.clientId,
  }).find(hasBalance);
  if (invoice) {
    const maxPaise = Math.min(getUnusedPaise(note), getBalancePaise(invoice));
    await postAdjustment(
      api,
      `/credit-notes/${note.id}/apply`,
      {invoiceId: invoice.id},
      {note, invoice, percent, maxPaise},
    );
  }
}

async function writeOffBalance(api, model, {index, percent}) {
  const invoice = selectRecord(model.invoices.filter(hasBalance), index);
  if (invoice) {
    await postAdjustment(api, `/invoices/${invoice.id}/write-off`, REASON, {
      invoice,
      percent,
      maxPaise: getBalancePaise(invoice),
    });
  }
}

async function recordTds(api, model, {index, percent}) {
  const invoice = selectRecord(model.invoices.filter(hasBalance), index);
  const maxPaise =
    invoice && Math.min(getBalancePaise(invoice), getMaxTdsPaise(invoice));
  if (maxPaise && isInRupees(invoice)) {
    await postAdjustment(
      api,
      `/invoices/${invoice.id}/tds`,
      {},
      {invoice, isTds: true, percent, maxPaise},
    );
  }
}

async function voidAdjustment(api, model, {index}) {
  const adjustments = _.flatMap(
    [...model.invoices, ...listNotes(model)],
    'adjustments',
  );
  const adjustment = selectRecord(_.filter(adjustments, 'id'), index);
  if (adjustment) {
    await api.post(`/adjustments/${adjustment.id}/void`, REASON);
    removeAdjustment(adjustment);
  }
}

export const WEIGHTED_CREDIT_OPERATIONS = [
  [issueCreditNote, 4],
  [cancelCreditNote, 1],
  [refundCredit, 1],
  [applyCredit, 1],
  [writeOffBalance, 1],
  [recordTds, 1],
  [voidAdjustment, 1],
];
