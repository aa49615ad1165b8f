import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {redactMember} from './erasure.js';

describe('redactMember', () => {
  it("clears only that member's notes in a nested list", () => {
    const otherEntry = {memberId: 'other', note: 'Call'};
    const response = {
      items: [{memberId: 'leaver', note: 'Clinic'}, otherEntry],
    };

    assert.deepEqual(redactMember(response, 'leaver'), {
      items: [{memberId: 'leaver', note: null}, otherEntry],
    });
  });

  it('replaces only the name that stands beside the id', () => {
    const task = {
      assigneeId: 'leaver',
      assigneeName: 'Meera',
      clientName: 'Meera',
    };

    assert.deepEqual(redactMember(task, 'leaver'), {
      ...task,
      assigneeName: 'Former member',
    });
  });
});
