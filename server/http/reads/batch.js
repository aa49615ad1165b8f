import {toLoggedRefusal} from '../problems.js';
import {calculateDigest} from './digest.js';
import {readRoute} from './readRoute.js';

async function runRead(context, {path, query, digest: knownDigest}) {
  try {
    const body = (await readRoute(context, path, query)) ?? null;
    const digest = calculateDigest(JSON.stringify(body));
    return digest === knownDigest ? {status: 304} : {status: 200, digest, body};
  } catch (error) {
    const refusal = toLoggedRefusal(error, context.logger, 'POST /batch');
    return {status: refusal.status, body: refusal.toProblem()};
  }
}

/** Runs `reads` one at a time, so that a batch cannot take every database connection. */
export async function runBatch(context, {reads}) {
  const results = [];
  for (const read of reads) {
    results.push(await runRead(context, read));
  }
  return {results};
}
