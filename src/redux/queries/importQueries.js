import {createQuery} from '../cache/queries';

export const lastImportedNumbers = createQuery({
  name: 'lastImportedNumbers',
  dependsOn: ['organisation'],
  request: (services, query) => services.imports.listLastNumbers(query),
});
