import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {preventNumberBreaks} from './numbering.js';

describe('preventNumberBreaks', () => {
  it('joins the parts of a document number', () =>
    assert.equal(
      preventNumberBreaks('Issued as INV/26-27/0042'),
      'Issued as INV/\u206026-\u206027/\u20600042',
    ));

  it('leaves other hyphens and slashes unchanged', () =>
    assert.equal(
      preventNumberBreaks('E-mail the HSN/SAC'),
      'E-mail the HSN/SAC',
    ));
});
