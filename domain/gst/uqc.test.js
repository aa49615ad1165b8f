import assert from 'node:assert/strict';
import {it} from 'node:test';
import {getUqc} from './uqc.js';

for (const [unit, expected] of [
  ['Nos.', 'NOS'],
  ['piece', 'PCS'],
  ['kg', 'KGS'],
  ['MT', 'MTS'],
  ['Mtrs', 'MTR'],
  ['metre', 'MTR'],
  ['Liters', 'LTR'],
  ['sq. ft.', 'SQF'],
  ['m²', 'SQM'],
  ['gross', 'GRS'],
  ['gr', 'GMS'],
  ['GRS', 'GRS'],
  ['TB', 'OTH'],
  ['hour', 'OTH'],
  ['किलो', 'OTH'],
  [null, 'OTH'],
]) {
  it(`maps the goods unit ${unit} to ${expected}`, () => {
    assert.equal(getUqc({hsnSac: '4802', unit}), expected);
  });
}
