import {addDays} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {createRandom} from '../../offline/simulation/random.js';
import {generateCompany, toMoney, YEAR_START} from './company.js';
import {generateBankTexts, generatePayer, generateUtr} from './narrations.js';

// Simulates how clients pay. It must import nothing from the matcher or the TDS rules.

const CLIENT_DEPOSIT_COUNT = 450;
const UNRELATED_COUNT = 50;
const BANK_CREDITS = [
  'CREDIT INTEREST CAPITALISED',
  'ACH C- ITD TAX REFUND AY 2026-27',
  'CASH DEP KORAMANGALA',
];
const STRANGERS = [
  'Asha Rao',
  'Tarang Studio',
  'Kaveri Scrap Traders',
  'Orion Insurance',
  'Sunil Gowda',
];

function allocateShare(client, invoice, share) {
  const tds = Math.round(
    (invoice.subtotal * share * client.actualTdsRate) / 100,
  );
  return {invoice, tds, amount: invoice.total * share - tds};
}

/** Returns the transfers that pay the first of `unpaid`, and perhaps later ones with it. */
function planTransfers(client, unpaid, {nextBoolean, pickItem}) {
  const planTransfer = (kind, invoices, share = 1) => ({
    kind,
    client,
    date: addDays(
      _.last(invoices).date,
      pickItem(_.range(5, client.retainerFee ? 35 : 60)),
    ),
    allocations: invoices.map(invoice => allocateShare(client, invoice, share)),
  });
  if (unpaid.length > 2 && nextBoolean(0.15)) {
    const gaps = client.retainerFee ? [] : [[0, 2]];
    return [
      planTransfer(
        'combined',
        _.at(unpaid, pickItem([[0, 1], [0, 1, 2], ...gaps])),
      ),
    ];
  }
  if (nextBoolean(0.08)) {
    const share = pickItem([0.5, pickItem(_.range(20, 80)) / 100]);
    const first = planTransfer('partial', [unpaid[0]], share);
    const second = planTransfer('partial', [unpaid[0]], 1 - share);
    return [
      first,
      {...second, date: addDays(first.date, pickItem(_.range(5, 40)))},
    ];
  }
  const singleKind = client.actualTdsRate ? 'lessTds' : 'exact';
  return [
    planTransfer(nextBoolean(0.15) ? 'recorded' : singleKind, [unpaid[0]]),
  ];
}

function planClientYear(client, invoices, random) {
  const transfers = [];
  // One project invoice in ten is never paid.
  let unpaid = _.filter(invoices, {clientId: client.id}).filter(
    () => client.retainerFee || random.nextBoolean(0.9),
  );
  while (unpaid.length > 0) {
    transfers.push(...planTransfers(client, unpaid, random));
    unpaid = _.difference(
      unpaid,
      _.map(_.last(transfers).allocations, 'invoice'),
    );
  }
  return transfers;
}

/** Enters the payment as a manager would: up to four days off, and with its UTR half of the time. */
function recordByHand(
  {date, allocations: [{invoice, amount, tds}]},
  utr,
  random,
) {
  const id = `payment-${invoice.id}`;
  return {
    id,
    clientId: invoice.clientId,
    date: addDays(date, random.pickItem(_.range(-1, 5))),
    amount: toMoney(amount),
    shares: [
      {
        id,
        invoiceId: invoice.id,
        invoiceNumber: invoice.number,
        amount: toMoney(amount),
        tds: toMoney(tds),
      },
    ],
    reference: random.nextBoolean(0.5) ? utr : null,
  };
}

function generateClientDeposit(transfer, random) {
  const {kind, client, date, allocations} = transfer;
  const utr = generateUtr(random);
  const invoices = _.map(allocations, 'invoice');
  const amount = toMoney(_.sumBy(allocations, 'amount'));
  const isReported =
    !['recorded', 'combined'].includes(kind) && random.nextBoolean(0.05);
  return {
    kind,
    date,
    amount,
    ...generateBankTexts({payer: client.payer, invoices, utr}, random),
    allocations,
    receipt: kind === 'recorded' && recordByHand(transfer, utr, random),
    report: isReported && {
      allocations: [{invoiceId: invoices[0].id}],
      amount,
      date,
      reference: utr,
    },
  };
}

/** One in ten has exactly the amount of some invoice. */
function generateUnrelatedDeposit(invoices, random) {
  const {nextBoolean, pickItem} = random;
  const transfer = {
    payer: generatePayer(pickItem(STRANGERS), random),
    invoices: [],
    utr: generateUtr(random),
  };
  const amount = pickItem(_.range(1, 100)) * pickItem([5000, 1000, 137.25]);
  return {
    kind: 'unrelated',
    date: addDays(YEAR_START, pickItem(_.range(365))),
    amount: nextBoolean(0.1) ? pickItem(invoices).total : toMoney(amount),
    ...(nextBoolean(0.3)
      ? {narration: pickItem(BANK_CREDITS)}
      : generateBankTexts(transfer, random)),
    allocations: [],
  };
}

/** Returns the company's `records`, and 500 `deposits` that each carry their true `allocations`. */
export function generateYear(seed) {
  const random = createRandom(seed);
  const {clients, invoices} = generateCompany(random);
  const transfers = clients.flatMap(client =>
    planClientYear(client, invoices, random),
  );
  const deposits = [
    ..._.sortBy(transfers, 'date')
      .slice(0, CLIENT_DEPOSIT_COUNT)
      .map(transfer => generateClientDeposit(transfer, random)),
    ..._.times(UNRELATED_COUNT, () =>
      generateUnrelatedDeposit(invoices, random),
    ),
  ].map((deposit, index) => ({...deposit, id: `deposit-${index}`}));
  const receipts = _.sortBy(_.compact(_.map(deposits, 'receipt')), 'date');

  return {
    deposits,
    records: {
      clients: clients.map(client => _.pick(client, ['id', 'name', 'tdsRate'])),
      invoices: invoices.filter(
        ({id}) => !_.some(receipts, {shares: [{invoiceId: id}]}),
      ),
      receipts,
      reports: _.compact(_.map(deposits, 'report')),
      payers: [],
    },
  };
}
