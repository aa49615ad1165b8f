import {createQuery} from '../cache/queries';

export const accountLink = createQuery({
  name: 'accountLink',
  dependsOn: ['clients'],
  request: (services, clientId) =>
    services.clientPages.getAccountLink(clientId),
});
