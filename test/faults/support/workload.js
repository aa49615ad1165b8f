import {setTimeout as sleep} from 'node:timers/promises';
import _ from 'lodash';
import {buildLine, createClient} from '../../support/billing.js';
import {runSql} from '../../support/database.js';
import {COMMIT_MESSAGE} from './databaseProxy.js';
import {setUpOrganisation} from './deployment.js';
import {createDuplicatingClient} from './duplicatingClient.js';

const DATES = ['2025-03-31', '2025-04-01'];
// The first fits the ₹2,360 balance twice, so only the Idempotency-Key prevents a duplicate.
const INSTALMENTS = ['1000.00', '1360.00'];
const OUTAGE_MS = 500;
// Acknowledged writes per caller at which a fault starts: during drafting, issuing or paying.
const FAULT_OFFSETS = [1.2, 2.2, 0.2];

async function restartServer({deployment, servers}, index) {
  await servers[index].killProcess();
  // Stops retries to the released port, which another process may bind.
  servers[index] = servers[1 - index];
  servers[index] = await deployment.startServer();
}

const terminateBackends = ({deployment}) =>
  runSql(
    deployment,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );

async function simulateOutage({deployment: {proxy}}) {
  proxy.startOutage();
  await sleep(OUTAGE_MS);
  proxy.endOutage();
}

const FAULTS = [
  cluster => restartServer(cluster, 0),
  cluster => restartServer(cluster, 1),
  simulateOutage,
  terminateBackends,
  ({deployment}) => deployment.proxy.dropAfterQuery(COMMIT_MESSAGE),
];

async function issueAndPayInvoice(api, clientId, date) {
  const drafts = await api.postToAll('/documents', {
    type: 'invoice',
    clientId,
    date,
    lines: [buildLine()],
  });
  const invoiceId = drafts[0].id;
  const invoices = await api.postToAll(`/invoices/${invoiceId}/issue`);
  const paymentPairs = [];
  for (const amount of INSTALMENTS) {
    paymentPairs.push(
      await api.postToAll('/payments', {
        invoiceId,
        amount,
        date,
        method: 'bank',
      }),
    );
  }
  return {
    invoice: invoices[0],
    payments: paymentPairs.map(_.head),
    responsePairs: [drafts, invoices, ...paymentPairs],
  };
}

/** In each round, every caller drafts, issues and pays one invoice while one fault is injected. */
export async function runWorkload(deployment, {callerCount, roundCount}) {
  const servers = await Promise.all(_.times(2, () => deployment.startServer()));
  const admin = await setUpOrganisation(deployment, servers[0]);
  const client = await createClient(admin);
  const api = createDuplicatingClient(servers, admin);

  async function injectFault(roundIndex) {
    const offset = FAULT_OFFSETS[roundIndex % FAULT_OFFSETS.length];
    await api.waitForAcknowledgements(Math.ceil(offset * callerCount));
    await FAULTS[roundIndex % FAULTS.length]({deployment, servers});
  }

  const results = [];
  for (const roundIndex of _.range(roundCount)) {
    const callers = _.times(callerCount, async index => {
      results.push(
        await issueAndPayInvoice(api, client.id, DATES[index % DATES.length]),
      );
    });
    await Promise.all([injectFault(roundIndex), ...callers]);
  }
  return {results, counts: api.counts};
}
