import {applyChargeChanges} from '@kaambahi/domain/documents/percentDiscount';
import {assertNotImported} from '@kaambahi/domain/documents/status';
import {assertVersion} from '@kaambahi/domain/edits/versions';
import {recurringRuleListing} from '@kaambahi/domain/listings/recurringRules';
import {applyRuleChanges} from '@kaambahi/domain/recurring/changes';
import {
  applyEnd,
  assertDueRunLimit,
  RULE_STATUSES,
  startRule,
} from '@kaambahi/domain/recurring/rules';
import {
  buildRunFields,
  buildTemplate,
} from '@kaambahi/domain/recurring/template';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {templateSchema} from '@kaambahi/domain/schemas/recurringRules';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {prepareDraft} from '../documents/drafts.js';
import {fetchPage} from '../paging.js';
import {buildRecord, requireRecord} from '../records.js';

export const listRules = ({store, orgId}, query) =>
  fetchPage(recurringRuleListing, query, filter =>
    store.recurringRules.list(orgId, filter),
  );

export async function countRules({store, orgId}) {
  const rows = await store.recurringRules.countByStatus(orgId);
  const statusCounts = RULE_STATUSES.map(status => [
    status,
    _.find(rows, {status})?.ruleCount ?? 0,
  ]);
  return {all: _.sumBy(rows, 'ruleCount'), ...Object.fromEntries(statusCounts)};
}

export const getRule = async ({store, orgId}, {id}) =>
  requireRecord(await store.recurringRules.find(orgId, id));

export const lockRule = async ({store, orgId}, id) =>
  requireRecord(await store.recurringRules.lock(orgId, id));

export async function saveRule(context, rule) {
  await context.store.recurringRules.update(rule);
  announceChange(context, 'recurringRules', FINANCE_TEAM);
  return getRule(context, rule);
}

async function applyTemplateChanges(context, rule, changes) {
  const template = applyChargeChanges(templateSchema, rule.template, changes);
  // Refuses now what would otherwise fail at the next run.
  await prepareDraft(context, buildRunFields({...rule, template}));
  return template;
}

export async function requireClientEmail({store, orgId}, {clientId}) {
  const {name, email} = await store.clients.find(orgId, clientId);
  if (!email) {
    throw new Refusal('client_email_missing', {name});
  }
  return email;
}

export async function createRule(context, {template, ...fields}) {
  const {store, orgId, now, today} = context;
  // Locked so that a draft is not deleted before the rule refers to it.
  const invoice = await store.documents.lock(orgId, fields.templateDocId);
  if (invoice?.type !== 'invoice') {
    throw new Refusal('unknown_template');
  }
  assertNotImported(invoice);
  const client =
    invoice.buyer ?? (await store.clients.find(orgId, invoice.clientId));
  const rule = buildRecord(context, {
    ...startRule(fields, invoice.date),
    clientId: invoice.clientId,
    template: buildTemplate(invoice, client),
    createdAt: now,
  });
  assertDueRunLimit(rule, today);
  if (rule.autoEmail) {
    await requireClientEmail(context, rule);
  }
  if (template) {
    rule.template = await applyTemplateChanges(context, rule, template);
  }
  await store.recurringRules.insert(rule);
  announceChange(context, 'recurringRules', FINANCE_TEAM);
  return getRule(context, rule);
}

export async function updateRule(
  context,
  {id, expectedVersion, template, ...changes},
) {
  const current = await lockRule(context, id);
  assertVersion(current, expectedVersion);
  const rule = applyRuleChanges(current, changes, context.today);
  assertDueRunLimit(rule, context.today);
  if (rule.autoEmail && !current.autoEmail) {
    await requireClientEmail(context, rule);
  }
  return saveRule(context, {
    ...rule,
    template: template
      ? await applyTemplateChanges(context, current, template)
      : current.template,
  });
}

export const endRule = async (context, {id}) =>
  saveRule(context, applyEnd(await lockRule(context, id)));
