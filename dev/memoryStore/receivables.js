import {countDaysBetween} from '@kaambahi/domain/calendar';
import {isOverdue} from '@kaambahi/domain/documents/status';
import {matchesSearch} from '@kaambahi/domain/listings/listing';
import {isPositive, sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';
import {addCreditedTaxable} from './documents.js';

const OPEN_INVOICE_FIELDS = [
  'id',
  'type',
  'status',
  'number',
  'date',
  'dueDate',
  'subtotal',
  'total',
  'amountPaid',
  'amountTds',
  'amountAdjusted',
  'balance',
  'isImported',
  'currency',
  'exchangeRate',
  'totalInr',
  'balanceInr',
];

const compareBalances = (left, right) =>
  right.balanceDueInr - left.balanceDueInr || right.id.localeCompare(left.id);

export function createReceivableStores(getTable) {
  const groupUnpaidInvoices = (orgId, getKey) =>
    _.groupBy(
      getTable('documents')
        .list({orgId})
        .filter(({balance}) => isPositive(balance)),
      getKey,
    );

  function sumBalancesByAge(orgId, today, thresholds) {
    const getBucketIndex = ({dueDate}) =>
      _.sortedLastIndex(thresholds, countDaysBetween(dueDate, today));
    return _.map(groupUnpaidInvoices(orgId, getBucketIndex), invoices => ({
      bucketIndex: getBucketIndex(invoices[0]),
      balance: sumMoneyBy(invoices, 'balanceInr'),
      invoiceCount: invoices.length,
    }));
  }

  const listClientBalances = (orgId, {q, after, limit}, today) =>
    _.map(groupUnpaidInvoices(orgId, 'clientId'), (invoices, id) => ({
      ..._.pick(getTable('clients').find({id}), [
        'id',
        'name',
        'archived',
        'currency',
      ]),
      balanceDueInr: sumMoneyBy(invoices, 'balanceInr'),
      balanceDue: sumMoneyBy(invoices, 'balance'),
      overdue: sumMoneyBy(
        invoices.filter(invoice => isOverdue(invoice, today)),
        'balance',
      ),
      invoiceCount: invoices.length,
      unappliedAmount: sumMoneyBy(
        getTable('receipts').list({clientId: id}),
        'unapplied',
      ),
    }))
      .filter(client => matchesSearch([client.name], q))
      .filter(client => !after || compareBalances(client, after) > 0)
      .sort(compareBalances)
      .slice(0, limit);

  function listOpenInvoices(orgId, {clientId, includedIds, limit}) {
    const invoices = getTable('documents')
      .list({orgId, clientId})
      .filter(
        ({id, balance}) => isPositive(balance) || _.includes(includedIds, id),
      );
    return _.sortBy(invoices, ['date', 'id'])
      .slice(0, limit)
      .map(invoice =>
        addCreditedTaxable(
          getTable('documents'),
          _.pick(invoice, OPEN_INVOICE_FIELDS),
        ),
      );
  }

  return {
    receivables: {
      sumBalancesByAge,
      listOpenInvoices,
      listClientBalances,
    },
  };
}
