import _ from 'lodash';
import {sumMinutes} from './entries.js';

// A "share" is one member's time on a project: `{memberId, minutes, billableMinutes}`.

const sumShares = shares => ({
  minutes: _.sumBy(shares, 'minutes'),
  billableMinutes: _.sumBy(shares, 'billableMinutes'),
});

/** Returns a project's time summary, with the largest share first. */
export const summariseShares = shares => ({
  ...sumShares(shares),
  members: _.orderBy(
    _.map(_.groupBy(shares, 'memberId'), (memberShares, memberId) => ({
      memberId,
      ...sumShares(memberShares),
    })),
    ['minutes', 'memberId'],
    'desc',
  ),
});

const sumBillableMinutes = entries => sumMinutes(_.filter(entries, 'billable'));

/** Returns the share that a member gains when the entries `before` become those `after`. */
export const calculateShareChange = (memberId, {before, after}) => ({
  memberId,
  minutes: sumMinutes(after) - sumMinutes(before),
  billableMinutes: sumBillableMinutes(after) - sumBillableMinutes(before),
});

/** The totals are added separately, because `summary.members` may hold only the viewer. */
export const addShare = (summary, share) => ({
  ...sumShares([summary, share]),
  members: summariseShares([...summary.members, share]).members.filter(
    ({minutes}) => minutes > 0,
  ),
});
