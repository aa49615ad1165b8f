import {paymentListing} from '@kaambahi/domain/listings/payments';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {sendWrite} from '../cache/requests';
import {createResource} from '../cache/resource';

export const payments = createResource({
  name: 'payments',
  listing: paymentListing,
  cacheLimit: 200,
  getWorkingSetFilters: member => (hasFinanceRole(member) ? [{}] : []),
});

export const paymentActions = {
  recordPayment: fields =>
    payments.saveRecord(service => service.create(fields)),
  voidPayment: (id, reason) =>
    payments.saveRecord(service => service.void(id, reason)),
  recordReceipt: fields =>
    sendWrite(['payments'], services => services.receipts.create(fields)),
  voidReceipt: (id, reason) =>
    sendWrite(['payments'], services => services.receipts.void(id, reason)),
};
