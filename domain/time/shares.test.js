import assert from 'node:assert/strict';
import {it} from 'node:test';
import {addShare, calculateShareChange} from './shares.js';

const SUMMARY = {
  minutes: 600,
  billableMinutes: 500,
  members: [{memberId: 'meera', minutes: 60, billableMinutes: 60}],
};
const ENTRY = {minutes: 60, billable: true};

const applyEdit = (before, after) =>
  addShare(SUMMARY, calculateShareChange('meera', {before, after}));

it("keeps other members' hidden time in the totals", () => {
  assert.deepEqual(applyEdit([], [ENTRY]), {
    minutes: 660,
    billableMinutes: 560,
    members: [{memberId: 'meera', minutes: 120, billableMinutes: 120}],
  });
});

it('counts only the difference of an edited entry', () => {
  const {minutes, billableMinutes} = applyEdit(
    [ENTRY],
    [{minutes: 90, billable: false}],
  );

  assert.deepEqual([minutes, billableMinutes], [630, 440]);
});

it('drops a member whose last entry is deleted', () => {
  assert.deepEqual(applyEdit([ENTRY], []).members, []);
});
