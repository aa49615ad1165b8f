import {addDays} from '@kaambahi/domain/calendar';
import fc from 'fast-check';
import _ from 'lodash';
import {SEZ_CLIENT, US_CLIENT} from './abroad.js';
import {buildLine, createInvoice} from './billing.js';
import {BUYERS} from './gstReturns.js';
import {getLatestImport, sendImport, undoImport} from './imports.js';
import {
  formatPaise,
  selectRecord,
  takePercent,
  toPaise,
} from './ledgerModel.js';

// Every kind of write to a client's ledger, often dated in an earlier month. Any may be refused.

const REASON = {reason: 'Random'};
const ZERO_RATED_OPTIONS = ['lut', 'igst_billed', 'igst_borne'];

export const VARIED_CLIENTS = [
  {name: 'Teak Foods', ...BUYERS.registeredInterState},
  {name: 'Kaveri Organics', ...BUYERS.unregistered},
  SEZ_CLIENT,
  US_CLIENT,
];

const takeAmount = (amount, {percent}) =>
  formatPaise(takePercent(toPaise(amount), percent));

const getRate = ({index}) => (80 + (index % 99_991) / 10_000).toFixed(4);

/** Returns `fields` only for a client who is billed in a foreign currency. */
const pickIfForeign = ({client}, fields) => client.currency !== 'INR' && fields;

const convertAmount = (amount, step) => (amount * getRate(step)).toFixed(2);

const getTds = ({client, index}) =>
  client.currency === 'INR' && index % 2 ? index % 50 : 0;

function getTaxOption({client, index}) {
  if (client.gstCategory !== 'domestic') {
    return selectRecord(ZERO_RATED_OPTIONS, index);
  }
  return client.gstin && index % 4 === 0 ? 'reverse_charge' : null;
}

const listClientRecords = async (api, {client}, path) =>
  (await api.get(`${path}&clientId=${client.id}&limit=200`)).items.filter(
    ({voidedAt, status}) =>
      !voidedAt && !['draft', 'cancelled'].includes(status),
  );

const listUnpaidInvoices = async (api, step) =>
  _.reject(await listClientRecords(api, step, '/documents?type=invoice'), {
    balance: '0.00',
  });

/** Returns an operation on a random one of the client's records at `path`. `buildRequest` returns a POST's path and body. */
const createOperation = (path, buildRequest) => async (api, step) => {
  const record = selectRecord(
    await listClientRecords(api, step, path),
    step.index,
  );
  const invoice = selectRecord(await listUnpaidInvoices(api, step), step.index);
  if (record && invoice) {
    await api.post(...buildRequest(record, {...step, invoice}));
  }
};

const issueInvoice = (api, step) =>
  createInvoice(api, {
    clientId: step.client.id,
    date: step.date,
    taxOption: getTaxOption(step),
    ...pickIfForeign(step, {exchangeRate: getRate(step)}),
    lines: [
      buildLine({unitPrice: step.amount}),
      buildLine({gstRate: selectRecord([0, 5, 18], step.index)}),
    ],
  });

async function recordReceipt(api, step, replacesId) {
  const {client, date, index} = step;
  const allocations = _.take(
    await listUnpaidInvoices(api, step),
    index % 4,
  ).map(({id, balance}) => ({
    invoiceId: id,
    amount: takeAmount(balance, step),
    tds: step.percent < 100 ? getTds(step) : 0,
  }));
  const amount = (
    _.sumBy(allocations, share => Number(share.amount)) + Number(step.amount)
  ).toFixed(2);
  await api.post('/receipts', {
    clientId: client.id,
    date,
    method: index % 7 ? 'bank' : 'cash',
    amount,
    allocations,
    onAccount:
      index % 5 < 3
        ? {kind: 'advance', tds: getTds(step), taxOption: getTaxOption(step)}
        : {kind: 'excess'},
    replacesId,
    ...pickIfForeign(step, {
      receivedInr: convertAmount(amount, step),
      chargesInr: 590,
    }),
  });
}

async function correctReceipt(api, step) {
  const receipts = await listClientRecords(api, step, '/receipts?');
  await recordReceipt(api, step, selectRecord(receipts, step.index)?.id);
}

async function importBalances(api, {client, date, index, amount}) {
  await sendImport(api, 'invoices', [
    'Number,Client,Date,Total,Balance',
    `OLD-${index},${client.name},${date},${amount * 2},${amount}`,
    `ADV-${index},${client.name},${date},,300 Cr`,
  ]);
}

async function undoLatestImport(api) {
  const latest = await getLatestImport(api);
  return latest && undoImport(api, latest);
}

function buildRefund(available, step) {
  const amount = takeAmount(available, step);
  return {
    amount,
    date: step.date,
    method: 'bank',
    ...pickIfForeign(step, {paidInr: convertAmount(amount, step)}),
  };
}

const buildUse = (available, step) => ({
  invoiceId: step.invoice.id,
  amount: takeAmount(Math.min(available, step.invoice.balance), step),
});

const createActionFactory =
  (listPath, actionPath) =>
  (action, buildBody = () => REASON) =>
    createOperation(listPath, (record, step) => [
      `${actionPath}/${record.id}/${action}`,
      buildBody(record, step),
    ]);

const createInvoiceAction = createActionFactory(
  '/documents?type=invoice',
  '/invoices',
);
const createNoteAction = createActionFactory(
  '/documents?type=credit_note',
  '/credit-notes',
);
const createReceiptAction = createActionFactory('/receipts?', '/receipts');
const createPaymentAction = createActionFactory('/payments?', '/payments');
const createAdjustmentAction = createActionFactory(
  '/adjustments?',
  '/adjustments',
);

const WEIGHTED_OPERATIONS = [
  [issueInvoice, 8],
  [recordReceipt, 7],
  [correctReceipt, 1],
  [importBalances, 1],
  [undoLatestImport, 1],
  [createInvoiceAction('cancel'), 1],
  [createInvoiceAction('revise'), 1],
  [createInvoiceAction('tds', (invoice, {date}) => ({amount: 7, date})), 1],
  [
    createInvoiceAction('write-off', (invoice, {date}) => ({
      ...REASON,
      amount: 3,
      date,
    })),
    1,
  ],
  [
    createInvoiceAction('credit-notes', (invoice, {date, index}) => ({
      ...REASON,
      date,
      ...(index % 2
        ? {whole: true}
        : {lines: [buildLine({qty: 1, unitPrice: '99.99'})]}),
    })),
    4,
  ],
  [createNoteAction('cancel'), 1],
  [
    createNoteAction('apply', (note, step) => ({
      ...buildUse(note.unusedCredit, step),
      date: step.date,
    })),
    2,
  ],
  [
    createNoteAction('refund', (note, step) =>
      buildRefund(note.unusedCredit, step),
    ),
    2,
  ],
  [
    createReceiptAction('apply', (receipt, step) => ({
      ...buildUse(receipt.unapplied, step),
      tds: receipt.voucherNumber ? 0 : getTds(step),
    })),
    5,
  ],
  [
    createReceiptAction('refund', (receipt, step) =>
      buildRefund(receipt.unapplied, step),
    ),
    3,
  ],
  [createReceiptAction('void'), 1],
  [createPaymentAction('void'), 3],
  [createPaymentAction('unapply'), 2],
  [createAdjustmentAction('void'), 3],
];

export const stepArbitrary = fc.record({
  runOperation: fc.oneof(
    ...WEIGHTED_OPERATIONS.map(([operation, weight]) => ({
      arbitrary: fc.constant(operation),
      weight,
    })),
  ),
  clientIndex: fc.nat(),
  index: fc.nat(),
  amount: fc.integer({min: 10_000, max: 9_000_000}).map(formatPaise),
  dayCount: fc.constantFrom(0, 0, 0, 0, 3, 25, 50),
  percent: fc.constantFrom(20, 60, 100),
});

export async function runRandomStep(
  api,
  {clients, today},
  {runOperation, ...values},
) {
  try {
    await runOperation(api, {
      ...values,
      client: selectRecord(clients, values.clientIndex),
      date: addDays(today, -values.dayCount),
    });
  } catch (error) {
    if (![409, 422].includes(error.status)) {
      throw error;
    }
  }
}
