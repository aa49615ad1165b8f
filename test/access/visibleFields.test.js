import assert from 'node:assert/strict';
import {after, before, it} from 'node:test';
import {runSql} from '../support/database.js';
import {uncheckedOrigins} from '../support/openApi.js';
import {describePostgres} from '../support/suites.js';
import {createCompany} from './support/company.js';
import {sendSample} from './support/requests.js';
import {POLICY_ROUTES} from './support/routes.js';

const NEW_VALUE = 'value of a new column';
const ROUTES_WITHOUT_RECORDS = ['GET /health', 'GET /openapi.json'];

const MEMBER_ROUTES = POLICY_ROUTES.filter(
  ({name, allowedCallers, changesCaller}) =>
    allowedCallers.includes('projectMember') &&
    !changesCaller &&
    !ROUTES_WITHOUT_RECORDS.includes(name),
);

async function addColumnToEveryTable(server) {
  const tables = await runSql(
    server,
    `SELECT table_name AS name FROM information_schema.columns JOIN pg_tables ON tablename = table_name
     WHERE table_schema = 'public' AND column_name = 'org_id' UNION SELECT 'organisations'`,
  );
  for (const {name} of tables) {
    await runSql(
      server,
      `ALTER TABLE ${name} ADD COLUMN new_column text DEFAULT '${NEW_VALUE}'`,
    );
  }
}

describePostgres('a new column', server => {
  let company;

  before(async () => {
    uncheckedOrigins.add(server.url);
    await addColumnToEveryTable(server);
    company = await createCompany(server);
  });

  after(() => uncheckedOrigins.delete(server.url));

  it('reaches an admin', async () => {
    const {admin} = company;

    assert.equal(
      (await admin.get(`/members/${admin.member.id}`)).newColumn,
      NEW_VALUE,
    );
  });

  for (const route of MEMBER_ROUTES) {
    it(`does not reach a member through ${route.name}`, async () => {
      const {ok, bytes} = await sendSample(
        server,
        route,
        company.projectMember,
        await route.createSample(company),
      );

      assert.deepEqual([ok, bytes.includes(NEW_VALUE)], [true, false]);
    });
  }

  it('does not reach a member in a conflict', () =>
    assert.rejects(
      company.projectMember.patch('/profile', {
        name: 'Ishaan',
        expectedVersion: 1000,
      }),
      ({params}) =>
        params.record.id &&
        !params.record.newColumn &&
        !('hourlyCost' in params.record),
    ));
});
