import {
  assertAccepted,
  buildInvoiceFields,
  findQuotedRate,
  suggestProjectName,
  sumQuotedHours,
} from '@kaambahi/domain/documents/quotes';
import {parseInput} from '@kaambahi/domain/schemas/parsing';
import {projectSchema} from '@kaambahi/domain/schemas/projects';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';
import {getProject} from '../projects/reading.js';
import {createProject} from '../projects/writing.js';
import {createDraft} from './drafts.js';
import {lockDocument, presentDocument} from './reading.js';

async function convertToInvoice(context, quote) {
  const {store, orgId, today} = context;
  const invoice = await store.documents.lockInvoiceOfQuote(orgId, quote.id);
  if (invoice) {
    return presentDocument(invoice, today);
  }
  await recordHistory(context, quote.id, 'converted_to_invoice');
  return createDraft(context, buildInvoiceFields(quote, today));
}

/** Links the quote to the project, and its invoice too unless that names another. */
async function linkProject(context, quote, projectId) {
  const {store, orgId} = context;
  await store.documents.updateState({...quote, projectId});
  const invoice = await store.documents.lockInvoiceOfQuote(orgId, quote.id);
  if (invoice && !invoice.projectId) {
    await store.documents.updateState({...invoice, projectId});
  }
  announceChange(context, 'documents', FINANCE_TEAM);
}

async function convertToProject(context, quote, name) {
  if (quote.projectId) {
    return getProject(context, {id: quote.projectId});
  }
  // Quoted hours above a budget's limit leave the budget blank.
  const budget = projectSchema.shape.budgetHours.safeParse(
    sumQuotedHours(quote),
  );
  const project = await createProject(
    context,
    parseInput(projectSchema, {
      name: name ?? suggestProjectName(quote),
      clientId: quote.clientId,
      startDate: context.today,
      budgetHours: budget.data,
      hourlyRate: findQuotedRate(quote),
    }),
  );
  await linkProject(context, quote, project.id);
  await recordHistory(context, quote.id, 'converted_to_project');
  return project;
}

/** Returns the quote's invoice or project, and creates it on the first call. */
export async function convertQuote(context, {id, to, name}) {
  // Locked so that concurrent conversions return the same record.
  const quote = await lockDocument(context, id, 'quote');
  assertAccepted(quote);
  return to === 'invoice'
    ? convertToInvoice(context, quote)
    : convertToProject(context, quote, name);
}
