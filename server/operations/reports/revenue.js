import {formatMonth} from '@kaambahi/domain/dateFormats';
import {listMonths} from '@kaambahi/domain/dateRanges';
import {sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';

const summariseRevenue = rows => ({
  invoiceCount: _.sumBy(rows, 'invoiceCount'),
  revenue: sumMoneyBy(rows, 'revenue'),
  billed: sumMoneyBy(rows, 'billed'),
});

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
    Invoices: row => row.invoiceCount,
    'Revenue before tax (INR)': row => row.revenue,
    'Billed with tax (INR)': row => row.billed,
  },
};
