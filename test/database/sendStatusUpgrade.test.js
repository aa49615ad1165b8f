import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import _ from 'lodash';
import {signIn} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {startUpgradedServer} from '../support/upgrade.js';

const MAILED_NUMBER = 'INV/26-27/0001';

// 20:00 UTC is on the next day in India.
const INSERT_SENT_MAIL = `
  INSERT INTO mails (id, org_id, recipient, subject, text, html, document_ids, status, created_at)
  SELECT gen_random_uuid(), org_id, 'ap@client.example', '', '', '', ARRAY[id], 'sent', '2026-04-01T20:00Z'
  FROM documents WHERE number = '${MAILED_NUMBER}'`;

describe('the invoices of release 1.0.0', () => {
  let server, admin;

  before(async () => {
    server = await startUpgradedServer('024', INSERT_SENT_MAIL);
    admin = await signIn(server, {email: 'owner2@firm.example'});
  });

  after(() => server?.stop());

  it('show as sent from the day of their first mail', async () => {
    const {items} = await admin.get('/documents?limit=200');

    assertFields(_.find(items, {number: MAILED_NUMBER}), {
      sendStatus: 'emailed',
      sentDate: '2026-04-02',
    });
  });

  it('are never listed as not sent', async () => {
    assert.deepEqual((await admin.get('/documents?notSent=true')).items, []);
  });
});
