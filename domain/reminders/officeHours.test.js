import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {getNextRunDate, isOfficeTime} from './officeHours.js';

// 8 January 2027 is a Friday.
const CASES = [
  {time: '2027-01-08T09:59', isOpen: false, nextRunDate: '2027-01-08'},
  {time: '2027-01-08T10:00', isOpen: true, nextRunDate: '2027-01-09'},
  {time: '2027-01-08T18:00', isOpen: false, nextRunDate: '2027-01-09'},
  {time: '2027-01-09T17:59', isOpen: true, nextRunDate: '2027-01-11'},
  {time: '2027-01-10T09:00', isOpen: false, nextRunDate: '2027-01-11'},
  {time: '2027-01-10T12:00', isOpen: false, nextRunDate: '2027-01-11'},
];

describe('isOfficeTime', () => {
  for (const {time, isOpen} of CASES) {
    it(`is ${isOpen} at ${time} in India`, () => {
      assert.equal(isOfficeTime(`${time}+05:30`), isOpen);
    });
  }
});

describe('getNextRunDate', () => {
  for (const {time, nextRunDate} of CASES) {
    it(`is ${nextRunDate} at ${time} in India`, () => {
      assert.equal(getNextRunDate(`${time}+05:30`), nextRunDate);
    });
  }
});
