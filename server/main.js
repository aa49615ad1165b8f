import {once} from 'node:events';
import {createProductionRuntime} from './production.js';

const runtime = await createProductionRuntime();
const {logger, settings} = runtime.parts;
const stopSignal = Promise.race([
  once(process, 'SIGTERM'),
  once(process, 'SIGINT'),
]);
logger.info(`Listening on ${await runtime.start(settings)}`);

await stopSignal;
logger.info('Stopping after running requests and jobs');
await runtime.stop();
