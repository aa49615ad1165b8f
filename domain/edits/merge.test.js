import assert from 'node:assert/strict';
import {test} from 'node:test';
import _ from 'lodash';
import {mergeEdits} from './merge.js';

const base = {
  name: 'Kaveri',
  phone: null,
  memberIds: ['a', 'b'],
  rates: {a: '10'},
};

const mergeChanges = (mine, theirs, choices) =>
  mergeEdits(
    {base, mine: {...base, ...mine}, theirs: {...base, ...theirs}},
    choices,
  );

test('changes to different fields are both kept', () => {
  const {value} = mergeChanges({name: 'Mine'}, {phone: '123'});

  assert.deepEqual(value, {...base, name: 'Mine', phone: '123'});
});

test('only their change is reported', () => {
  const {changes} = mergeChanges({name: 'Mine'}, {phone: '123'});

  assert.deepEqual(changes, [
    {
      key: 'phone',
      kind: 'field',
      path: ['phone'],
      mine: null,
      theirs: '123',
      isConflict: false,
    },
  ]);
});

test('the same change on both sides is not reported', () => {
  assert.deepEqual(mergeChanges({name: 'New'}, {name: 'New'}).changes, []);
});

test('different changes to one field conflict', () => {
  const {changes} = mergeChanges({name: 'Mine'}, {name: 'Theirs'});

  assert.deepEqual(_.map(changes, 'isConflict'), [true]);
});

for (const side of ['mine', 'theirs']) {
  test(`a conflict takes ${side} when it is chosen`, () => {
    const {value} = mergeChanges(
      {name: 'mine'},
      {name: 'theirs'},
      {name: side},
    );

    assert.equal(value.name, side);
  });
}

test('a list keeps the additions and removals of both sides', () => {
  const {value} = mergeChanges(
    {memberIds: ['b', 'c']},
    {memberIds: ['a', 'd']},
  );

  assert.deepEqual(value.memberIds, ['c', 'd']);
});

test('a map is merged key by key', () => {
  const {value} = mergeChanges({rates: {b: '20'}}, {rates: {a: '10', c: '30'}});

  assert.deepEqual(value.rates, {b: '20', c: '30'});
});

test('my discount amount conflicts with their percentage', () => {
  const {changes} = mergeChanges(
    {discount: '500.00', discountPercent: null},
    {discount: '200.00', discountPercent: '10'},
  );

  assert.deepEqual(
    changes.map(({mine, theirs, isConflict}) => [mine, theirs, isConflict]),
    [['500.00', '10%', true]],
  );
});
