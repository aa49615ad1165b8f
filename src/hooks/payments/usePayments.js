import {paymentActions, payments} from '~redux/slices/paymentsSlice';
import {useActions} from '../data/useActions';
import {useRecordList} from '../data/useRecordList';

export const useInvoicePayments = invoiceId =>
  useRecordList(payments, {invoiceId}, {loadsAllPages: true});

export const usePaymentActions = () => useActions(paymentActions);
