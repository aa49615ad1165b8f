import {MAX_PAGE_SIZE} from '@kaambahi/domain/limits';
import {hasUnsubmittedTime} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {createQuery} from '../cache/queries';

/** Whether `period`, which may be null, has invoices and is not marked filed. */
export const pendingReturnCheck = createQuery({
  name: 'pendingReturnCheck',
  dependsOn: ['gstReturns', 'documents'],
  async request(services, period) {
    if (!period) {
      return false;
    }
    const [{months}, {totals}] = await Promise.all([
      services.gstReturns.listFiledMonths(),
      services.reports.get('revenue', _.pick(period, ['from', 'to'])),
    ]);
    return !months.includes(_.last(period.months)) && totals.invoiceCount > 0;
  },
});

/** The weeks that `memberIds` left unsubmitted, among the organisation's latest. */
export const abandonedWeeks = createQuery({
  name: 'abandonedWeeks',
  dependsOn: ['timesheetWeeks'],
  async request(services, memberIds) {
    if (memberIds.length === 0) {
      return [];
    }
    const pages = await Promise.all(
      ['open', 'rejected'].map(status =>
        services.timesheetWeeks.list({status, limit: MAX_PAGE_SIZE}),
      ),
    );
    return _.flatMap(pages, 'items').filter(
      week => memberIds.includes(week.memberId) && hasUnsubmittedTime(week),
    );
  },
});

/** The invoices that match `filter`, which is null for a firm without exports. */
export const ageingExports = createQuery({
  name: 'ageingExports',
  dependsOn: ['documents'],
  request: async (services, filter) =>
    filter
      ? (
          await services.documents.list({
            ...filter,
            type: 'invoice',
            limit: MAX_PAGE_SIZE,
          })
        ).items
      : [],
});
