import {createQuery} from '../cache/queries';

export const storageUsage = createQuery({
  name: 'storageUsage',
  dependsOn: [],
  request: services => services.organisation.getStorageUsage(),
});
