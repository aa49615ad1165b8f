import {AGEING_BUCKETS, AGEING_THRESHOLDS} from '@kaambahi/domain/ageing';
import {getMonthRange} from '@kaambahi/domain/calendar';
import {removeAllocation} from '@kaambahi/domain/documents/balance';
import {isStanding} from '@kaambahi/domain/ledger/allocations';
import {subtractMoney, sumMoneyBy, ZERO} from '@kaambahi/domain/money';
import {MAX_ALLOCATION_COUNT} from '@kaambahi/domain/schemas/receipts';
import _ from 'lodash';
import {getReceipt} from './ledger/reading.js';
import {fetchPage} from './paging.js';
import {requireRecord} from './records.js';

const EMPTY_BUCKET = {balance: ZERO, invoiceCount: 0};

export async function getReceivables({store, orgId, today}) {
  const [rows, collected, unapplied] = await Promise.all([
    store.receivables.sumBalancesByAge(orgId, today, AGEING_THRESHOLDS),
    store.ledger.sumCollected(orgId, getMonthRange(today)),
    store.ledger.sumUnapplied(orgId),
  ]);
  const buckets = Object.fromEntries(
    AGEING_BUCKETS.map((name, bucketIndex) => [
      name,
      _.find(rows, {bucketIndex}) ?? EMPTY_BUCKET,
    ]),
  );
  const outstanding = sumMoneyBy(rows, 'balance');
  const unpaidCount = _.sumBy(rows, 'invoiceCount');

  return {
    date: today,
    outstanding,
    overdue: subtractMoney(outstanding, buckets.notDue.balance),
    collectedThisMonth: collected.amount,
    unapplied: unapplied.amount,
    ageing: _.mapValues(buckets, 'balance'),
    counts: {
      outstanding: unpaidCount,
      overdue: unpaidCount - buckets.notDue.invoiceCount,
      collectedThisMonth: collected.paymentCount,
      receiptsThisMonth: collected.receiptCount,
      unapplied: unapplied.receiptCount,
      applicable: unapplied.applicableCount,
      ..._.mapValues(buckets, 'invoiceCount'),
    },
  };
}

export const listClientBalances = ({store, orgId, today}, query) =>
  fetchPage({sortFields: ['balanceDueInr', 'id']}, query, filter =>
    store.receivables.listClientBalances(orgId, filter, today),
  );

/**
 * Returns the client, and as many of its oldest unpaid invoices as one receipt can pay.
 * With `replacesId`, they are as they would be without that receipt.
 */
export async function listOpenInvoices(context, {id, replacesId}) {
  const {store, orgId} = context;
  const client = requireRecord(await store.clients.find(orgId, id));
  const replaced = replacesId && (await getReceipt(context, {id: replacesId}));
  const sharesByInvoice = _.groupBy(
    _.filter(replaced?.items, isStanding),
    'invoiceId',
  );
  const invoices = await store.receivables.listOpenInvoices(orgId, {
    clientId: id,
    includedIds: Object.keys(sharesByInvoice),
    limit: MAX_ALLOCATION_COUNT,
  });
  return {
    client,
    items: invoices.map(invoice =>
      _.reduce(sharesByInvoice[invoice.id], removeAllocation, invoice),
    ),
  };
}
