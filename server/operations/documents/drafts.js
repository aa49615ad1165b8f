import {assertStageKeepsCurrency} from '@kaambahi/domain/contracts/stageInvoices';
import {
  assertDraftChoices,
  assertPricesKeepCurrency,
  completeDraft,
  copyDocumentFields,
  getChosenPlaceOfSupply,
  NEW_DRAFT_STATE,
  recalculateDraft,
} from '@kaambahi/domain/documents/draft';
import {acceptsLateChange} from '@kaambahi/domain/documents/lateFields';
import {applyChargeChanges} from '@kaambahi/domain/documents/percentDiscount';
import {resolvePoNumber} from '@kaambahi/domain/documents/poNumbers';
import {assertDraft} from '@kaambahi/domain/documents/status';
import {assertVersion} from '@kaambahi/domain/edits/versions';
import {
  assertExpensesKeepRate,
  isProjectLine,
  repriceExpenseLines,
  verifyProjectLines,
} from '@kaambahi/domain/expenses/lines';
import {CLIENT_SUPPLY_FIELDS, resolveSupply} from '@kaambahi/domain/gst/supply';
import {addFields} from '@kaambahi/domain/objects';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {documentSchema} from '@kaambahi/domain/schemas/documents';
import {toPlainLine} from '@kaambahi/domain/timeBilling/timeLines';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {releaseExpenses} from '../expenses/reservations.js';
import {recordHistory} from '../history.js';
import {assertOwnItems} from '../items.js';
import {attachMedia, PDF_TYPE} from '../media.js';
import {resolveFailedRun} from '../notifications.js';
import {buildRecord, requireRecord} from '../records.js';
import {releaseRemovedLines} from '../timeBilling/reservations.js';
import {lockWithContract, updateRemainderDraft} from './contracts.js';
import {sanitizeIntro} from './intro.js';
import {saveLateChanges} from './lateChanges.js';
import {getDocument, presentDocument} from './reading.js';

/**
 * Checks the draft's references and its `requestedFields`, and returns it with its defaults
 * and amounts. `saved` is the draft before an edit.
 */
export async function prepareDraft(
  context,
  draft,
  requestedFields = {},
  saved = null,
) {
  const {store, orgId} = context;
  const [organisation, client] = await Promise.all([
    store.organisations.find(orgId),
    store.clients.find(orgId, draft.clientId),
  ]);
  requireRecord(client, 'unknown_client');
  assertDraftChoices(requestedFields, {organisation, client});
  await assertOwnItems(context, draft.lines);
  const project =
    draft.projectId &&
    requireRecord(
      await store.projects.find(orgId, draft.projectId),
      'unknown_project',
    );
  const poNumber = resolvePoNumber(
    draft,
    draft.projectId === saved?.projectId ? null : project,
  );
  const introHtml = sanitizeIntro(draft.introHtml);
  return completeDraft({...draft, poNumber, introHtml}, {organisation, client});
}

/** The caller reserves the entries and expenses that the lines of `fields` bill. */
export async function insertDraft(context, fields, requestedFields) {
  const draft = await prepareDraft(
    context,
    buildRecord(context, addFields(NEW_DRAFT_STATE, fields)),
    requestedFields,
  );
  await context.store.documents.insert(draft);
  await recordHistory(context, draft.id, 'created');
  announceChange(context, 'documents', FINANCE_TEAM);
  return presentDocument(draft, context.today);
}

/** Refuses time and expense lines, because a new draft holds neither. */
export const createDraft = (context, fields, requestedFields) =>
  insertDraft(
    context,
    {...fields, lines: verifyProjectLines(fields.lines, [])},
    requestedFields,
  );

/** Refuses a choice that does not suit the client, where a copy would take the default. */
export const createRequestedDraft = (context, fields) =>
  createDraft(context, fields, fields);

// A place of supply that was the previous client's state follows the new client.
async function resetInheritedPlaceOfSupply({store, orgId}, draft, {clientId}) {
  if (!clientId || clientId === draft.clientId) {
    return draft;
  }
  const previousClient = await store.clients.find(orgId, draft.clientId);
  return {
    ...draft,
    placeOfSupply: getChosenPlaceOfSupply(draft, previousClient),
  };
}

/** Billed hours and expenses name their project and its people, so they go to no other client than the project's. */
async function assertTimeRecipient(
  {store, orgId},
  current,
  {projectId, clientId},
) {
  if (projectId !== current.projectId) {
    throw new Refusal('time_line_project_changed');
  }
  if (clientId !== current.clientId) {
    const project = await store.projects.find(orgId, projectId);
    if (clientId !== project.clientId) {
      throw new Refusal('time_line_client_changed', {name: project.name});
    }
  }
}

/** Returns the lines of `draft` after `changes`, with its expenses at any new `exchangeRate`. */
async function repriceLines({store, orgId}, draft, changes) {
  const {lines = draft.lines, exchangeRate} = changes;
  if (!exchangeRate || !draft.exchangeRate) {
    return lines;
  }
  const expenses = await store.expenses.list(orgId, {invoiceId: draft.id});
  return repriceExpenseLines(lines, expenses, {
    previousRate: draft.exchangeRate,
    exchangeRate,
  });
}

async function editDraft(context, current, changes) {
  const base = await resetInheritedPlaceOfSupply(context, current, changes);
  const lines = verifyProjectLines(
    await repriceLines(context, current, changes),
    current.lines,
  );
  const draft = await prepareDraft(
    context,
    applyChargeChanges(documentSchema, base, {...changes, lines}),
    changes,
    current,
  );
  if (lines.some(isProjectLine)) {
    await assertTimeRecipient(context, current, draft);
  }
  assertStageKeepsCurrency(current, draft);
  if (!changes.lines) {
    assertPricesKeepCurrency(current, draft);
  }
  assertExpensesKeepRate(current, draft);
  await releaseRemovedLines(context, current, lines);
  await releaseExpenses(context, current, lines);
  await context.store.documents.updateDraft(draft);
  if (draft.stage && changes.lines) {
    await updateRemainderDraft(context, draft);
  }
  announceChange(context, 'documents', FINANCE_TEAM);
  return draft;
}

async function attachPdf(context, current, pdfUrl) {
  await attachMedia(context, {
    owner: {ownerType: 'documents', ownerId: current.id},
    url: pdfUrl,
    contentTypes: [PDF_TYPE],
    refusalCode: 'unknown_pdf',
  });
  await context.store.documents.updateState({...current, pdfUrl});
}

export async function updateDocument(
  context,
  {id, expectedVersion, pdfUrl, ...changes},
) {
  const current = await lockWithContract(context, id);
  const isLateChange = acceptsLateChange(current, Object.keys(changes));
  const isEdit = !isLateChange && !_.isEmpty(changes);
  // Before the version, because no merge can help an edit of a numbered document.
  if (isEdit) {
    assertDraft(current);
  }
  assertVersion(current, expectedVersion);
  const document = isEdit
    ? await editDraft(context, current, changes)
    : current;
  // A record that is sent back whole brings its old PDF, which an edit has outdated.
  if (pdfUrl && pdfUrl !== current.pdfUrl) {
    await attachPdf(context, document, pdfUrl);
  }
  if (isLateChange) {
    await saveLateChanges(context, current, changes);
  }
  return getDocument(context, {id});
}

export async function deleteDraft(context, {id, expectedVersion}) {
  const draft = await lockWithContract(context, id);
  assertDraft(draft);
  assertVersion(draft, expectedVersion);
  await releaseRemovedLines(context, draft, []);
  await releaseExpenses(context, draft);
  await context.store.documents.remove(context.orgId, id);
  if (draft.stage) {
    await updateRemainderDraft(context, draft);
  }
  await resolveFailedRun(context, draft);
  announceChange(context, 'documents', FINANCE_TEAM);
}

export async function duplicateDocument(context, {originalId, id}) {
  const original = await getDocument(context, {id: originalId});
  const fields = copyDocumentFields(original, context.today);
  return createDraft(context, {
    ...fields,
    id,
    lines: fields.lines.map(toPlainLine),
  });
}

/** Applies an edit of `client` to the drafts whose tax or currency it changes. */
export async function recalculateClientDrafts(context, client, previousClient) {
  const {store, orgId} = context;
  if (_.isMatch(client, _.pick(previousClient, CLIENT_SUPPLY_FIELDS))) {
    return;
  }
  const parties = {organisation: await store.organisations.find(orgId), client};
  const drafts = await store.documents.lockDrafts(orgId);
  for (const stored of _.filter(drafts, {clientId: client.id})) {
    const draft = {
      ...stored,
      placeOfSupply: getChosenPlaceOfSupply(stored, previousClient),
    };
    if (!_.isMatch(stored, resolveSupply(draft, parties))) {
      await store.documents.updateDraft(recalculateDraft(draft, parties));
      announceChange(context, 'documents', FINANCE_TEAM);
    }
  }
}

/** Applies a change of the organisation's GSTIN or state to every draft. */
export async function recalculateDrafts(context, organisation) {
  const {store, orgId} = context;
  for (const draft of await store.documents.lockDrafts(orgId)) {
    const client = await store.clients.find(orgId, draft.clientId);
    await store.documents.updateDraft(
      recalculateDraft(draft, {organisation, client}),
    );
  }
  announceChange(context, 'documents', FINANCE_TEAM);
}
