import _ from 'lodash';

/** Returns each rate that differs, with null for one that was removed. */
const diffRates = (previousRates, rates) =>
  _.omitBy(
    {..._.mapValues(previousRates, () => null), ...rates},
    (rate, memberId) => rate === previousRates[memberId],
  );

/** Replaces `memberIds` and `memberRates` by their differences from `project`. */
export const toRelativeChanges = (
  project,
  {memberIds, memberRates, ...changes},
) => ({
  ...changes,
  ...(memberIds && {
    addMemberIds: _.difference(memberIds, project.memberIds),
    removeMemberIds: _.difference(project.memberIds, memberIds),
  }),
  ...(memberRates && {
    changeMemberRates: diffRates(project.memberRates, memberRates),
  }),
});

/** Replaces those differences by the `memberIds` and `memberRates` that they give `project`. */
export function toAbsoluteChanges(
  project,
  {addMemberIds, removeMemberIds, changeMemberRates, ...changes},
) {
  const {memberIds, memberRates} = {...project, ...changes};
  return {
    ...changes,
    memberIds: _.difference(_.union(memberIds, addMemberIds), removeMemberIds),
    memberRates: {...memberRates, ...changeMemberRates},
  };
}
