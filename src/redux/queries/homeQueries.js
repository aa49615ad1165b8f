import {MAX_PAGE_SIZE} from '@kaambahi/domain/limits';
import {hasUnsubmittedTime} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {createQuery} from '../cache/queries';

/** The status of the return that covers `period`, or null without one. */
export const returnStatus = createQuery({
  name: 'returnStatus',
  dependsOn: ['gstReturns', 'documents', 'organisation'],
  request: (services, period) =>
    period && services.gstReturns.getStatus(period),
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
