import {paymentListing} from '@kaambahi/domain/listings/payments';
import {selectPage} from './table.js';

export function createPaymentStores(getTable) {
  const payments = getTable('payments');
  const listPayments = match =>
    payments.list(match).map(payment => ({
      ...payment,
      invoiceNumber: getTable('documents').find({id: payment.invoiceId}).number,
      clientName: getTable('clients').find({id: payment.clientId}).name,
    }));
  const findPayment = (orgId, id) => listPayments({orgId, id})[0] ?? null;

  return {
    payments: {
      find: findPayment,
      lock: findPayment,
      list: (orgId, filter) =>
        selectPage(paymentListing, listPayments({orgId}), filter),
      insert: payments.insert,
      saveVoid: payment => payments.update({id: payment.id}, payment),
    },
  };
}
