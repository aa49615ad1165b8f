import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  buildGridRows,
  findFirstStop,
  isEmptyWeekday,
  isTypeable,
  listCells,
} from './grid.js';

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

const entry = buildEntry('App', 'Logo');
const buildCells = entries => listCells(buildGridRows(entries, entry.date));

for (const [name, entries, expected] of [
  ['no entry', [], true],
  ['one entry with a note', [{...entry, note: 'Call'}], true],
  ['two entries', [entry, entry], false],
  ['a running timer', [{...entry, minutes: null}], false],
  ['billed time', [{...entry, billed: true}], false],
]) {
  test(`isTypeable is ${expected} for a cell with ${name}`, () => {
    assert.equal(isTypeable({entries}), expected);
  });
}

test("the stop after Friday is the next row's Monday", () => {
  const cells = buildCells([entry, buildEntry('App', 'Sitemap')]);

  assert.equal(findFirstStop(cells.slice(5)), cells[7]);
});

test('a weekend day with time is a stop', () => {
  const cells = buildCells([{...entry, date: '2027-01-10'}]);

  assert.equal(findFirstStop(cells.slice(5)).date, '2027-01-10');
});

test('a fill leaves out the weekend and days with time', () => {
  assert.deepEqual(
    buildCells([entry])
      .filter(isEmptyWeekday)
      .map(cell => cell.date),
    ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-08'],
  );
});
