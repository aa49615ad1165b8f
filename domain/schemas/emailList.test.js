import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {emailListField} from './emailList.js';

const getError = value =>
  emailListField.safeParse(value).error.issues[0].message;

for (const value of [
  ['asha@firm.in', 'Ravi@Firm.in'],
  'asha@firm.in, ravi@firm.in,',
  'asha@firm.in ravi@firm.in\nASHA@firm.in',
  'Asha Rao <asha@firm.in>; "Kumar, Ravi" <ravi@firm.in>',
  'asha@firm.in, Ravi Kumar <ravi@firm.in>',
]) {
  it(`reads two addresses from ${JSON.stringify(value)}`, () =>
    assert.deepEqual(emailListField.parse(value), [
      'asha@firm.in',
      'ravi@firm.in',
    ]));
}

it('reads a blank value as no address', () =>
  assert.deepEqual(
    [' ', null].map(value => emailListField.parse(value)),
    [[], []],
  ));

it('names the invalid address', () =>
  assert.equal(
    getError('asha@firm.in, ravi@firm'),
    '“ravi@firm” is not an e-mail address.',
  ));

it('refuses an eleventh address', () =>
  assert.equal(
    getError(_.times(11, index => `user${index}@firm.in`)),
    'Copy at most 10 addresses.',
  ));
