import _ from 'lodash';

const PREFIX = 'Hours of ';
const SEPARATOR = ', ';

// Text that continues a word or adds another, and so makes a different name or a task's title.
const NAME_CONTINUATION = /^ *[\p{L}\p{M}\p{N}]/u;

/** Returns the row of a description that says whose `work` it bills. */
export const formatWorkers = work =>
  PREFIX + _.uniq(_.map(work, 'memberName')).sort().join(SEPARATOR);

function replaceWorker(row, name, replacement) {
  // Padded, so that only a whole name matches, even one that contains the separator.
  const pad = text => `${SEPARATOR}${text}${SEPARATOR}`;
  const names = pad(row.slice(PREFIX.length)).replace(
    pad(name),
    pad(replacement),
  );
  return PREFIX + names.slice(SEPARATOR.length, -SEPARATOR.length);
}

/** Replaces `name` where billing writes one: at the start of `description`, and in its row of workers. */
export function replaceBilledName(description, name, replacement) {
  const isTitle =
    description.startsWith(name) &&
    !NAME_CONTINUATION.test(description.slice(name.length));
  return (isTitle ? description.replace(name, replacement) : description)
    .split('\n')
    .map(row =>
      row.startsWith(PREFIX) ? replaceWorker(row, name, replacement) : row,
    )
    .join('\n');
}
