import {
  createContext,
  runInTransaction,
} from '../../server/operations/context.js';
import {seedAdvances} from './advances.js';
import {seedBankLines} from './bankLines.js';
import {seedCatalogues} from './catalogues.js';
import {seedClientAccounts} from './clientAccounts.js';
import {seedComments} from './comments.js';
import {seedCompany} from './company.js';
import {seedCreditNotes} from './creditNotes.js';
import {seedExpenses} from './expenses.js';
import {seedExports} from './exports.js';
import {seedGstReturns} from './gstReturns.js';
import {seedInvoices} from './invoices.js';
import {seedPaymentLinks} from './paymentLinks.js';
import {seedProjects} from './projects.js';
import {seedQuotes} from './quotes.js';
import {seedReceipts} from './receipts.js';
import {seedRecurringRules} from './recurringRules.js';
import {seedRetainerFee} from './retainer.js';
import {seedSending} from './sending.js';
import {seedStages} from './stages.js';
import {seedTime} from './time.js';
import {seedTimeBilling} from './timeBilling.js';

// Each step receives `{context, team, today}` and what the earlier steps returned.
const SEED_STEPS = [
  seedCatalogues,
  seedInvoices,
  seedProjects,
  seedTime,
  seedQuotes,
  seedRecurringRules,
  seedPaymentLinks,
  seedComments,
  seedReceipts,
  seedCreditNotes,
  seedTimeBilling,
  seedExpenses,
  seedRetainerFee,
  seedAdvances,
  seedExports,
  seedStages,
  seedSending,
  seedBankLines,
  seedClientAccounts,
  seedGstReturns,
];

export const seedDemoCompany = parts =>
  runInTransaction(createContext(parts), async context => {
    const demo = {team: await seedCompany(context), today: context.today};
    for (const runStep of SEED_STEPS) {
      Object.assign(demo, await runStep({...demo, context}));
    }
    return demo;
  });
