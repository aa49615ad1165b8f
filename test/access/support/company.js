import {addWeeks} from '@kaambahi/domain/time/weeks';
import {
  activateAccount,
  addMember,
  createAdmin,
  registerOwnerEmail,
} from '../../support/accounts.js';
import {
  buildLine,
  createClient,
  createInvoice,
  createItem,
  recordPayment,
} from '../../support/billing.js';
import {addComment, addNote, sendMessage} from '../../support/messages.js';
import {
  createLink,
  PAYMENT_DETAILS,
  submitReport,
} from '../../support/paymentLinks.js';
import {TODAY} from '../../support/server.js';
import {logTime} from '../../support/time.js';
import {createProject, createTask} from '../../support/work.js';
import {PLANTED} from './plantedValues.js';

// Written to the store, because the API would also revoke the session and so hide a missing check of `active`.
async function addDeactivatedAdmin(server, admin) {
  const account = await addMember(server, admin, 'admin');
  const {members} = server.parts.store;
  const member = await members.find(account.member.orgId, account.member.id);
  await members.update({...member, active: false});
  return account;
}

async function createCallers(server) {
  const admin = await createAdmin(server, PAYMENT_DETAILS);
  const cost = {hourlyCost: PLANTED.hourlyCost};
  await admin.patch(`/members/${admin.member.id}`, cost);
  return {
    nobody: server.anonymous,
    deactivated: await addDeactivatedAdmin(server, admin),
    newOwner: await activateAccount(server, registerOwnerEmail(server)),
    foreignAdmin: await createAdmin(server),
    otherMember: await addMember(server, admin, 'member', cost),
    projectMember: await addMember(server, admin, 'member', {
      ...cost,
      name: PLANTED.memberName,
    }),
    otherManager: await addMember(server, admin, 'manager', cost),
    projectManager: await addMember(server, admin, 'manager', cost),
    admin,
  };
}

async function plantWork({projectManager, projectMember}) {
  const memberId = projectMember.member.id;
  const client = await createClient(projectManager, {
    name: PLANTED.clientName,
    tdsRate: PLANTED.tdsRate,
  });
  const project = await createProject(projectManager, {
    name: PLANTED.projectName,
    clientId: client.id,
    memberIds: [memberId],
    hourlyRate: PLANTED.projectRate,
    memberRates: {[memberId]: PLANTED.memberRate},
  });
  const task = await createTask(projectManager, {
    projectId: project.id,
    title: PLANTED.taskTitle,
    assigneeId: memberId,
  });
  await addNote(projectManager, client, PLANTED.clientNote);
  const comment = await addComment(projectManager, task, PLANTED.taskComment);
  const entry = await logTime(projectMember, project, {
    taskId: task.id,
    note: PLANTED.timeNote,
  });
  return {client, project, task, comment, entry};
}

async function plantBilling({admin}, {client, project}) {
  const item = await createItem(admin, {unitPrice: PLANTED.itemPrice});
  const invoice = await createInvoice(admin, {
    clientId: client.id,
    projectId: project.id,
    lines: [buildLine({qty: 1, unitPrice: PLANTED.linePrice})],
  });
  const payment = await recordPayment(admin, invoice, {
    amount: PLANTED.paidAmount,
  });
  await submitReport(await createLink(admin, invoice), {
    amount: PLANTED.reportedAmount,
  });
  const loggedEmail = await sendMessage(admin, client, {
    subject: PLANTED.loggedEmail,
    message: PLANTED.loggedEmail,
  });
  return {item, invoice, payment, loggedEmail};
}

/**
 * Creates an organisation that holds every planted value, and an API client for
 * each caller. Only `projectManager` and `projectMember` are on its project.
 */
export async function createCompany(server) {
  const callers = await createCallers(server);
  const work = await plantWork(callers);
  let usedWeekCount = 0;
  return {
    server,
    ...callers,
    ...work,
    ...(await plantBilling(callers, work)),

    /** Returns a date in a past week that has no time entries. */
    takeUnusedDate() {
      usedWeekCount += 1;
      return addWeeks(TODAY, -usedWeekCount);
    },
  };
}
