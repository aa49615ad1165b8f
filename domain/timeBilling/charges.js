import _ from 'lodash';
import {isForeign} from '../currencies.js';
import {calculateTimeAmount} from '../documents/totals.js';
import {isPositive, sumMoney} from '../money.js';
import {isProjectMember} from '../projects/access.js';
import {isHourly} from '../projects/billingTypes.js';
import {sumMinutes} from '../time/entries.js';
import {formatDateRange} from '../time/formats.js';
import {formatWorkers} from './lineNames.js';
import {toHourQuantity} from './timeLines.js';

// "Work" is a list of time entries, or of their sums, each with `memberId`, `taskId`, `minutes`
// and the member's default `billingRate`. A "charge" is the part of it that one invoice line bills.

const GROUPINGS = {
  task: {idField: 'taskId', titleField: 'taskTitle'},
  person: {idField: 'memberId', titleField: 'memberName'},
  single: {},
};

export const GROUPING_NAMES = Object.keys(GROUPINGS);
export const DEFAULT_GROUPING = 'task';

/** Returns null if neither the member nor the project has a rate. A member's default rate is in rupees. */
const getHourlyRate = (project, {memberId, billingRate}) =>
  project.memberRates[memberId] ??
  project.hourlyRate ??
  (isForeign(project) ? null : billingRate) ??
  null;

/** Returns by member id the rates that apply in place of the project's: its own for a member, or the defaults of `members`. */
export function listPersonalRates(project, members) {
  if (!isHourly(project)) {
    return {};
  }
  const defaultRates = members
    .filter(
      member => isProjectMember(member, project) && project.hourlyRate === null,
    )
    .map(({id, billingRate}) => [id, getHourlyRate(project, {billingRate})]);
  return {
    ..._.pickBy(Object.fromEntries(defaultRates)),
    ...project.memberRates,
  };
}

export const hasRates = (project, work) =>
  work.every(item => getHourlyRate(project, item) !== null);

export const isChargeable = (project, item) =>
  isPositive(getHourlyRate(project, item) ?? 0);

function listUnsortedCharges(project, work, groupBy) {
  const {idField, titleField} = GROUPINGS[groupBy];
  const groups = _.groupBy(
    work,
    item => `${item[idField]} ${getHourlyRate(project, item)}`,
  );
  const charges = _.map(groups, (group, key) => ({
    key,
    title: group[0][titleField] ?? null,
    unitPrice: getHourlyRate(project, group[0]),
    minutes: sumMinutes(group),
    work: group,
  }));
  return _.filter(charges, 'unitPrice');
}

/**
 * A line has one rate, so a group with several rates becomes a charge for each, with `isSplit`.
 * Work without a rate is left out. A charge's `title` may be null.
 */
export function groupCharges(project, work, groupBy) {
  const charges = _.sortBy(listUnsortedCharges(project, work, groupBy), [
    ({title}) => title?.toLowerCase(),
    ({unitPrice}) => -unitPrice,
    'key',
  ]);
  const countsByTitle = _.countBy(charges, 'title');
  return charges.map(charge => ({
    ...charge,
    isSplit: countsByTitle[charge.title] > 1,
  }));
}

export const sumCharges = charges => sumMoney(charges.map(calculateTimeAmount));

/** Values `work` before tax, to the paisa of a draft with the default grouping. Hours without a rate count as zero. */
export const calculateWorkValue = (project, work) =>
  sumCharges(listUnsortedCharges(project, work, DEFAULT_GROUPING));

function formatPeriod(entries) {
  const dates = _.map(entries, 'date');
  return formatDateRange(_.min(dates), _.max(dates));
}

function formatDescription(project, {title, isSplit, work}) {
  const period = formatPeriod(work);
  return _.compact([
    title ?? project.name,
    title ? `${project.name}, ${period}` : period,
    isSplit && formatWorkers(work),
  ]).join('\n');
}

/** `charge.work` must be time entries, whose dates the description gives. */
export const buildTimeLine = (project, charge) => ({
  itemId: null,
  description: formatDescription(project, charge),
  unit: 'hour',
  qty: toHourQuantity(charge.minutes),
  minutes: charge.minutes,
  unitPrice: charge.unitPrice,
});
