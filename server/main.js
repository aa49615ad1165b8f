import {checkSmtp} from './mail/smtp.js';
import {createProductionRuntime} from './production.js';

const SHUTDOWN_TIMEOUT_MS = 60_000;

const runtime = await createProductionRuntime();
const {logger, settings} = runtime.parts;
// The listeners stay: npm forwards a signal that its process group already received.
const stopSignal = new Promise(resolve => {
  process.on('SIGTERM', resolve);
  process.on('SIGINT', resolve);
});
logger.info(`Listening on ${await runtime.start(settings)}`);
// Not awaited or fatal: everything but mail works without SMTP.
checkSmtp(runtime.parts);

await stopSignal;
logger.info('Stopping after running requests and jobs');
setTimeout(() => {
  logger.error(`Shutdown exceeded timeoutMs=${SHUTDOWN_TIMEOUT_MS}`);
  process.exit(1);
}, SHUTDOWN_TIMEOUT_MS);
await runtime.stop();
// Sockets to an unreachable database would keep the event loop alive.
process.exit(0);
