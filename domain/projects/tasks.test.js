import assert from 'node:assert/strict';
import {it} from 'node:test';
import {sortByUrgency} from './tasks.js';

it('sorts by due date, then priority, with undated tasks last', () => {
  const expected = [
    {dueDate: '2027-01-05', priority: 'low'},
    {dueDate: '2027-01-07', priority: 'high'},
    {dueDate: '2027-01-07', priority: 'normal'},
    {dueDate: null, priority: 'high'},
  ];

  assert.deepEqual(sortByUrgency([...expected].reverse()), expected);
});
