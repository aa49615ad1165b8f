import {getReturnPeriod} from '@kaambahi/domain/gst/periods';
import {getTaxQuarter} from '@kaambahi/domain/ledger/taxQuarters';
import {sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';

const summariseTds = rows => ({
  tds: sumMoneyBy(rows, 'tds'),
  received: sumMoneyBy(rows, 'received'),
  paymentCount: _.sumBy(rows, 'paymentCount'),
});

const buildClientRow = ({id, name, gstin}, {tds, received, paymentCount}) => ({
  id,
  name,
  gstin,
  tds,
  received,
  paymentCount,
});

/** Largest deduction first. */
const sortClients = clients =>
  _.sortBy(clients, [client => -Number(client.tds), 'name', 'id']);

const summariseClients = rows =>
  sortClients(
    _.map(_.groupBy(rows, 'id'), clientRows =>
      buildClientRow(clientRows[0], summariseTds(clientRows)),
    ),
  );

/** Returns the part of `range` that lies in the quarter of `date`. */
function clipToQuarter(range, date) {
  const {from, to} = getReturnPeriod('quarter', date);
  return {from: _.max([from, range.from]), to: _.min([to, range.to])};
}

function summariseQuarters(rows, range) {
  const getQuarterKey = _.memoize(date => JSON.stringify(getTaxQuarter(date)));
  const rowsByQuarter = _.groupBy(_.sortBy(rows, 'date'), ({date}) =>
    getQuarterKey(date),
  );
  return _.map(rowsByQuarter, quarterRows => ({
    ...getTaxQuarter(quarterRows[0].date),
    ...clipToQuarter(range, quarterRows[0].date),
    ...summariseTds(quarterRows),
    clients: sortClients(quarterRows.map(row => buildClientRow(row, row))),
  }));
}

export const tdsReport = {
  async getFigures({store, orgId}, range) {
    const rows = await store.ledger.sumTdsByClientAndQuarter(orgId, range);
    const quarters = summariseQuarters(rows, range);
    return {
      totals: summariseTds(quarters),
      quarters,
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
