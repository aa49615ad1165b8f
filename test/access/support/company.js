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
import {CANARIES} from './canaryValues.js';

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
  const cost = {hourlyCost: CANARIES.hourlyCost};
  await admin.patch(`/members/${admin.member.id}`, cost);
  return {
    nobody: server.anonymous,
    deactivated: await addDeactivatedAdmin(server, admin),
    newOwner: await activateAccount(server, registerOwnerEmail(server)),
    foreignAdmin: await createAdmin(server),
    otherMember: await addMember(server, admin, 'member', cost),
    projectMember: await addMember(server, admin, 'member', {
      ...cost,
      name: CANARIES.memberName,
    }),
    otherManager: await addMember(server, admin, 'manager', cost),
    projectManager: await addMember(server, admin, 'manager', cost),
    admin,
  };
}

async function seedWork({projectManager, projectMember}) {
  const memberId = projectMember.member.id;
  const client = await createClient(projectManager, {
    name: CANARIES.clientName,
    tdsRate: CANARIES.tdsRate,
  });
  const project = await createProject(projectManager, {
    name: CANARIES.projectName,
    clientId: client.id,
    memberIds: [memberId],
    hourlyRate: CANARIES.projectRate,
    memberRates: {[memberId]: CANARIES.memberRate},
  });
  const task = await createTask(projectManager, {
    projectId: project.id,
    title: CANARIES.taskTitle,
    assigneeId: memberId,
  });
  await addNote(projectManager, client, CANARIES.clientNote);
  const comment = await addComment(projectManager, task, CANARIES.taskComment);
  const entry = await logTime(projectMember, project, {
    taskId: task.id,
    note: CANARIES.timeNote,
  });
  return {client, project, task, comment, entry};
}

async function seedBilling({admin}, {client, project}) {
  const item = await createItem(admin, {unitPrice: CANARIES.itemPrice});
  const invoice = await createInvoice(admin, {
    clientId: client.id,
    projectId: project.id,
    lines: [buildLine({qty: 1, unitPrice: CANARIES.linePrice})],
  });
  const payment = await recordPayment(admin, invoice, {
    amount: CANARIES.paidAmount,
  });
  await submitReport(await createLink(admin, invoice), {
    amount: CANARIES.reportedAmount,
  });
  const loggedEmail = await sendMessage(admin, client, {
    subject: CANARIES.loggedEmail,
    message: CANARIES.loggedEmail,
  });
  return {item, invoice, payment, loggedEmail};
}

/**
 * Creates an organisation that holds every canary value, and an API client for
 * each caller. Only `projectManager` and `projectMember` are on its project.
 */
export async function createCompany(server) {
  const callers = await createCallers(server);
  const work = await seedWork(callers);
  let usedWeekCount = 0;
  return {
    server,
    ...callers,
    ...work,
    ...(await seedBilling(callers, work)),

    /** Returns a date in a past week that has no time entries. */
    takeUnusedDate() {
      usedWeekCount += 1;
      return addWeeks(TODAY, -usedWeekCount);
    },
  };
}
