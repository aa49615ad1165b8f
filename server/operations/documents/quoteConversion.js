import {buildStageFields} from '@kaambahi/domain/contracts/stageInvoices';
import {isStaged} from '@kaambahi/domain/contracts/stageShares';
import {
  assertAccepted,
  buildInvoiceFields,
  findQuotedRate,
  suggestProjectName,
  sumQuotedHours,
} from '@kaambahi/domain/documents/quotes';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {parseInput} from '@kaambahi/domain/schemas/parsing';
import {projectSchema} from '@kaambahi/domain/schemas/projects';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';
import {getProject} from '../projects/reading.js';
import {createProject} from '../projects/writing.js';
import {listContractInvoices} from './contracts.js';
import {createDraft} from './drafts.js';
import {getDocument, lockDocument, presentDocument} from './reading.js';

/** A repeat with the same `id` is refused, as on every route that makes a record. */
function assertNotRepeated(convertedId, id) {
  if (id === convertedId) {
    throw new Refusal('duplicate_record');
  }
}

async function createInvoiceDraft(context, quote, fields) {
  const {store, orgId, today} = context;
  const organisation = await store.organisations.find(orgId);
  return createDraft(context, {
    ...buildInvoiceFields(quote, organisation, today),
    ...fields,
  });
}

async function billStage(context, quote, {id, stageIndex}) {
  // Waits for an edit of another stage, which changes the remainder.
  await context.store.documents.lockInvoicesOfQuote(context.orgId, quote.id);
  const invoices = await listContractInvoices(context, quote);
  const fields = buildStageFields(quote, stageIndex, invoices);
  await recordHistory(context, quote.id, 'stage_billed', {
    stageNumber: stageIndex + 1,
  });
  return createInvoiceDraft(context, quote, {...fields, id});
}

async function convertToInvoice(context, quote, {id, stageIndex}) {
  if (isStaged(quote) || stageIndex !== null) {
    return billStage(context, quote, {id, stageIndex});
  }
  const {store, orgId, today} = context;
  const [invoice] = await store.documents.lockInvoicesOfQuote(orgId, quote.id);
  if (invoice) {
    assertNotRepeated(invoice.id, id);
    return presentDocument(invoice, today);
  }
  await recordHistory(context, quote.id, 'converted_to_invoice');
  return createInvoiceDraft(context, quote, {id});
}

/** Links the quote to the project, and those of its invoices that name no other. */
async function linkProject(context, {quote, invoices}, projectId) {
  const {store} = context;
  await store.documents.updateState({...quote, projectId});
  for (const invoice of _.reject(invoices, 'projectId')) {
    await store.documents.updateState({...invoice, projectId});
  }
  announceChange(context, 'documents', FINANCE_TEAM);
}

async function convertToProject(
  context,
  quote,
  {id, name, billingType, includedHours, hourlyRate = findQuotedRate(quote)},
) {
  const {store, orgId} = context;
  if (quote.projectId) {
    assertNotRepeated(quote.projectId, id);
    return getProject(context, {id: quote.projectId});
  }
  const invoices = await store.documents.lockInvoicesOfQuote(orgId, quote.id);
  const coversHours = isStaged(quote) || invoices.length > 0;
  // Quoted hours above a budget's limit leave the budget blank.
  const budget = projectSchema.shape.budgetHours.safeParse(
    sumQuotedHours(quote),
  );
  const project = await createProject(
    context,
    parseInput(projectSchema, {
      id,
      name: name ?? suggestProjectName(quote),
      clientId: quote.clientId,
      startDate: context.today,
      budgetHours: budget.data,
      billingType: billingType ?? (coversHours ? 'fixed' : 'hourly'),
      includedHours,
      hourlyRate,
      poNumber: quote.poNumber,
    }),
  );
  await linkProject(context, {quote, invoices}, project.id);
  await recordHistory(context, quote.id, 'converted_to_project');
  return project;
}

/** Returns the quote's invoice or project, and creates it on the first call. A stage's second call is refused. */
export async function convertQuote(context, {quoteId, to, ...fields}) {
  // Locked so that concurrent conversions return the same record.
  const quote = await lockDocument(context, quoteId, 'quote');
  assertAccepted(quote);
  return to === 'invoice'
    ? convertToInvoice(context, quote, fields)
    : convertToProject(context, quote, fields);
}

export const getConvertedRecord = (context, {id, to}) =>
  to === 'invoice' ? getDocument(context, {id}) : getProject(context, {id});
