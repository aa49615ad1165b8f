import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {applyCostChange, getHourlyCost, listMonthlyCosts} from './costs.js';

const buildMember = (...changes) =>
  changes.reduce(
    (member, [hourlyCost, from]) => applyCostChange(member, {hourlyCost, from}),
    {hourlyCost: null, earlierCosts: []},
  );

const listCosts = (member, dates) =>
  dates.map(date => getHourlyCost(member, date));

it('applies a first cost to earlier hours too', () => {
  const member = buildMember(['600.00', '2027-01-01']);

  assert.equal(getHourlyCost(member, '2020-01-01'), '600.00');
});

it('applies a raise from its date', () => {
  const member = buildMember(
    ['600.00', '2026-04-01'],
    ['700.00', '2027-01-01'],
  );

  assert.deepEqual(listCosts(member, ['2026-12-31', '2027-01-01']), [
    '600.00',
    '700.00',
  ]);
});

it('lets a backdated cost replace the later ones', () => {
  const member = buildMember(
    ['600.00', '2026-04-01'],
    ['7000.00', '2027-01-01'],
    ['700.00', '2026-12-01'],
  );

  assert.deepEqual(member, {
    hourlyCost: '700.00',
    earlierCosts: [{before: '2026-12-01', hourlyCost: '600.00'}],
  });
});

it('keeps no trace of a change that is undone', () => {
  const member = buildMember(
    ['600.00', '2026-04-01'],
    ['700.00', '2027-01-01'],
    ['600.00', '2027-01-01'],
  );

  assert.deepEqual(member.earlierCosts, []);
});

it('keeps the cost of earlier hours when the cost is cleared', () => {
  const member = buildMember(['600.00', '2026-04-01'], [null, '2027-01-01']);

  assert.deepEqual(listCosts(member, ['2026-12-31', '2027-01-01']), [
    '600.00',
    null,
  ]);
});

it('splits a cost into months without losing a paisa', () => {
  const member = {id: 'leaver', ...buildMember(['100.00', '2026-04-01'])};
  const entries = ['2026-10-05', '2026-11-05', '2026-12-05'].map(date => ({
    memberId: 'leaver',
    projectId: 'website',
    date,
    minutes: 20,
  }));

  assert.deepEqual(_.map(listMonthlyCosts(member, entries), 'cost'), [
    '33.33',
    '33.34',
    '33.33',
  ]);
});
