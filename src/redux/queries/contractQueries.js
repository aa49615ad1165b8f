import {createQuery} from '../cache/queries';

export const quoteContract = createQuery({
  name: 'quoteContract',
  dependsOn: ['documents', 'payments', 'projects'],
  request: (services, quoteId) => services.documents.getContract(quoteId),
});

/** The next stage of each open contract. Without `isNeeded`, it sends no request. */
export const nextStages = createQuery({
  name: 'nextStages',
  dependsOn: ['documents', 'projects', 'clients'],
  request: async (services, isNeeded) =>
    isNeeded ? (await services.documents.listNextStages()).items : [],
});
