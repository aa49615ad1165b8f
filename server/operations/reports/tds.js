import {sumMoneyBy} from '@kaambahi/domain/money';
import {getTaxQuarter} from '@kaambahi/domain/payments/taxQuarters';
import _ from 'lodash';

const summariseTds = rows => ({
  tds: sumMoneyBy(rows, 'tds'),
  received: sumMoneyBy(rows, 'received'),
  paymentCount: _.sumBy(rows, 'paymentCount'),
});

/** Largest deduction first. */
function summariseClients(rows) {
  const clients = _.map(_.groupBy(rows, 'id'), clientRows => {
    const [{id, name, gstin}] = clientRows;
    return {id, name, gstin, ...summariseTds(clientRows)};
  });
  return _.sortBy(clients, [client => -Number(client.tds), 'name', 'id']);
}

function summariseQuarters(rows) {
  const getQuarterKey = _.memoize(date => JSON.stringify(getTaxQuarter(date)));
  const rowsByQuarter = _.groupBy(_.sortBy(rows, 'date'), ({date}) =>
    getQuarterKey(date),
  );
  return _.map(rowsByQuarter, quarterRows => ({
    ...getTaxQuarter(quarterRows[0].date),
    ...summariseTds(quarterRows),
    clients: summariseClients(quarterRows),
  }));
}

export const tdsReport = {
  async getFigures({store, orgId}, range) {
    const rows = await store.tds.sumByClientAndQuarter(orgId, range);
    return {
      totals: summariseTds(rows),
      quarters: summariseQuarters(rows),
      clients: summariseClients(rows),
    };
  },

  listCsvRows: ({quarters, totals}) => [
    ...quarters.flatMap(({taxYear, quarter, clients}) =>
      clients.map(client => ({...client, period: `Q${quarter} ${taxYear}`})),
    ),
    {...totals, period: 'Total'},
  ],

  csvColumns: {
    Quarter: row => row.period,
    Client: row => row.name,
    GSTIN: row => row.gstin,
    Payments: row => row.paymentCount,
    'Received (INR)': row => row.received,
    'TDS (INR)': row => row.tds,
  },
};
