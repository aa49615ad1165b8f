import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {getFullAddress, guessLocation} from './addresses.js';

describe('getFullAddress', () => {
  const location = {city: 'Mysuru', pinCode: '570001'};

  it('appends the city and the PIN code', () =>
    assert.equal(
      getFullAddress({address: '4 Lake Road', ...location}),
      '4 Lake Road\nMysuru 570001',
    ));

  it('does not repeat them', () =>
    assert.equal(
      getFullAddress({
        billingAddress: '4 Lake Road, MYSURU 570 001',
        ...location,
      }),
      '4 Lake Road, MYSURU 570 001',
    ));
});

describe('guessLocation', () => {
  for (const [address, city, pinCode] of [
    ['4 Lake Road\nMysuru 570001', 'Mysuru', '570001'],
    ['4 Lake Road, Mysuru, Karnataka - 570 001, India', 'Mysuru', '570001'],
    ['9 Janpath, Connaught Place, New Delhi 110001', 'New Delhi', '110001'],
    ['4 Lake Road 570001', '', '570001'],
    ['4 Lake Road, Mysuru', '', ''],
    [null, '', ''],
  ]) {
    it(`reads ${JSON.stringify(address)}`, () =>
      assert.deepEqual(guessLocation(address), {city, pinCode}));
  }
});
