import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getDocumentFileName} from '@kaambahi/domain/print/fileName';
import {buildDocument} from './fixtures.js';

for (const [overrides, expected] of [
  [{}, 'Invoice-INV-26-27-0042-Kaveri-Foods-LLP.pdf'],
  [{type: 'quote', number: null}, 'Proposal-Draft-Kaveri-Foods-LLP.pdf'],
  [{buyer: {name: '../"Cafés"\r\n'}}, 'Invoice-INV-26-27-0042-Cafes.pdf'],
  [
    {status: 'cancelled', buyer: {name: 'कमल'}},
    'Cancelled-Invoice-INV-26-27-0042.pdf',
  ],
]) {
  test(`getDocumentFileName returns ${expected}`, () => {
    assert.equal(getDocumentFileName(buildDocument(overrides)), expected);
  });
}
