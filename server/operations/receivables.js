import {AGEING_BUCKETS, AGEING_THRESHOLDS} from '@kaambahi/domain/ageing';
import {getMonthRange} from '@kaambahi/domain/calendar';
import {subtractMoney, sumMoneyBy, ZERO} from '@kaambahi/domain/money';
import {MAX_ALLOCATION_COUNT} from '@kaambahi/domain/schemas/receipts';
import _ from 'lodash';
import {fetchPage} from './paging.js';
import {requireRecord} from './records.js';

const EMPTY_BUCKET = {balance: ZERO, invoiceCount: 0};

export async function getReceivables({store, orgId, today}) {
  const [rows, collected] = await Promise.all([
    store.receivables.sumBalancesByAge(orgId, today, AGEING_THRESHOLDS),
    store.receivables.sumPayments(orgId, getMonthRange(today)),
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
    ageing: _.mapValues(buckets, 'balance'),
    counts: {
      outstanding: unpaidCount,
      overdue: unpaidCount - buckets.notDue.invoiceCount,
      collectedThisMonth: collected.paymentCount,
      ..._.mapValues(buckets, 'invoiceCount'),
    },
  };
}

export const listClientBalances = ({store, orgId, today}, query) =>
  fetchPage({sortFields: ['balanceDue', 'id']}, query, filter =>
    store.receivables.listClientBalances(orgId, filter, today),
  );

/** Returns the client, and as many of its oldest unpaid invoices as one receipt can pay. */
export const listOpenInvoices = async ({store, orgId}, {id}) => ({
  client: requireRecord(await store.clients.find(orgId, id)),
  items: await store.receivables.listOpenInvoices(orgId, {
    clientId: id,
    limit: MAX_ALLOCATION_COUNT,
  }),
});
