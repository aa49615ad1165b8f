import {formatMonth} from '@kaambahi/domain/dateFormats';
import {listMonths} from '@kaambahi/domain/dateRanges';
import {sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';

const summariseRevenue = rows => ({
  invoiceCount: _.sumBy(rows, 'invoiceCount'),
  revenue: sumMoneyBy(rows, 'revenue'),
  billed: sumMoneyBy(rows, 'billed'),
});

const FIGURE_COLUMNS = {
  Invoices: row => row.invoiceCount,
  'Revenue before tax (INR)': row => row.revenue,
  'Billed with tax (INR)': row => row.billed,
};

export const revenueReport = {
  async getFigures({store, orgId}, range) {
    const rows = await store.reports.sumRevenueByMonth(orgId, range);
    const rowsByMonth = _.groupBy(rows, 'month');
    return {
      totals: summariseRevenue(rows),
      months: listMonths(range).map(month => ({
        month,
        ...summariseRevenue(rowsByMonth[month] ?? []),
      })),
    };
  },

  listCsvRows: ({months, totals}) => [...months, totals],

  csvColumns: {
    Month: row => (row.month ? formatMonth(row.month) : 'Total'),
    ...FIGURE_COLUMNS,
  },
};

export const clientsReport = {
  async getFigures({store, orgId}, range) {
    const clients = await store.reports.sumRevenueByClient(orgId, range);
    return {
      totals: summariseRevenue(clients),
      clients: _.sortBy(clients, [({revenue}) => -revenue, 'name']),
    };
  },

  listCsvRows: ({clients, totals}) => [...clients, totals],

  csvColumns: {Client: row => row.name ?? 'Total', ...FIGURE_COLUMNS},
};
