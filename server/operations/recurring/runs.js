import {advanceRule} from '@kaambahi/domain/recurring/rules';
import {buildRunFields} from '@kaambahi/domain/recurring/template';
import {isBusinessRefusal} from '@kaambahi/domain/refusals/index';
import {runInTransaction} from '../context.js';
import {createDraft} from '../documents/drafts.js';
import {issueWithFollowUp} from '../documents/issuing.js';
import {notifyFinanceTeam} from '../financeNotifications.js';
import {resolveNotifications} from '../notifications.js';
import {lockRule, requireClientEmail, saveRule} from './rules.js';

// A refused draft is attempted by every daily job, and only the last outcome matters.
const resolveEarlierAttempts = (context, rule) =>
  resolveNotifications(context, {
    recordId: rule.id,
    kinds: ['recurring_run_failed'],
    params: {date: rule.nextRunDate},
  });

async function notifyRunFailed(context, rule, documentId) {
  await resolveEarlierAttempts(context, rule);
  await notifyFinanceTeam(context, {
    kind: 'recurring_run_failed',
    recordId: rule.id,
    params: {clientName: rule.clientName, date: rule.nextRunDate, documentId},
  });
}

async function createRunDraft(context, rule) {
  await saveRule(context, advanceRule(rule));
  return createDraft(context, buildRunFields(rule));
}

async function createRun(context, rule) {
  await resolveEarlierAttempts(context, rule);
  const {id} = await createRunDraft(context, rule);
  if (rule.autoIssue) {
    const emailTo = rule.autoEmail && (await requireClientEmail(context, rule));
    await issueWithFollowUp(context, {id, emailTo});
  }
}

async function createUnissuedRun(context, rule) {
  const {id} = await createRunDraft(context, rule);
  await notifyRunFailed(context, rule, id);
}

/**
 * Calls `work` in a transaction that locks the rule, unless another server or
 * an edit has already settled this run. Returns false if `work` was refused.
 */
async function attemptRun(context, {id, nextRunDate}, work) {
  try {
    await runInTransaction(context, async transaction => {
      // First, because a write that holds this lock may be waiting for the rule's.
      await transaction.store.organisations.lockShared(context.orgId);
      const rule = await lockRule(transaction, id);
      if (rule.active && rule.nextRunDate === nextRunDate) {
        await work(transaction, rule);
      }
    });
    return true;
  } catch (error) {
    if (isBusinessRefusal(error)) {
      return false;
    }
    throw error;
  }
}

/** Returns false if even the draft was refused. That run stays due. */
async function runRule(context, rule) {
  const hasRun =
    (await attemptRun(context, rule, createRun)) ||
    (await attemptRun(context, rule, createUnissuedRun));
  if (!hasRun) {
    await attemptRun(context, rule, notifyRunFailed);
  }
  return hasRun;
}

/** Makes every due run. The oldest of all rules goes first, so that numbers follow dates. */
export async function runRecurringRules(context) {
  const {store, orgId, today} = context;
  const failedRuleIds = [];
  const errors = [];
  const findDueRule = () =>
    store.recurringRules.findOldestDue(orgId, today, failedRuleIds);

  for (let rule = await findDueRule(); rule; rule = await findDueRule()) {
    const hasRun = await runRule(context, rule).catch(error => {
      errors.push(error);
      return false;
    });
    if (!hasRun) {
      failedRuleIds.push(rule.id);
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} recurring rule(s) failed`,
    );
  }
}
