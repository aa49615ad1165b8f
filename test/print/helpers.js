import assert from 'node:assert/strict';
import {readPdf} from './readPdf.js';
import {renderDocument} from './fixtures.js';

/** Renders a document and reads it back. */
export const printDocument = async (overrides, logo) =>
  readPdf(await renderDocument(overrides, logo));

export function assertIncludes(text, ...expectedParts) {
  for (const expected of expectedParts) {
    assert.ok(text.includes(expected), `Expected "${expected}" in: ${text}`);
  }
}
