/**
 * The actions that leave other records behind. Each names its `kinds`, from
 * `GET /{resource}/{id}/dependents`, before the user confirms it.
 */
export const DEPENDENT_ACTIONS = {
  cancelInvoice: {
    resource: 'documents',
    kinds: [
      'recurringRules',
      'billedTime',
      'billedExpenses',
      'billedStage',
      'paymentReports',
    ],
  },
  reviseInvoice: {
    resource: 'documents',
    kinds: [
      'recurringRules',
      'billedTime',
      'billedExpenses',
      'billedStage',
      'paymentReports',
    ],
  },
  deleteDraft: {
    resource: 'documents',
    kinds: ['recurringRules', 'billedTime', 'billedExpenses', 'billedStage'],
  },
  archiveClient: {
    resource: 'clients',
    kinds: [
      'recurringRules',
      'unpaidInvoices',
      'drafts',
      'unusedCredit',
      'unappliedReceipts',
      'openContracts',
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
      'openContracts',
      'timers',
      'openTasks',
    ],
  },
  changeProjectClient: {
    resource: 'projects',
    kinds: ['recurringRules', 'drafts', 'unbilledTime', 'openExpenses'],
  },
  changeProjectBilling: {
    resource: 'projects',
    kinds: ['recurringRules', 'unbilledTime', 'openContracts'],
  },
  stopProjectBilling: {
    resource: 'projects',
    kinds: ['recurringRules', 'unbilledTime', 'openExpenses', 'openContracts'],
  },
  deactivateItem: {resource: 'items', kinds: ['recurringRules']},
  deactivateMember: {
    resource: 'members',
    kinds: ['openTasks', 'managedProjects', 'unsubmittedWeeks'],
  },
};
