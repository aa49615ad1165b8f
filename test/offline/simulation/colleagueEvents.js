import _ from 'lodash';
import {
  createClient,
  createInvoice,
  recordPayment,
} from '../../support/billing.js';
import {addComment} from '../../support/messages.js';
import {createProject, createTask} from '../../support/work.js';

// The admin makes these changes through the API. The devices edit nothing in `otherProject`.

const generateName = () => _.uniqueId('Name ');

export async function createOtherProject(admin) {
  const client = await createClient(admin);
  return createProject(admin, {clientId: client.id});
}

const renameProject = ({admin, project}) =>
  admin.patch(`/projects/${project.id}`, {name: generateName()});

const renameClient = ({admin, otherProject}) =>
  admin.patch(`/clients/${otherProject.clientId}`, {name: generateName()});

const renameMember = ({admin}, {account}) =>
  admin.patch(`/members/${account.member.id}`, {name: generateName()});

async function addCommentedTask({admin, otherProject}) {
  const task = await createTask(admin, {projectId: otherProject.id});
  await addComment(admin, task, 'The client called');
}

async function deleteTask({admin, otherProject}) {
  const {items} = await admin.get(`/tasks?projectId=${otherProject.id}`);
  return items[0] && admin.delete(`/tasks/${items[0].id}`);
}

async function billClient({admin, otherProject}) {
  const invoice = await createInvoice(admin, {clientId: otherProject.clientId});
  await recordPayment(admin, invoice, {amount: 1000});
}

async function toggleAccess({admin, otherProject}, {account}) {
  const path = `/projects/${otherProject.id}`;
  const {memberIds} = await admin.get(path);
  await admin.patch(path, {memberIds: _.xor(memberIds, [account.member.id])});
}

const CHANGES = [
  renameProject,
  renameClient,
  renameMember,
  addCommentedTask,
  addCommentedTask,
  deleteTask,
  billClient,
  toggleAccess,
  toggleAccess,
];

export async function makeColleagueChange(simulation, actor) {
  await simulation.random.pickItem(CHANGES)(simulation, actor);
  await simulation.liveUpdates.syncAndCheckCaches();
}

/** Deletes the tasks of `otherProject`, which leaves only the records that the devices wrote. */
export async function deleteOtherTasks(simulation) {
  while (await deleteTask(simulation)) {
    await simulation.liveUpdates.syncAndCheckCaches();
  }
}
