import {createQuery} from '../cache/queries';

export const quoteContract = createQuery({
  name: 'quoteContract',
  dependsOn: ['documents', 'payments', 'projects'],
  request: (services, quoteId) => services.documents.getContract(quoteId),
});
