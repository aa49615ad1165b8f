import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import _ from 'lodash';
import {runSql} from '../support/database.js';
import {createDeployment} from './support/deployment.js';
import {runWorkload} from './support/workload.js';

const SIZE =
  process.env.FAULT_TEST_SIZE === 'full'
    ? {callerCount: 50, roundCount: 20}
    : {callerCount: 10, roundCount: 5};
const INVOICE_COUNT = SIZE.callerCount * SIZE.roundCount;

const mapFieldById = (records, field) =>
  _.mapValues(_.keyBy(records, 'id'), field);

const listExpectedNumbers = yearLabel =>
  _.times(
    INVOICE_COUNT / 2,
    index => `INV/${yearLabel}/${_.padStart(index + 1, 4, '0')}`,
  );

describe(`${INVOICE_COUNT} invoices on two servers under injected faults`, () => {
  let deployment;
  let results;
  let counts;

  before(
    async () => {
      deployment = await createDeployment();
      ({results, counts} = await runWorkload(deployment, SIZE));
    },
    {timeout: 840_000},
  );

  after(() => deployment.stop());

  it('interrupts requests with both 503s and lost connections', t => {
    t.diagnostic(JSON.stringify(counts));

    assert.ok(counts.unavailable > 0);
    assert.ok(counts.disconnected > 0);
  });

  it('numbers each financial year from 1 to N', async () => {
    const rows = await runSql(
      deployment,
      'SELECT number FROM documents ORDER BY date, number',
    );

    assert.deepEqual(
      _.map(rows, 'number'),
      ['24-25', '25-26'].flatMap(listExpectedNumbers),
    );
  });

  it('stores each invoice under its acknowledged number', async () => {
    const rows = await runSql(deployment, 'SELECT id, number FROM documents');

    assert.deepEqual(
      mapFieldById(rows, 'number'),
      mapFieldById(_.map(results, 'invoice'), 'number'),
    );
  });

  it('stores exactly the acknowledged payments', async () => {
    const rows = await runSql(deployment, 'SELECT id, amount FROM allocations');

    assert.deepEqual(
      mapFieldById(rows, 'amount'),
      mapFieldById(_.flatMap(results, 'payments'), 'amount'),
    );
  });

  it('leaves every invoice paid in full', async () => {
    const rows = await runSql(
      deployment,
      'SELECT DISTINCT status, amount_paid FROM documents',
    );

    assert.deepEqual(rows, [{status: 'paid', amount_paid: '2360.00'}]);
  });

  it('gives both copies of a request the same response', () => {
    for (const [first, second] of _.flatMap(results, 'responsePairs')) {
      assert.deepEqual(first, second);
    }
  });
});
