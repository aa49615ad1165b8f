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
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';
import {getProject} from '../projects/reading.js';
import {createProject} from '../projects/writing.js';
import {createDraft} from './drafts.js';
import {getDocument, lockDocument, presentDocument} from './reading.js';

/** A repeat with the same `id` is refused, as on every route that makes a record. */
function assertNotRepeated(convertedId, id) {
  if (id === convertedId) {
    throw new Refusal('duplicate_record');
  }
}

async function convertToInvoice(context, quote, {id}) {
  const {store, orgId, today} = context;
  const invoice = await store.documents.lockInvoiceOfQuote(orgId, quote.id);
  if (invoice) {
    assertNotRepeated(invoice.id, id);
    return presentDocument(invoice, today);
  }
  await recordHistory(context, quote.id, 'converted_to_invoice');
  const organisation = await store.organisations.find(orgId);
  return createDraft(context, {
    ...buildInvoiceFields(quote, organisation, today),
    id,
  });
}

/** Links the quote to the project, and its invoice too unless that names another. */
async function linkProject(context, {quote, invoice}, projectId) {
  const {store} = context;
  await store.documents.updateState({...quote, projectId});
  if (invoice && !invoice.projectId) {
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
  const invoice = await store.documents.lockInvoiceOfQuote(orgId, quote.id);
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
      // The quote's invoice covers the project's hours.
      billingType: billingType ?? (invoice ? 'fixed' : 'hourly'),
      includedHours,
      hourlyRate,
    }),
  );
  await linkProject(context, {quote, invoice}, project.id);
  await recordHistory(context, quote.id, 'converted_to_project');
  return project;
}

/** Returns the quote's invoice or project, and creates it on the first call. */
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
