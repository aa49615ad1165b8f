import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {buildStatement, importStatement} from '../support/bank.js';
import {fetchArchive} from '../support/dataExport.js';
import {importFile, sendImport} from '../support/imports.js';
import {START_TIME} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const PAID_INVOICE = ['Number,Client,Date,Balance', 'a-1,Acme,1/12/2026,0'];

describeApi('the record of an import', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  it('says who imported which file, and when', async () => {
    await importStatement(admin, buildStatement([{}]));

    const [record] = (await fetchArchive(admin))['imports.csv'];
    assertFields(record, {
      kind: 'statement',
      file_name: 'statement',
      member_id: admin.member.id,
      created_at: START_TIME,
    });
  });

  it('is not made for a preview', async () => {
    await sendImport(admin, 'invoices', PAID_INVOICE, {dryRun: true});

    assert.deepEqual((await fetchArchive(admin))['imports.csv'], []);
  });

  it('holds each number that it saw, even if an earlier import did too', async () => {
    await importFile(admin, 'invoices', PAID_INVOICE);
    await importFile(admin, 'invoices', PAID_INVOICE);

    const archive = await fetchArchive(admin);
    assert.deepEqual(
      _.sortBy(archive['imported_numbers.csv'], 'import_id').map(row => [
        row.import_id,
        row.number,
      ]),
      _.sortBy(archive['imports.csv'], 'id').map(({id}) => [id, 'A-1']),
    );
    assert.equal(archive['imports.csv'].length, 2);
  });
});
