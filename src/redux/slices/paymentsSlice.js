import {allocationListing} from '@kaambahi/domain/listings/allocations';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {sendWrite} from '../cache/requests';
import {createResource} from '../cache/resource';

export const payments = createResource({
  name: 'payments',
  listing: allocationListing,
  cacheLimit: 200,
  dependsOn: ['clients'],
  getWorkingSetFilters: member => (hasFinanceRole(member) ? [{}] : []),
});

export const paymentActions = {
  recordPayment: fields =>
    payments.saveRecord(service => service.create(fields)),
  voidPayment: (id, reason) =>
    payments.saveRecord(service => service.void(id, reason)),
  unapplyPayment: (id, reason) =>
    payments.saveRecord(service => service.unapply(id, reason)),
  applyAccountCredit: invoiceId =>
    sendWrite(['payments'], services =>
      services.payments.applyAccount(invoiceId),
    ),
};
