import {createQuery} from '../cache/queries';

export const lastImportedNumbers = createQuery({
  name: 'lastImportedNumbers',
  dependsOn: ['organisation'],
  request: (services, query) => services.imports.listLastNumbers(query),
});

export const importDetails = createQuery({
  name: 'importDetails',
  dependsOn: ['documents', 'payments', 'paymentReports', 'bankLines'],
  request: (services, id) => services.imports.get(id),
});
