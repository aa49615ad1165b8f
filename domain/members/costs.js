import _ from 'lodash';
import {addDays, getMonthRange} from '../calendar.js';
import {calculateTimeAmount} from '../documents/totals.js';
import {subtractMoney, sumMoney} from '../money.js';
import {sumMinutes} from '../time/entries.js';

// A member's `earlierCosts` are `{before, hourlyCost}`, oldest first. Their own
// `hourlyCost` applies from the last of those dates.

/** Returns null if `member` has no cost on `date`. */
export const getHourlyCost = (member, date) =>
  (member.earlierCosts.find(({before}) => date < before) ?? member).hourlyCost;

/** Returns the cost fields of `member` once `hourlyCost` applies from `from`. A first cost also covers earlier hours. */
export function applyCostChange(member, {hourlyCost, from}) {
  const isFirstCost =
    member.hourlyCost === null && member.earlierCosts.length === 0;
  const previousCost = getHourlyCost(member, addDays(from, -1));
  const keptCosts = member.earlierCosts.filter(({before}) => before < from);
  return {
    hourlyCost,
    earlierCosts:
      isFirstCost || previousCost === hourlyCost
        ? keptCosts
        : [...keptCosts, {before: from, hourlyCost: previousCost}],
  };
}

/** Lists the dates on which the cost of any of `members` changes, in order. */
export const listCostChangeDates = members =>
  _.uniq(_.map(_.flatMap(members, 'earlierCosts'), 'before')).sort();

/** Adds `hourlyCost` to each `{memberId, date}` of `work`. */
export function addHourlyCosts(members, work) {
  const membersById = _.keyBy(members, 'id');
  return work.map(item => ({
    hourlyCost: getHourlyCost(membersById[item.memberId], item.date),
    ...item,
  }));
}

/** Rounds once for each member and cost. Work without `hourlyCost` counts as free. */
export function calculateWorkCost(work) {
  const groups = _.groupBy(
    _.filter(work, 'hourlyCost'),
    ({memberId, hourlyCost}) => `${memberId} ${hourlyCost}`,
  );
  return sumMoney(
    _.map(groups, group =>
      calculateTimeAmount({
        minutes: sumMinutes(group),
        unitPrice: group[0].hourlyCost,
      }),
    ),
  );
}

// Each month is a difference of running totals, so that the months add up to the project's cost exactly.
function splitCostByMonth(work, projectId) {
  const calculateCostUpTo = to =>
    calculateWorkCost(work.filter(({date}) => date <= to));
  const workByMonth = _.groupBy(work, ({date}) => getMonthRange(date).from);
  return _.map(workByMonth, (monthWork, monthStart) => ({
    projectId,
    monthStart,
    minutes: sumMinutes(monthWork),
    cost: subtractMoney(
      calculateCostUpTo(getMonthRange(monthStart).to),
      calculateCostUpTo(addDays(monthStart, -1)),
    ),
  }));
}

/** Returns what the time `entries` of `member` cost, as `{projectId, monthStart, minutes, cost}`. */
export function listMonthlyCosts(member, entries) {
  const work = _.filter(addHourlyCosts([member], entries), 'hourlyCost');
  return _.flatMap(_.groupBy(work, 'projectId'), splitCostByMonth);
}
