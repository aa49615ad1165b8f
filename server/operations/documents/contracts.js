import {
  applyContractFigures,
  assertWithinContract,
  calculateContractFigures,
  calculateExpectedValue,
  isContract,
} from '@kaambahi/domain/contracts/figures';
import {
  applyRemainder,
  findRemainderDraft,
} from '@kaambahi/domain/contracts/stageInvoices';
import {listStages} from '@kaambahi/domain/contracts/stageShares';
import {recalculateDraft} from '@kaambahi/domain/documents/draft';
import {isProjectLine} from '@kaambahi/domain/expenses/lines';
import {sumMoney} from '@kaambahi/domain/money';
import {isFixedPrice} from '@kaambahi/domain/projects/billingTypes';
import _ from 'lodash';
import {requireRecord} from '../records.js';
import {lockDocument} from './reading.js';

/**
 * Locks and returns the document `id`. One that bills a stage is locked with its contract:
 * the quote first, so that no stage is added meanwhile, then every invoice in id order.
 */
export async function lockWithContract(context, id) {
  const {store, orgId} = context;
  const locked = requireRecord(
    await store.contracts.lockDocumentOrQuote(orgId, id),
  );
  if (locked.id === id) {
    return locked;
  }
  await store.documents.lockInvoicesOfQuote(orgId, locked.id);
  return lockDocument(context, id);
}

const findProject = ({store, orgId}, {projectId}) =>
  projectId && store.projects.find(orgId, projectId);

// An invoice that is typed by hand for a fixed-price project bills its contract too.
const listInvoices = ({store, orgId}, quote, project) =>
  store.contracts.listInvoices(orgId, {
    quoteId: quote.id,
    projectId: isFixedPrice(project) ? project.id : null,
  });

export const listContractInvoices = async (context, quote) =>
  listInvoices(context, quote, await findProject(context, quote));

export async function getContract(context, {id}) {
  const quote = await context.store.documents.find(context.orgId, id);
  requireRecord(quote?.type === 'quote');
  const invoices = await listContractInvoices(context, quote);
  return {
    currency: quote.currency,
    ...calculateContractFigures(quote, invoices),
    stages: listStages(quote, _.filter(invoices, 'stage')),
  };
}

/** Sums what the project's contracts have yet to bill, without a previous client's in another currency. */
export async function sumRemainingValue(context, project) {
  const {store, orgId, today} = context;
  const filter = {type: 'quote', status: 'accepted', projectId: project.id};
  const quotes = _.filter(await store.documents.list(orgId, filter, today), {
    currency: project.currency,
  });
  const amounts = [];
  for (const {id} of quotes.filter(item => isContract(item, project))) {
    const quote = await store.documents.find(orgId, id);
    const invoices = await listInvoices(context, quote, project);
    amounts.push(calculateExpectedValue(quote, invoices));
  }
  return sumMoney(amounts);
}

/** Lists the first unbilled stage of each open contract. */
export async function listNextStages({store, orgId}) {
  const quotes = await store.contracts.listOpenQuotes(orgId);
  const items = quotes.map(quote => ({
    quoteId: quote.id,
    quoteNumber: quote.number,
    ..._.pick(quote, ['title', 'clientName', 'projectId', 'currency']),
    ..._.omit(
      _.find(listStages(quote, quote.stageInvoices), {invoice: null}),
      'invoice',
    ),
  }));
  return {items, next: null};
}

async function findQuote({store, orgId, today}, invoice) {
  const {sourceQuoteId, projectId, lines} = invoice;
  if (sourceQuoteId) {
    return store.documents.findSummary(orgId, sourceQuoteId);
  }
  if (!projectId || lines.every(isProjectLine)) {
    return null;
  }
  const filter = {type: 'quote', status: 'accepted', projectId, limit: 1};
  return _.first(await store.documents.list(orgId, filter, today));
}

/**
 * Returns `invoice`, which is being issued, with the figures that its stage prints. Call it
 * under the counter's lock, so that each of two simultaneous issues counts the earlier one.
 */
export async function freezeContractFigures(context, invoice, {checkContract}) {
  const quote =
    (invoice.stage || checkContract) && (await findQuote(context, invoice));
  const project = quote && (await findProject(context, quote));
  if (!quote || !isContract(quote, project)) {
    return invoice;
  }
  const figures = calculateContractFigures(
    quote,
    await listInvoices(context, quote, project),
  );
  if (checkContract) {
    assertWithinContract(invoice, quote, figures);
  }
  return invoice.stage ? applyContractFigures(invoice, figures) : invoice;
}

/** Gives a stage's `draft` the figures that it would freeze now. */
export const refreshContractFigures = async (context, draft) =>
  draft.stage
    ? applyContractFigures(
        draft,
        await getContract(context, {id: draft.sourceQuoteId}),
      )
    : draft;

/**
 * After the stage's draft `changed` was edited or deleted, updates the draft that takes its
 * contract's remainder. The caller has called `lockWithContract`.
 */
export async function updateRemainderDraft(context, changed) {
  const {store, orgId} = context;
  const quote = await store.documents.find(orgId, changed.sourceQuoteId);
  const invoices = await listInvoices(context, quote, null);
  const summary = findRemainderDraft(changed, invoices);
  if (!summary) {
    return;
  }
  const current = await store.documents.find(orgId, summary.id);
  const draft = applyRemainder(quote, current, invoices);
  if (!_.isEqual(draft.stage, current.stage)) {
    await store.documents.updateDraft(
      recalculateDraft(draft, {
        organisation: await store.organisations.find(orgId),
        client: await store.clients.find(orgId, draft.clientId),
      }),
    );
  }
}
