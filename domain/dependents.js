/**
 * The actions that leave other records behind. Each names its `kinds`, from
 * `GET /{resource}/{id}/dependents`, before the user confirms it.
 */
export const DEPENDENT_ACTIONS = {
  cancelInvoice: {
    resource: 'documents',
    kinds: ['recurringRules', 'billedTime', 'billedExpenses', 'paymentReports'],
  },
  reviseInvoice: {
    resource: 'documents',
    kinds: ['recurringRules', 'billedTime', 'billedExpenses', 'paymentReports'],
  },
  deleteDraft: {
    resource: 'documents',
    kinds: ['recurringRules', 'billedTime', 'billedExpenses'],
  },
  archiveClient: {
    resource: 'clients',
    kinds: [
      'recurringRules',
      'unpaidInvoices',
      'drafts',
      'unusedCredit',
      'unappliedReceipts',
      'openProjects',
    ],
  },
  archiveProject: {
    resource: 'projects',
    kinds: [
      'recurringRules',
      'drafts',
      'unbilledTime',
      'openExpenses',
      'timers',
      'openTasks',
    ],
  },
  changeProjectClient: {
    resource: 'projects',
    kinds: ['recurringRules', 'drafts', 'unbilledTime', 'openExpenses'],
  },
  deactivateItem: {resource: 'items', kinds: ['recurringRules']},
  deactivateMember: {
    resource: 'members',
    kinds: ['openTasks', 'managedProjects', 'unsubmittedWeeks'],
  },
};
