import {HOME_CURRENCY} from '@kaambahi/domain/currencies';
import {assertVersion} from '@kaambahi/domain/edits/versions';
import {canManageProject} from '@kaambahi/domain/projects/access';
import {resolveStatusBeforeArchive} from '@kaambahi/domain/projects/status';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {applyChanges} from '@kaambahi/domain/schemas/parsing';
import {projectSchema} from '@kaambahi/domain/schemas/projects';
import _ from 'lodash';
import {announceChange} from '../changes.js';
import {propagateProjectPoNumber} from '../documents/poNumbers.js';
import {handleProjectDepartures} from '../lostAccess.js';
import {buildRecord, requireRecord} from '../records.js';
import {getProjectAudience} from './access.js';
import {getProject} from './reading.js';
import {copyTasks} from './templates.js';

async function requireActiveClient({store, orgId}, clientId) {
  const client = requireRecord(
    await store.clients.find(orgId, clientId),
    'project_client_unknown',
  );
  if (client.archived) {
    throw new Refusal('project_client_archived');
  }
}

/** Stops a rate from following the project to a client with another currency. */
async function assertRatesKeepCurrency({store, orgId}, current, project) {
  const keepsRate =
    (project.hourlyRate && project.hourlyRate === current.hourlyRate) ||
    _.some(project.memberRates, (rate, id) => rate === current.memberRates[id]);
  if (!keepsRate) {
    return;
  }
  const {currency: previousCurrency} = await store.projects.find(
    orgId,
    current.id,
  );
  const client =
    project.clientId && (await store.clients.find(orgId, project.clientId));
  const currency = client?.currency ?? HOME_CURRENCY;
  if (currency !== previousCurrency) {
    throw new Refusal('project_rates_in_other_currency', {
      currency,
      previousCurrency,
    });
  }
}

async function requireActiveMembers({store, orgId}, memberIds) {
  const activeMembers = await store.members.list(orgId, {active: true});
  if (_.difference(memberIds, _.map(activeMembers, 'id')).length > 0) {
    throw new Refusal('project_member_inactive');
  }
}

// Someone who has left the project or the company may still have unbilled hours at their rate.
async function requireRatedMembers({store, orgId}, {memberRates}) {
  if (_.isEmpty(memberRates)) {
    return;
  }
  const memberIds = _.map(await store.members.list(orgId, {}), 'id');
  if (_.difference(Object.keys(memberRates), memberIds).length > 0) {
    throw new Refusal('project_rate_member_unknown');
  }
}

/** `affectedIds` joined or left the project, so their devices replace what they hold offline. */
function announceProjectChange(context, project, affectedIds) {
  const memberIds = _.union(project.memberIds, affectedIds);
  announceChange(context, 'access', {memberIds: affectedIds});
  announceChange(context, 'projects', getProjectAudience({memberIds}));
  // A member's clients are those of their projects.
  announceChange(context, 'clients', {memberIds});
}

/** `fields` is the output of `newProjectSchema`. The creator joins the project. */
export async function createProject(context, {templateProjectId, ...fields}) {
  const memberIds = _.union(fields.memberIds, [context.member.id]);
  if (fields.clientId) {
    await requireActiveClient(context, fields.clientId);
  }
  await requireActiveMembers(context, memberIds);
  await requireRatedMembers(context, fields);

  const project = buildRecord(context, {
    ...fields,
    memberIds,
    statusBeforeArchive: null,
  });
  await context.store.projects.insert(project);
  if (templateProjectId) {
    await copyTasks(context, project, templateProjectId);
  }
  announceProjectChange(
    context,
    project,
    _.without(memberIds, context.member.id),
  );
  return getProject(context, project);
}

export async function updateProject(
  context,
  {id, expectedVersion, ...changes},
) {
  const {store, orgId, member} = context;
  // Task writes share this lock, so none can assign a member who is being removed.
  const current = requireRecord(await store.projects.lock(orgId, id));
  if (!canManageProject(member, current)) {
    throw new Refusal('project_manager_required');
  }
  assertVersion(current, expectedVersion);
  const project = applyChanges(projectSchema, current, changes);
  project.statusBeforeArchive = resolveStatusBeforeArchive(
    current,
    project.status,
  );
  if (project.clientId && project.clientId !== current.clientId) {
    await requireActiveClient(context, project.clientId);
  }
  if (project.clientId !== current.clientId) {
    await assertRatesKeepCurrency(context, current, project);
  }
  const addedIds = _.difference(project.memberIds, current.memberIds);
  const removedIds = _.difference(current.memberIds, project.memberIds);
  await requireActiveMembers(context, addedIds);
  await requireRatedMembers(context, project);

  await store.projects.update(project);
  await propagateProjectPoNumber(
    context,
    {...project, poNumber: current.poNumber},
    project.poNumber,
  );
  await store.tasks.unassignUnfinished(orgId, id, removedIds);
  await handleProjectDepartures(context, removedIds);
  announceProjectChange(context, project, [...addedIds, ...removedIds]);
  return getProject(context, {id});
}
