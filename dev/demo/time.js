import {addDays} from '@kaambahi/domain/calendar';
import {isBillableByDefault} from '@kaambahi/domain/time/entries';
import {addWeeks, getWeekId, getWeekStart} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';

const PAST_WEEK_COUNT = 5;
const WORKDAY_COUNT = 5;
const VARIATION_MINUTES = [0, 15, -30, 30, -15, 0, 20];

// Each row is [earlier task, recent task, note, minutes from Monday to Friday].
const ROUTINES = {
  member: [
    [
      'wireframes',
      'checkout',
      'Revisions after the client call',
      [240, 210, 0, 270, 150],
    ],
    ['logo', 'signage', 'Sketches and colour trials', [0, 120, 240, 0, 60]],
    ['depotVisit', 'deliveryProof', null, [180, 120, 210, 180, 0]],
    ['hiring', 'hiring', 'Portfolio reviews', [60, 0, 0, 0, 0]],
  ],
  developer: [
    ['catalogue', 'pinCodes', 'Build and test', [180, 120, 240, 120, 180]],
    ['signIn', 'tripList', null, [270, 330, 210, 330, 240]],
  ],
  writer: [
    ['recipes', 'recipes', 'Drafts and edits', [180, 120, 150, 180, 0]],
    ['tagline', 'guidelines', null, [120, 0, 150, 0, 120]],
    ['posts', 'posts', 'Captions and scheduling', [90, 60, 90, 120, 90]],
    ['portfolio', 'portfolio', 'Case studies', [90, 240, 90, 180, 210]],
  ],
  manager: [
    ['sitemap', 'photos', 'Weekly call with the client', [60, 0, 90, 0, 45]],
    ['pilot', 'pilot', null, [120, 180, 120, 150, 0]],
  ],
};

// Older weeks are all approved.
const LAST_WEEK_STATUSES = {
  member: 'submitted',
  developer: 'submitted',
  writer: 'rejected',
  manager: 'submitted',
};

async function logWeek({projects, tasks, today}, actor, routine, weeksAgo) {
  const startDate = addWeeks(getWeekStart(today), -weeksAgo);
  for (const [earlierKey, recentKey, note, dailyMinutes] of routine) {
    const task = tasks[weeksAgo > 1 ? earlierKey : recentKey];
    for (const dayIndex of _.range(WORKDAY_COUNT)) {
      const date = addDays(startDate, dayIndex);
      const variation =
        VARIATION_MINUTES[(weeksAgo * 2 + dayIndex) % VARIATION_MINUTES.length];
      if (dailyMinutes[dayIndex] > 0 && date <= today) {
        await actor.callRoute('post /time-entries', {
          projectId: task.projectId,
          taskId: task.id,
          date,
          minutes: dailyMinutes[dayIndex] + variation,
          note: dayIndex % 2 === 0 ? note : null,
          billable: isBillableByDefault(_.find(projects, {id: task.projectId})),
        });
      }
    }
  }
}

async function reviewWeek({team, today}, actor, weeksAgo, status) {
  const startDate = addWeeks(getWeekStart(today), -weeksAgo);
  const reviewDate = addWeeks(startDate, 1);
  const id = getWeekId(actor.id, startDate);
  await actor.callRoute('post /timesheet-weeks/:id/submit', {id}, reviewDate);
  if (status === 'approved') {
    await team.admin.callRoute(
      'post /timesheet-weeks/:id/approve',
      {id},
      reviewDate,
    );
  } else if (status === 'rejected') {
    const reason = "Tuesday's call with Kaveri is missing. Please add it.";
    await team.manager.callRoute(
      'post /timesheet-weeks/:id/reject',
      {id, reason},
      reviewDate,
    );
  }
}

async function readOldNotifications(actor, today) {
  const {items} = await actor.callRoute('get /notifications');
  for (const {id, createdAt} of items) {
    if (createdAt < addDays(getWeekStart(today), -1)) {
      await actor.callRoute('post /notifications/:id/read', {id});
    }
  }
}

export async function seedTime(demo) {
  for (const [key, routine] of Object.entries(ROUTINES)) {
    const actor = demo.team[key];
    for (const weeksAgo of _.range(PAST_WEEK_COUNT, 0)) {
      await logWeek(demo, actor, routine, weeksAgo);
      await reviewWeek(
        demo,
        actor,
        weeksAgo,
        weeksAgo === 1 ? LAST_WEEK_STATUSES[key] : 'approved',
      );
    }
    // The last row is left out, so that the timesheet has one to carry over.
    await logWeek(demo, actor, _.initial(routine), 0);
  }
  for (const actor of Object.values(demo.team)) {
    await readOldNotifications(actor, demo.today);
  }
}
