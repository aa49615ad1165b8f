import {TODAY} from '../../support/server.js';
import {logApprovedTime} from '../../support/timeBilling.js';
import {
  addChecklistItem,
  createProject,
  createTask,
} from '../../support/work.js';
import {
  ADMIN_RECORD,
  FINANCE,
  FINANCE_RECORD,
  PROJECT_MANAGERS,
  PROJECT_RECORD,
  PROJECT_TEAM,
  STAFF,
} from './outcomes.js';
import {withBody, withNoInput, withRecord} from './samples.js';

const withNewTask =
  body =>
  async ({admin, project}) => ({
    params: {id: (await createTask(admin, {projectId: project.id})).id},
    body,
  });

const withNewItem =
  body =>
  async ({admin, project}) => {
    const task = await createTask(admin, {projectId: project.id});
    return {params: {id: (await addChecklistItem(admin, task)).id}, body};
  };

async function createItemSample({admin, project}) {
  const task = await createTask(admin, {projectId: project.id});
  return {body: {taskId: task.id, title: 'Proofread'}};
}

async function createProjectChangeSample({projectManager, projectMember}) {
  const {id} = await createProject(projectManager, {
    memberIds: [projectMember.member.id],
  });
  return {params: {id}, body: {budgetHours: 120}};
}

async function createBillingSample(company) {
  await logApprovedTime(company, company.projectMember, [
    {date: company.takeUnusedDate()},
  ]);
  return {params: {id: company.project.id}};
}

export const PROJECT_POLICY = {
  'GET /projects': [STAFF, withNoInput],
  'GET /projects/counts': [STAFF, withNoInput],
  'POST /projects': [
    FINANCE,
    withBody({name: 'Annual report', startDate: TODAY}),
  ],
  'GET /projects/:id': [PROJECT_RECORD, withRecord('project')],
  'PATCH /projects/:id': [PROJECT_MANAGERS, createProjectChangeSample],
  'GET /projects/:id/margin': [ADMIN_RECORD, withRecord('project')],

  'GET /unbilled-time': [FINANCE, withNoInput],
  'GET /projects/:id/unbilled-time': [FINANCE_RECORD, withRecord('project')],
  'POST /projects/:id/invoice': [FINANCE_RECORD, createBillingSample],

  'GET /tasks': [STAFF, withNoInput],
  'POST /tasks': [
    PROJECT_TEAM,
    ({project}) => ({body: {projectId: project.id, title: 'Proofread'}}),
  ],
  'GET /tasks/:id': [PROJECT_RECORD, withRecord('task')],
  'PATCH /tasks/:id': [PROJECT_TEAM, withNewTask({status: 'done'})],
  'DELETE /tasks/:id': [PROJECT_MANAGERS, withNewTask()],

  'POST /checklist-items': [PROJECT_TEAM, createItemSample],
  'GET /checklist-items/:id': [PROJECT_RECORD, withNewItem()],
  'PATCH /checklist-items/:id': [PROJECT_TEAM, withNewItem({done: true})],
  'DELETE /checklist-items/:id': [PROJECT_TEAM, withNewItem()],
};
