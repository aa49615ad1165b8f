import {getMonthRange} from '@kaambahi/domain/calendar';
import {getMonth} from '@kaambahi/domain/gst/periods';
import _ from 'lodash';

/** Files every month with an invoice, except this month and the last. */
export async function seedGstReturns({team: {admin}, invoices, today}) {
  const lastMonth = getMonth(getMonthRange(today, -1).from);
  const months = _.uniq(invoices.map(({date}) => getMonth(date)));
  for (const month of months.filter(candidate => candidate < lastMonth)) {
    const nextMonth = getMonthRange(`${month}-01`, 1);
    await admin.callRoute(
      'post /gst/gstr1/file',
      {month},
      `${getMonth(nextMonth.from)}-10`,
    );
  }
}
