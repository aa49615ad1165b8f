import {Refusal} from '@kaambahi/domain/refusals/index';
import {isWeekLocked, parseWeekId} from '@kaambahi/domain/time/weeks';
import {composeWeekReminderMail} from '../../../mail/weekReminderMail.js';

export const weekReminderKind = {
  isOpenToManagers: true,

  async refreshParams({store}, {params}) {
    const week = await store.timesheetWeeks.findStatus(params.weekId);
    if (week && isWeekLocked(week)) {
      throw new Refusal('email_not_needed');
    }
    return params;
  },

  compose: async ({store, orgId}, {weekId, senderId}) =>
    composeWeekReminderMail({
      sender: await store.members.find(orgId, senderId),
      startDate: parseWeekId(weekId).startDate,
    }),
};
