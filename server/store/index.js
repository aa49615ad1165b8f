import {createClientStore} from './clients.js';
import {createCounterStore} from './counters.js';
import {createDatabase, runTransaction} from './database.js';
import {createDocumentStore} from './documents.js';
import {createHistoryStore} from './history.js';
import {createIdempotencyKeyStore} from './idempotencyKeys.js';
import {createItemStore} from './items.js';
import {createMailStore} from './mails.js';
import {createMediaStore} from './media.js';
import {createMemberStore} from './members.js';
import {createOrganisationStore} from './organisations.js';
import {createPaymentStore} from './payments.js';
import {createSessionStore} from './sessions.js';
import {createSignInCodeStore} from './signInCodes.js';
import {createUserStore} from './users.js';

const createSubjectStores = db => ({
  // Lets the job queue insert within the caller's transaction.
  connection: db.connection,
  clients: createClientStore(db),
  counters: createCounterStore(db),
  documents: createDocumentStore(db),
  history: createHistoryStore(db),
  idempotencyKeys: createIdempotencyKeyStore(db),
  items: createItemStore(db),
  mails: createMailStore(db),
  media: createMediaStore(db),
  members: createMemberStore(db),
  organisations: createOrganisationStore(db),
  payments: createPaymentStore(db),
  sessions: createSessionStore(db),
  signInCodes: createSignInCodeStore(db),
  users: createUserStore(db),
});

export function createPostgresStore(pool) {
  const db = createDatabase(pool);
  return {
    ...createSubjectStores(db),
    checkConnection: () => db.execute('SELECT 1'),
    close: () => pool.end(),
    runTransaction: work =>
      runTransaction(pool, transaction =>
        work(createSubjectStores(transaction)),
      ),
  };
}
