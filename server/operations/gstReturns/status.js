import {
  getReturnDueDate,
  resolveReturnPeriod,
} from '@kaambahi/domain/gst/filing';
import {getPeriodStatus} from '@kaambahi/domain/gst/periods';
import _ from 'lodash';
import {loadFiler} from './records.js';

/** Returns the period, due date and filing status of the return that covers `fields.period`, without building it. */
export async function getReturnStatus(context, fields) {
  const {store, orgId, today} = context;
  const filer = await loadFiler(context);
  const period = resolveReturnPeriod(fields.period, filer);
  const revenueRows = await store.reports.sumRevenueByMonth(orgId, period);
  return {
    period,
    dueDate: getReturnDueDate(period),
    status: getPeriodStatus(period, _.map(filer.filings, 'month'), today),
    invoiceCount: _.sumBy(revenueRows, 'invoiceCount'),
  };
}
