import {
  followsQuotePoNumber,
  inheritsPoNumber,
} from '@kaambahi/domain/documents/poNumbers';
import {isDraft} from '@kaambahi/domain/documents/status';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';

async function savePoNumber(context, document, poNumber) {
  const {documents} = context.store;
  if (isDraft(document)) {
    await documents.updateDraft({...document, poNumber, pdfUrl: null});
  } else {
    await documents.updateLateFields({...document, poNumber});
    const action = poNumber ? 'po_number_recorded' : 'po_number_removed';
    await recordHistory(context, document.id, action, {poNumber});
  }
  announceChange(context, 'documents', FINANCE_TEAM);
}

async function updateProjectDrafts(context, project, poNumber) {
  const {store, orgId, today} = context;
  const {id: projectId, clientId} = project;
  const drafts = await store.documents.list(
    orgId,
    {type: 'invoice', status: 'draft', projectId, clientId},
    today,
  );
  for (const {id} of _.sortBy(drafts, 'id')) {
    const draft = await store.documents.lock(orgId, id);
    if (draft && isDraft(draft) && inheritsPoNumber(draft, project.poNumber)) {
      await savePoNumber(context, draft, poNumber);
    }
  }
}

async function updateProjectRules(context, project, poNumber) {
  const {store, orgId} = context;
  const {id: projectId, clientId} = project;
  const rules = await store.recurringRules.list(orgId, {clientId});
  for (const {id} of _.filter(rules, {template: {projectId}})) {
    const rule = await store.recurringRules.lock(orgId, id);
    if (inheritsPoNumber(rule.template, project.poNumber)) {
      const template = {...rule.template, poNumber};
      await store.recurringRules.update({...rule, template});
      announceChange(context, 'recurringRules', FINANCE_TEAM);
    }
  }
}

/** Passes a new `poNumber` to the drafts and rules of the locked `project`, which still has the previous one. */
export async function propagateProjectPoNumber(context, project, poNumber) {
  if (project.clientId && poNumber !== project.poNumber) {
    await updateProjectDrafts(context, project, poNumber);
    await updateProjectRules(context, project, poNumber);
  }
}

async function propagateQuotePoNumber(context, quote, poNumber) {
  const {store, orgId} = context;
  // Locked before the invoices, in the same order as updateProject.
  const project =
    quote.projectId && (await store.projects.lock(orgId, quote.projectId));
  const invoices = await store.documents.lockInvoicesOfQuote(orgId, quote.id);
  for (const invoice of _.reject(invoices, {poNumber})) {
    if (followsQuotePoNumber(invoice, quote.poNumber)) {
      await savePoNumber(context, invoice, poNumber);
    }
  }
  if (project && inheritsPoNumber(project, quote.poNumber)) {
    await store.projects.update({...project, poNumber});
    await propagateProjectPoNumber(context, project, poNumber);
    announceChange(context, 'projects', FINANCE_TEAM);
  }
}

/**
 * Records `poNumber`, or null, beside the locked and numbered `document`, whose PDF stays
 * as it is. A quote passes it on to its project and its invoices.
 */
export async function recordLatePoNumber(context, document, poNumber) {
  if (poNumber === document.poNumber) {
    return;
  }
  await savePoNumber(context, document, poNumber);
  if (document.type === 'quote') {
    await propagateQuotePoNumber(context, document, poNumber);
  }
}
