import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import _ from 'lodash';
import {signIn} from '../support/accounts.js';
import {readPdf} from '../support/pdf.js';
import {
  omitNewFields,
  readFixture,
  startUpgradedServer,
} from '../support/upgrade.js';

// What release 1.0.0 returned for the fixture's rows, by path.
const expectedResponses = JSON.parse(await readFixture('schema024.json'));

describe('a database filled by release 1.0.0', () => {
  let server;
  let admin;

  before(async () => {
    server = await startUpgradedServer('024');
    admin = await signIn(server, {email: 'owner2@firm.example'});
  });

  after(() => server?.stop());

  for (const [path, expected] of Object.entries(expectedResponses)) {
    it(`returns the same figures from ${path}`, async () => {
      assert.deepEqual(
        omitNewFields(await admin.get(path), expected),
        expected,
      );
    });
  }

  it('prints every numbered document', async () => {
    const {items} = await admin.get('/documents?limit=200');

    for (const {id, number} of _.reject(
      _.filter(items, 'number'),
      'isImported',
    )) {
      const {text} = await readPdf(await admin.get(`/documents/${id}/pdf`));
      assert.ok(text.includes(number), number);
    }
  });
});
