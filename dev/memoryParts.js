import {RateLimiterMemory} from 'rate-limiter-flexible';
import {createRateLimiters} from '../server/operations/accounts/rateLimits.js';
import {createInProcessRunner} from './inProcessJobs.js';
import {createMemoryStore} from './memoryStore/index.js';

/** Stand-ins for the parts that live in PostgreSQL. */
export const createMemoryParts = logger => ({
  store: createMemoryStore(),
  jobs: createInProcessRunner(logger),
  rateLimiters: createRateLimiters(options => new RateLimiterMemory(options)),
});
