import {addDays} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {PROJECTS, TASK_CHECKLISTS, TASK_DESCRIPTIONS} from './projectData.js';

async function seedChecklist(author, task, items = []) {
  for (const [title, done] of items) {
    await author.callRoute('post /checklist-items', {
      taskId: task.id,
      title,
      done,
    });
  }
}

/** Returns `{projects, tasks}`, each keyed as in projectData.js. */
export async function seedProjects({team, clients, today}) {
  const toDate = day => (_.isNil(day) ? null : addDays(today, day));
  const projects = {};
  const tasks = {};

  for (const [projectKey, project] of Object.entries(PROJECTS)) {
    const creator = team[project.creator];
    projects[projectKey] = await creator.callRoute('post /projects', {
      ..._.pick(project, [
        'name',
        'status',
        'budgetHours',
        'billingType',
        'includedHours',
        'hourlyRate',
      ]),
      clientId: clients[project.client]?.id,
      memberIds: project.members.map(key => team[key].id),
      startDate: toDate(project.startDay),
      endDate: toDate(project.endDay),
    });

    for (const [taskKey, task] of Object.entries(project.tasks)) {
      const [title, assignee, status, dueDay, priority, completedDay] = task;
      const fields = {
        projectId: projects[projectKey].id,
        title,
        description: TASK_DESCRIPTIONS[taskKey],
        assigneeId: team[assignee]?.id,
        status,
        priority,
        dueDate: toDate(dueDay),
      };
      // Started tasks are added by their assignees, so only new ones send a notification.
      const author = status === 'todo' ? creator : team[assignee];
      tasks[taskKey] = await author.callRoute(
        'post /tasks',
        fields,
        toDate(completedDay ?? -1),
      );
      await seedChecklist(author, tasks[taskKey], TASK_CHECKLISTS[taskKey]);
    }
  }
  return {projects, tasks};
}
