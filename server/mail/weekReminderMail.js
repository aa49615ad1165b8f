import {formatWeek} from '@kaambahi/domain/time/formats';
import {composeMail} from './layout.js';

export const composeWeekReminderMail = ({sender, startDate}) =>
  composeMail({
    heading: 'Kaambahi',
    subject: `Please submit your timesheet for ${formatWeek(startDate)}`,
    blocks: [
      `${sender.name} is waiting for your timesheet for ${formatWeek(startDate)}.`,
      'Open Timesheet in the Kaambahi app, go to that week, fill in your hours and tap Submit week.',
    ],
  });
