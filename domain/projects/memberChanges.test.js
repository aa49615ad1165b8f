import assert from 'node:assert/strict';
import {it} from 'node:test';
import {toAbsoluteChanges, toRelativeChanges} from './memberChanges.js';

const OPENED_PROJECT = {
  memberIds: ['asha', 'meera'],
  memberRates: {asha: '2000.00', meera: '900.00'},
};

const saveForm = (changes, concurrentChanges) =>
  toAbsoluteChanges(
    {...OPENED_PROJECT, ...concurrentChanges},
    toRelativeChanges(OPENED_PROJECT, changes),
  );

it('keeps a member who was added while the form was open', () => {
  const {memberIds} = saveForm(
    {memberIds: ['asha']},
    {memberIds: ['asha', 'meera', 'imran']},
  );

  assert.deepEqual(memberIds, ['asha', 'imran']);
});

it('does not add back a member who was removed while the form was open', () => {
  const {memberIds} = saveForm(
    {memberIds: ['asha', 'meera', 'imran']},
    {memberIds: ['asha']},
  );

  assert.deepEqual(memberIds, ['asha', 'imran']);
});

it('keeps a rate that was changed while the form was open', () => {
  const {memberRates} = saveForm(
    {memberRates: {asha: '2000.00'}},
    {memberRates: {asha: '2500.00', meera: '900.00'}},
  );

  assert.deepEqual(memberRates, {asha: '2500.00', meera: null});
});
