import _ from 'lodash';
import {MAX_MAILED_BYTES} from '../limits.js';

/** Splits the files of `expenses` into those that go with their invoice's mail, smallest first, and those that do not fit beside `otherFiles`. */
export function selectMailedBills(expenses, otherFiles = []) {
  const bills = {mailed: [], omitted: []};
  let totalBytes = _.sumBy(otherFiles, 'size');
  for (const file of _.sortBy(_.flatMap(expenses, 'attachments'), 'size')) {
    totalBytes += file.size;
    bills[totalBytes <= MAX_MAILED_BYTES ? 'mailed' : 'omitted'].push(file);
  }
  return bills;
}
