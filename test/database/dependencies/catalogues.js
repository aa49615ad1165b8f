import {recordExcess} from '../../support/advances.js';
import {
  buildLine,
  createDraft,
  createInvoice,
  createItem,
} from '../../support/billing.js';
import {createUnusedCredit} from '../../support/creditNotes.js';
import {createRuleFromDraft} from '../../support/recurring.js';
import {expectNamed, explainReferences, listAsHistory} from './treatments.js';

const addForClient =
  createRecord =>
  ({admin}, {id}) =>
    createRecord(admin, {clientId: id});

export const CATALOGUE_ACTIONS = {
  'PATCH /clients/:id': {
    table: 'clients',
    name: 'archiveClient',
    createRecord: ({client}) => client,
    references: {
      'recurring_rules.client_id': expectNamed(
        'recurringRules',
        addForClient(createRuleFromDraft),
      ),
      'documents.client_id': [
        expectNamed('unpaidInvoices', addForClient(createInvoice)),
        expectNamed('drafts', addForClient(createDraft)),
        expectNamed('unusedCredit', addForClient(createUnusedCredit)),
      ],
      'receipts.client_id': expectNamed(
        'unappliedReceipts',
        ({admin}, client) => recordExcess(admin, client),
      ),
      'projects.client_id': expectNamed('openProjects'),
      ...explainReferences('What an archived client owes is still collected.', [
        'account_links.client_id',
        'bank_lines.client_id',
        'reminder_exclusions.client_id',
      ]),
      ...listAsHistory(
        'allocations.client_id',
        'comments.client_id',
        'exported_ledgers.client_id',
        'reminders.client_id',
      ),
    },
  },
  'DELETE /clients/:id/account-link': {table: 'account_links'},
  'PATCH /items/:id': {
    table: 'items',
    name: 'deactivateItem',
    createRecord: ({admin}) => createItem(admin),
    references: {
      'recurring_rules.template.lines.itemId': expectNamed(
        'recurringRules',
        ({admin}, {id}) =>
          createRuleFromDraft(admin, {lines: [buildLine({itemId: id})]}),
      ),
      ...explainReferences('A line is a copy of its item.', [
        'documents.lines.itemId',
      ]),
    },
  },
};
