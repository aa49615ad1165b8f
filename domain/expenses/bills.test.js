import assert from 'node:assert/strict';
import {it} from 'node:test';
import {selectMailedBills} from './bills.js';

const buildFile = megabytes => ({size: megabytes * 1024 * 1024});

it('omits the largest bills once a mail would carry more than 15 MB', () => {
  const expenses = [
    {attachments: [buildFile(10), buildFile(1)]},
    {attachments: [buildFile(9)]},
  ];

  assert.deepEqual(selectMailedBills(expenses), {
    mailed: [buildFile(1), buildFile(9)],
    omitted: [buildFile(10)],
  });
});
