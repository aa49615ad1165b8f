import assert from 'node:assert/strict';
import {addDays} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {applyReceipt, unapplyPayment} from './advances.js';
import {
  applyOwnCredit,
  formatPaise,
  getBalancePaise,
  getMaxTdsPaise,
  getUnappliedPaise,
  isInRupees,
  selectRecord,
  takePercent,
  varyRate,
} from './ledgerModel.js';

// Operations on advances and excess money, in the form of ledgerOperations.js.

function findOrAddAccount(model, {id, clientId, date, rate}) {
  if (!_.some(model.accounts, {id})) {
    model.accounts.push({
      id,
      clientId,
      date,
      rate,
      excess: 0,
      advance: 0,
      advanceTds: 0,
      refunded: 0,
    });
  }
  return _.find(model.accounts, {id});
}

async function receiveOnAccount(
  api,
  model,
  {index, rupees, dayCount, tdsPercent, gstRate},
) {
  const isAdvance = dayCount % 3 > 0;
  const paise = rupees * 100;
  const client = selectRecord(model.clients, index);
  const rate = varyRate(client, {dayCount});
  const tdsPaise =
    isAdvance && isInRupees(client) ? takePercent(paise, tdsPercent) : 0;
  const receipt = await api.post('/receipts', {
    clientId: client.id,
    date: addDays(model.today, -(dayCount % 60)),
    method: 'bank',
    amount: rupees,
    receivedInr: rupees * rate,
    onAccount: isAdvance
      ? {kind: 'advance', gstRate, tds: formatPaise(tdsPaise)}
      : {kind: 'excess'},
  });
  Object.assign(
    findOrAddAccount(model, {...receipt, rate}),
    isAdvance ? {advance: paise, advanceTds: tdsPaise} : {excess: paise},
  );
}

async function applyAccount(api, model, {index, percent}) {
  const account = selectRecord(model.accounts.filter(getUnappliedPaise), index);
  const invoice = _.filter(model.invoices, {clientId: account?.clientId}).find(
    getBalancePaise,
  );
  if (!invoice) {
    return;
  }
  const maxPaise = Math.min(
    getUnappliedPaise(account),
    getBalancePaise(invoice),
  );
  const gross = takePercent(maxPaise, percent);
  const advanceGross = account.advance + account.advanceTds;
  const advanceShare = Math.min(gross, advanceGross);
  const tdsPaise =
    advanceShare &&
    Math.round((account.advanceTds * advanceShare) / advanceGross);

  const request = applyReceipt(api, account, invoice, formatPaise(gross));
  if (gross > maxPaise || tdsPaise > getMaxTdsPaise(invoice)) {
    await assert.rejects(request, {status: 422});
    return;
  }
  const advanceUse = advanceShare > 0 && {
    cash: advanceShare - tdsPaise,
    tds: tdsPaise,
  };
  invoice.payments.push({
    id: (await request).id,
    date: account.date,
    rate: account.rate,
    paise: gross - tdsPaise,
    tdsPaise,
    advanceUse,
  });
  account.advance -= advanceShare - tdsPaise;
  account.advanceTds -= tdsPaise;
  account.excess -= gross - advanceShare;
}

async function unapplyLastPayment(api, model, {index}) {
  const invoice = selectRecord(
    _.filter(model.invoices, 'payments.length'),
    index,
  );
  if (invoice) {
    const payment = invoice.payments.pop();
    const {receiptId, clientId, date} = await unapplyPayment(api, payment);
    const account = findOrAddAccount(model, {
      id: receiptId,
      clientId,
      date,
      rate: payment.rate,
    });
    const {cash, tds} = payment.advanceUse || {cash: 0, tds: 0};
    account.advance += cash;
    account.advanceTds += tds;
    account.excess += payment.paise - cash;
    applyOwnCredit(invoice);
  }
}

async function refundAccount(api, model, {index, percent, dayCount}) {
  const getCashPaise = ({excess, advance}) => excess + advance;
  const account = selectRecord(model.accounts.filter(getCashPaise), index);
  if (!account) {
    return;
  }
  const paise = takePercent(getCashPaise(account), percent);
  const request = api.post(`/receipts/${account.id}/refund`, {
    amount: formatPaise(paise),
    paidInr: formatPaise(paise * varyRate(account, {dayCount})),
    date: model.today,
    method: 'bank',
  });
  if (paise > getCashPaise(account)) {
    await assert.rejects(request, {status: 422});
    return;
  }
  await request;
  account.advance -= Math.max(0, paise - account.excess);
  account.excess = Math.max(0, account.excess - paise);
  account.refunded += paise;
}

export const WEIGHTED_ACCOUNT_OPERATIONS = [
  [receiveOnAccount, 2],
  [applyAccount, 4],
  [unapplyLastPayment, 2],
  [refundAccount, 1],
];
