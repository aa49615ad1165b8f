// Runs outside Jest, whose module loader and globals imitate a phone.
import {seedDemoCompany} from '../../../dev/demo/index.js';
import {LOGINS, OWNER_EMAILS} from '../../../dev/demo/logins.js';
import {signIn} from '../../support/accounts.js';
import {findDemoRecords} from '../../support/demoRecords.js';
import {START_TIME, startTestServer} from '../../support/server.js';

const server = await startTestServer({
  storeKind: 'memory',
  settings: {ownerEmails: OWNER_EMAILS},
});
await seedDemoCompany(server.parts);

const accounts = {};
for (const [name, login] of Object.entries(LOGINS)) {
  const records = await findDemoRecords(await signIn(server, login));
  accounts[name] = {...login, records};
}

process.on('disconnect', () => process.exit());
process.send({url: server.url, time: START_TIME, accounts});
