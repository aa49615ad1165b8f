import _ from 'lodash';

// Base64 adds a third, and many mail servers refuse a message above 25 MB.
const MAX_MAILED_BYTES = 15 * 1024 * 1024;

/** Splits the files of `expenses` into those that go with their invoice's mail, smallest first, and those that do not fit. */
export function selectMailedBills(expenses) {
  const bills = {mailed: [], omitted: []};
  let totalBytes = 0;
  for (const file of _.sortBy(_.flatMap(expenses, 'attachments'), 'size')) {
    totalBytes += file.size;
    bills[totalBytes <= MAX_MAILED_BYTES ? 'mailed' : 'omitted'].push(file);
  }
  return bills;
}
