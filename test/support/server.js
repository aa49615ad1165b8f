import argon2 from '@node-rs/argon2';
import pino from 'pino';
import {createMailbox} from '../../dev/mailbox.js';
import {createMemoryParts} from '../../dev/memoryParts.js';
import {createPostgresParts} from '../../server/postgresParts.js';
import {createRuntime} from '../../server/runtime.js';
import {createWorkerPools} from '../../server/workers/index.js';
import {createApiClient} from './apiClient.js';
import {createMigratedDatabase} from './templateDatabase.js';

export const TODAY = '2027-01-07';
export const START_TIME = `${TODAY}T06:30:00.000Z`;

// Shared, so that a test file starts each worker thread at most once.
const workers = createWorkerPools(pino({level: 'error'}));

// At its default cost, hashing the new accounts' passwords takes a tenth of the tests' time.
const passwordHasher = {
  hash: password => argon2.hash(password, {memoryCost: 8, timeCost: 1}),
  verify: argon2.verify,
};

function createSettableClock() {
  let time = START_TIME;
  return {
    getTime: () => new Date(time),
    setTime(instant) {
      time = instant;
    },
  };
}

/** Starts the real server on loopback, on its own database. `overrides` replaces parts. */
export async function startTestServer({
  storeKind = 'postgres',
  ...overrides
} = {}) {
  const logger = overrides.logger ?? pino({level: 'error'});
  const database =
    storeKind === 'postgres' ? await createMigratedDatabase() : null;
  const runtime = await createRuntime({
    ...(database
      ? await createPostgresParts(database.url, logger)
      : createMemoryParts(logger)),
    mailer: createMailbox(),
    clock: createSettableClock(),
    logger,
    workers,
    passwordHasher,
    settings: {
      ownerEmails: [],
      mailFrom: 'accounts@firm.example',
      publicUrl: null,
    },
    ...overrides,
  });
  const url = await runtime.start({host: '127.0.0.1', port: 0});
  const {parts} = runtime;
  parts.settings.publicUrl = url;

  return {
    url,
    parts,
    databaseUrl: database?.url,
    clock: parts.clock,
    mailbox: parts.mailer,
    anonymous: createApiClient(url),
    async stop() {
      await runtime.stop();
      await database?.drop();
    },
  };
}
