import {runDailyJob} from './jobs/daily.js';
import {createProductionRuntime} from './production.js';

const runtime = await createProductionRuntime();
try {
  await runDailyJob(runtime.parts);
  runtime.parts.logger.info('Daily job finished');
} finally {
  await runtime.stop();
}
