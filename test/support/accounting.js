import _ from 'lodash';
import {createExportInvoice, REMITTANCE, SEZ_CLIENT} from './abroad.js';
import {
  applyReceipt,
  issueFeeInvoice,
  recordAdvance,
  refundReceipt,
} from './advances.js';
import {createClient, recordPayment} from './billing.js';
import {
  BUYERS,
  DATE,
  issueCreditNote,
  issueInvoiceTo,
  MONTH,
} from './gstReturns.js';
import {waitUntil} from './waitUntil.js';

export const closeMonth = (api, month = MONTH) =>
  api.post('/accounting/close', {month});

export const reopenMonth = (api, month = MONTH) =>
  api.post('/accounting/reopen', {month, reason: 'Missed an invoice'});

export const fetchTallyFile = (api, month = MONTH) =>
  api.get(`/accounting/tally?month=${month}`);

export const mailPackLink = (api, fields = {}) =>
  api.post('/accounting/pack-links', {
    month: MONTH,
    to: 'ca@accountant.example',
    ...fields,
  });

/** Returns the URL in the mail to `to`, once that is delivered. */
export async function readPackUrl({mailbox}, to) {
  await waitUntil(() => _.some(mailbox.messages, {to}));
  return _.find(mailbox.messages, {to}).text.match(/http\S+/)[0];
}

/**
 * Records in MONTH, for an organisation with an LUT: domestic, reverse-charge, export and SEZ invoices,
 * an advance, TDS, a credit note, a refund and a write-off. Returns the domestic payment.
 */
export async function recordVariedMonth(api) {
  const client = await createClient(api, BUYERS.registered);
  const advance = await recordAdvance(api, client, {date: DATE});
  await applyReceipt(
    api,
    advance,
    await issueFeeInvoice(api, client, 30_000, DATE),
    35_400,
  );
  await refundReceipt(api, advance, 11_800, DATE);

  const invoice = await issueFeeInvoice(api, client, 100_000, DATE);
  await issueCreditNote(api, invoice);
  await api.post(`/invoices/${invoice.id}/write-off`, {
    amount: 820,
    date: DATE,
    reason: 'Short paid',
  });

  const exported = await createExportInvoice(api, {date: DATE});
  await recordPayment(api, exported, {date: DATE, ...REMITTANCE});
  await issueInvoiceTo(api, SEZ_CLIENT, [{}], {taxOption: 'igst_borne'});
  await issueInvoiceTo(
    api,
    {...BUYERS.registeredInterState, name: '=Teak & Co'},
    [{}],
    {taxOption: 'reverse_charge'},
  );
  return recordPayment(api, invoice, {
    amount: 106_000,
    tds: 10_000,
    date: DATE,
  });
}
