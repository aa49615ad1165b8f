import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {getGstinStateCode, hasValidCheckCharacter} from './gstin.js';
import {getStateTaxLabel, STATE_CODES} from './states.js';

describe('hasValidCheckCharacter', () => {
  for (const gstin of ['27AAPFU0939F1ZV', '29AAGCB7383J1Z4']) {
    it(`accepts ${gstin}`, () =>
      assert.equal(hasValidCheckCharacter(gstin), true));
  }

  it('detects every single mistyped character', () => {
    const gstin = '27AAPFU0939F1ZV';
    const variants = [...gstin].flatMap((original, index) =>
      [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'.replace(original, '')].map(
        character => gstin.slice(0, index) + character + gstin.slice(index + 1),
      ),
    );

    assert.deepEqual(variants.filter(hasValidCheckCharacter), []);
  });
});

describe('getGstinStateCode', () => {
  it('reads a partly typed GSTIN', () =>
    assert.equal(getGstinStateCode(' 07aa'), '07'));

  it('returns null for an unknown state', () =>
    assert.equal(getGstinStateCode('00AA'), null));
});

describe('getStateTaxLabel', () => {
  it('returns UTGST only for territories without a legislature', () =>
    assert.deepEqual(
      STATE_CODES.filter(code => getStateTaxLabel(code) === 'UTGST'),
      ['04', '26', '31', '35', '38', '97'],
    ));
});
