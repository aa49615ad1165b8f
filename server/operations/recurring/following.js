import {
  canFollowInvoice,
  followInvoice,
  matchesInvoice,
} from '@kaambahi/domain/recurring/following';
import _ from 'lodash';
import {lockRule, saveRule} from './rules.js';

const listRuleIds = async ({store, orgId}, templateDocId) =>
  _.map(await store.recurringRules.list(orgId, {templateDocId}), 'id');

/** Moves the rules that repeat the invoice that `draft` replaces. */
export async function moveRulesToReplacement(context, draft) {
  for (const id of await listRuleIds(context, draft.replacesId)) {
    const rule = await lockRule(context, id);
    await saveRule(context, {...rule, templateDocId: draft.id});
  }
}

/**
 * Passes the content of `invoice`, which is being issued, to its rules. Without `updateRecurring`,
 * only a replacement does so, and only to a rule that still repeats the cancelled invoice unchanged.
 */
export async function updateInvoiceRules(context, invoice, updateRecurring) {
  const {store, orgId} = context;
  const {id, replacesId, recurringId} = invoice;
  if (!(updateRecurring ?? replacesId)) {
    return;
  }
  const replaced =
    replacesId && (await store.documents.find(orgId, replacesId));
  const ruleIds = _.compact([
    updateRecurring && recurringId,
    ...(await listRuleIds(context, id)),
  ]);
  for (const ruleId of ruleIds) {
    const rule = await lockRule(context, ruleId);
    if (
      canFollowInvoice(rule, invoice) &&
      (updateRecurring || matchesInvoice(rule, replaced))
    ) {
      await saveRule(context, followInvoice(rule, invoice));
    }
  }
}
