import {matchesFields, matchesRange} from '@kaambahi/domain/listings/listing';
import {sumMoneyBy} from '@kaambahi/domain/money';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import _ from 'lodash';

const sumCosts = rows => ({
  minutes: sumMinutes(rows),
  cost: sumMoneyBy(rows, 'cost'),
});

const sumByProject = (rows, sumRows) =>
  _.map(_.groupBy(rows, 'projectId'), (group, projectId) => ({
    projectId,
    ...sumRows(group),
  }));

export function createCostStores(getTable) {
  const erasedCosts = getTable('erasedCosts');
  const listRows = (tableName, orgId, filter, dateField = 'date') =>
    getTable(tableName)
      .list({orgId})
      .filter(row => matchesFields(row, filter, ['projectId']))
      .filter(row => matchesRange(row[dateField], filter.from, filter.to));

  return {
    costs: {
      // An entry is the finest split, so it needs no `splitDates`.
      sumMinutes: (orgId, filter) =>
        _.filter(listRows('timeEntries', orgId, filter), 'minutes'),
      sumExpenses: (orgId, filter) =>
        _.filter(listRows('expenses', orgId, filter), {status: 'approved'}),
      sumErased: (orgId, filter) =>
        sumByProject(
          listRows('erasedCosts', orgId, filter, 'monthStart'),
          sumCosts,
        ),
      addErased(orgId, monthlyCosts) {
        for (const {projectId, monthStart, ...figures} of monthlyCosts) {
          const key = {orgId, projectId, monthStart};
          const sums = sumCosts([figures, ...erasedCosts.list(key)]);
          erasedCosts.replace(key, {...key, ...sums});
        }
      },
    },
  };
}
