import {createQuery} from '../cache/queries';

export const monthChecklist = createQuery({
  name: 'monthChecklist',
  dependsOn: [
    'accounting',
    'bankLines',
    'documents',
    'expenses',
    'gstReturns',
    'organisation',
    'paymentReports',
    'payments',
    'timesheetWeeks',
  ],
  request: (services, month) => services.accounting.getChecklist(month),
});

export const packLinks = createQuery({
  name: 'packLinks',
  dependsOn: ['accounting'],
  request: async services => (await services.accounting.listPackLinks()).items,
});

export const tallySettings = createQuery({
  name: 'tallySettings',
  dependsOn: ['accounting', 'clients'],
  request: services => services.accounting.getTallySettings(),
});
