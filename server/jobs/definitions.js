import {DIGEST_CRON} from '@kaambahi/domain/digest';
import {REMINDER_CRON} from '@kaambahi/domain/reminders/officeHours';
import {createContext} from '../operations/context.js';
import {deliverMail} from '../operations/mail/delivery.js';
import {runDailyJob, runDigestJob, runReminderJob} from './daily.js';

const defineMailJob = (parts, name) => ({
  name,
  // 14 doublings from 5 seconds span at least 22 hours, and 34 on average.
  retryLimit: 14,
  retryDelaySeconds: 5,
  run: ({orgId, ...job}, {isLastAttempt}) =>
    deliverMail(createContext(parts, {orgId}), {...job, isLastAttempt}),
});

/**
 * Each name is a queue, whose jobs a server runs one at a time. A job that throws
 * is retried `retryLimit` times; the delay doubles each time.
 */
export const defineJobs = parts => [
  defineMailJob(parts, 'mail'),
  defineMailJob(parts, 'bulk_mail'),
  {
    name: 'daily',
    // In India's time. A scheduled job also runs at start, to catch up.
    cron: '5 0 * * *',
    retryLimit: 5,
    retryDelaySeconds: 60,
    run: () => runDailyJob(parts),
  },
  {
    name: 'digest',
    cron: DIGEST_CRON,
    retryLimit: 5,
    retryDelaySeconds: 60,
    run: () => runDigestJob(parts),
  },
  {
    name: 'reminders',
    cron: REMINDER_CRON,
    retryLimit: 5,
    retryDelaySeconds: 60,
    run: () => runReminderJob(parts),
  },
];
