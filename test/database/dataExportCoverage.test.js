import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import _ from 'lodash';
import {seedDemoCompany} from '../../dev/demo/index.js';
import {LOGINS} from '../../dev/demo/logins.js';
import {EXPORTED_FIELDS} from '../../server/operations/dataExport/index.js';
import {createAdmin, signIn} from '../support/accounts.js';
import {runSql} from '../support/database.js';
import {fetchArchive} from '../support/dataExport.js';
import {describePostgres} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

// Tables and columns that are deliberately not exported, by reason. docs/users/export.md lists them for users.
const OMISSIONS = {
  credentials: [
    'users',
    'sessions',
    'known_devices',
    'sign_in_codes',
    'sso_links',
    'used_id_tokens',
    'pack_links.token',
    'members.user_id',
    'deletion_requests.user_id',
  ],
  linkTokens: [
    'account_links.token',
    'payment_links.token',
    'quote_links.token',
    'mails.text',
    'mails.html',
  ],
  infrastructure: [
    'idempotency_keys',
    'mails.dispatched_at',
    'mails.requeue_count',
    'migrations',
    'rate_limits',
    'socket_io_attachments',
  ],
  privateToMember: ['notifications', 'notification_settings'],
  // Attachments have an archive of their own.
  binaryFiles: [
    'media',
    'organisations.logo_url',
    'organisations.signature_url',
    'documents.pdf_url',
  ],
  copiesOfExportedData: [
    'clients.search_text',
    'comments.client_id',
    'comments.task_id',
    'document_taxes.report_sign',
    'document_taxes.tax_option',
    'documents.search_text',
    'documents.lines',
    'documents.tax_summary',
    'documents.tax_summary_inr',
    'documents.timesheet_names',
    'mails.params',
    'allocations.search_text',
    'receipts.search_text',
    'unbalanced_documents',
    'unbalanced_receipts',
  ],
};

// The table `allocations` is exported as two files.
const FIELDS_BY_TABLE = {
  ...EXPORTED_FIELDS,
  allocations: [...EXPORTED_FIELDS.payments, ...EXPORTED_FIELDS.adjustments],
};
const SOURCES_BY_FILE = {
  payments: "(SELECT * FROM allocations WHERE kind = 'payment') a",
  adjustments: "(SELECT * FROM allocations WHERE kind <> 'payment') a",
};

describePostgres('data export coverage', server => {
  let archive, orgId;

  before(async () => {
    server.parts.settings.ownerEmails.push(LOGINS.admin.email);
    await seedDemoCompany(server.parts);
    // Delivering the demo's mail adds history rows.
    await waitUntil(async () =>
      _.isEmpty(
        await runSql(server, "SELECT id FROM mails WHERE status = 'waiting'"),
      ),
    );
    const admin = await signIn(server, LOGINS.admin);
    orgId = admin.member.orgId;
    archive = await fetchArchive(admin);
  });

  it('exports every table and column, or lists it as omitted', async () => {
    const omittedNames = Object.values(OMISSIONS).flat();
    const columns = await runSql(
      server,
      `SELECT table_name AS table, column_name AS column FROM information_schema.columns
       WHERE table_schema = 'public' AND column_name NOT IN ('org_id', 'version')`,
    );

    const missingNames = columns
      .filter(({table}) => !omittedNames.includes(table))
      .filter(
        ({table, column}) =>
          !FIELDS_BY_TABLE[table]?.includes(_.camelCase(column)),
      )
      .map(({table, column}) => `${table}.${column}`);

    assert.deepEqual(_.difference(missingNames, omittedNames), []);
  });

  it("exports as many rows as each of the demo company's tables has", async () => {
    const tableNames = _.without(
      Object.keys(EXPORTED_FIELDS),
      'organisations',
      'document_lines',
      'mails',
    );
    for (const tableName of tableNames) {
      const [{count}] = await runSql(
        server,
        `SELECT count(*) FROM ${SOURCES_BY_FILE[tableName] ?? tableName} WHERE org_id = $1`,
        [orgId],
      );
      assert.equal(
        archive[`${tableName}.csv`].length,
        Number(count),
        tableName,
      );
    }
  });

  it("exports none of the demo company's rows to another organisation", async () => {
    const otherArchive = await fetchArchive(await createAdmin(server));

    assert.deepEqual(_.pickBy(_.mapValues(otherArchive, 'length')), {
      'organisations.csv': 1,
      'members.csv': 1,
    });
  });
});
