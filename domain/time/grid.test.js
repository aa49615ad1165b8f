import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildGridRows} from './grid.js';

const buildEntry = (projectName, taskTitle) => ({
  projectId: projectName,
  projectName,
  taskId: taskTitle,
  taskTitle,
  date: '2027-01-07',
  minutes: 30,
});

test('grid rows are ordered by project, then task', () => {
  const entries = [
    buildEntry('Website', 'Logo'),
    buildEntry('App', 'Sitemap'),
    buildEntry('App', 'checkout'),
  ];

  const rows = buildGridRows(entries, '2027-01-07');

  assert.deepEqual(
    rows.map(row => row.activity.taskTitle),
    ['checkout', 'Sitemap', 'Logo'],
  );
});
