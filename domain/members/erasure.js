import _ from 'lodash';

export const DELETION_STATUSES = ['pending', 'done'];

/** How long an admin can withdraw a deletion request. */
export const WITHDRAWAL_DAYS = 7;

export const ERASED_MEMBER_FIELDS = {
  userId: null,
  name: 'Former member',
  email: null,
  hourlyCost: null,
  earlierCosts: [],
  billingRate: null,
};

export const isErased = member => member.userId === null;

function getRedactedFields(record, memberId) {
  // A copied name stands beside its id, as `authorName` does beside `authorId`.
  const nameFields = Object.keys(record)
    .filter(field => field.endsWith('Id') && record[field] === memberId)
    .map(field => [field.replace(/Id$/, 'Name'), ERASED_MEMBER_FIELDS.name]);
  const fields = {
    ...Object.fromEntries(nameFields),
    ...(record.id === memberId && ERASED_MEMBER_FIELDS),
    ...(record.memberId === memberId && {note: null}),
  };
  return _.pick(fields, Object.keys(record));
}

/** Returns a copy of the JSON `value` without the personal fields of `memberId`. */
export function redactMember(value, memberId) {
  if (Array.isArray(value)) {
    return value.map(element => redactMember(element, memberId));
  }
  if (!_.isPlainObject(value)) {
    return value;
  }
  return {
    ..._.mapValues(value, field => redactMember(field, memberId)),
    ...getRedactedFields(value, memberId),
  };
}
