import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {before, it} from 'node:test';
import {DEPENDENT_ACTIONS} from '@kaambahi/domain/dependents';
import _ from 'lodash';
import {ROUTES} from '../../server/routes/index.js';
import {getRouteName} from '../access/support/routes.js';
import {createInvoice} from '../support/billing.js';
import {runSql} from '../support/database.js';
import {createRule} from '../support/recurring.js';
import {describeApi, describePostgres} from '../support/suites.js';
import {createHourlyProject} from '../support/timeBilling.js';
import {CATALOGUE_ACTIONS} from './dependencies/catalogues.js';
import {DOCUMENT_ACTIONS} from './dependencies/documents.js';
import {LEDGER_ACTIONS} from './dependencies/ledger.js';
import {WORK_ACTIONS} from './dependencies/work.js';

/** Maps a route to `{table, references?, name?, createRecord?, body?}`. `name` is its key in DEPENDENT_ACTIONS. */
const ACTIONS = {
  ...CATALOGUE_ACTIONS,
  ...DOCUMENT_ACTIONS,
  ...LEDGER_ACTIONS,
  ...WORK_ACTIONS,
};

// The table behind each id that has no foreign key. Null marks an id of several tables, or of none.
const UNCONSTRAINED_REFERENCES = {
  'billed_time.entry_id': 'time_entries',
  'billed_time.member_id': 'members',
  'billed_time.time_line_id': null,
  'comments.parent_id': null,
  'documents.lines.itemId': 'items',
  'mails.document_ids': 'documents',
  'media.owner_id': null,
  'projects.member_ids': 'members',
  'recurring_rules.template.lines.itemId': 'items',
  'recurring_rules.template.projectId': 'projects',
  'reminders.invoice_ids': 'documents',
  'time_entries.member_id': 'members',
  'timesheet_weeks.approved_project_ids': 'projects',
};

const ENDING_PATH =
  /\/(archive|cancel|decline|dismiss|end|ignore|revise|revoke|unapply|undo|void|withdraw)$/;
const ENDING_CHANGES = [
  {archived: true},
  {active: false},
  {status: 'archived'},
];

const endsRecord = ({method, path, body}) =>
  method === 'delete' ||
  ENDING_PATH.test(path) ||
  (method === 'patch' &&
    ENDING_CHANGES.some(changes =>
      _.isMatch(body.safeParse(changes).data, changes),
    ));

const texts = JSON.parse(
  await readFile(
    new URL('../../src/translations/en/dependents.json', import.meta.url),
  ),
);

/** Maps each column that holds ids to its table, or to undefined if that is not known. */
async function loadReferences(server) {
  const columns = await runSql(
    server,
    `SELECT t.relname || '.' || a.attname AS reference, k.confrelid::regclass::text AS target
     FROM pg_class t JOIN pg_attribute a ON a.attrelid = t.oid
     LEFT JOIN pg_constraint k ON k.conrelid = t.oid AND k.contype = 'f' AND a.attnum = ANY(k.conkey)
     WHERE t.relnamespace = 'public'::regnamespace AND t.relkind = 'r'
       AND a.attname NOT IN ('id', 'org_id')
       AND (k.oid IS NOT NULL OR a.atttypid IN ('uuid'::regtype, 'uuid[]'::regtype))`,
  );
  return {
    ...Object.fromEntries(
      columns.map(({reference, target}) => [reference, target ?? undefined]),
    ),
    ...UNCONSTRAINED_REFERENCES,
  };
}

describePostgres('the list of dependencies', server => {
  let tablesByReference;

  before(async () => {
    tablesByReference = await loadReferences(server);
  });

  const listReferencesTo = table =>
    Object.keys(_.pickBy(tablesByReference, target => target === table));

  it('has every route that cancels, archives or deletes a record', () => {
    assert.deepEqual(
      _.xor(ROUTES.filter(endsRecord).map(getRouteName), Object.keys(ACTIONS)),
      [],
    );
  });

  it('knows the table behind every id column', () => {
    assert.deepEqual(listReferencesTo(undefined), []);
  });

  for (const [routeName, {table, references}] of Object.entries(ACTIONS)) {
    it(`has a treatment by ${routeName} for every reference to ${table}`, () => {
      assert.deepEqual(_.xor(listReferencesTo(table), _.keys(references)), []);
    });
  }
});

describeApi('dependent records', server => {
  function defineTest(
    routeName,
    reference,
    {kind, code, addDependent, assertResult},
  ) {
    const {name, createRecord, body} = ACTIONS[routeName];
    const [method, path] = routeName.split(' ');

    async function createRecords() {
      const team = await createHourlyProject(server);
      const record = await createRecord(team);
      const dependent = await addDependent?.(team, record);
      const runAction = () =>
        team.admin[method.toLowerCase()](path.replace(':id', record.id), body);
      return {team, record, dependent, runAction};
    }

    if (kind) {
      it(`${routeName} first names ${reference} as ${kind}`, async () => {
        const {resource, kinds} = DEPENDENT_ACTIONS[name];
        const {team, record} = await createRecords();

        const {items} = await team.admin.get(
          `/${resource}/${record.id}/dependents`,
        );

        const shownItems = items.filter(
          item => kinds.includes(item.kind) && texts[name][item.kind],
        );
        assert.equal(_.find(shownItems, {kind})?.records.length, 1);
      });
    } else if (code) {
      it(`${routeName} is refused because of ${reference}`, async () => {
        const {runAction} = await createRecords();

        await assert.rejects(runAction(), {code});
      });
    } else if (assertResult) {
      it(`${routeName} updates ${reference}`, async () => {
        const {team, dependent, runAction} = await createRecords();

        await runAction();

        await assertResult(team, dependent);
      });
    }
  }

  for (const [routeName, {references = {}}] of Object.entries(ACTIONS)) {
    for (const [reference, treatments] of Object.entries(references)) {
      _.castArray(treatments).forEach(treatment =>
        defineTest(routeName, reference, treatment),
      );
    }
  }

  it("lists no finished record, and none of another project's", async () => {
    const {admin, project, addTask} = await createHourlyProject(server);
    await addTask({status: 'done'});
    await createInvoice(admin, {projectId: project.id});
    await createRule(admin);

    assert.deepEqual(
      (await admin.get(`/projects/${project.id}/dependents`)).items,
      [],
    );
  });
});
