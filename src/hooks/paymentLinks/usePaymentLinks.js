import {
  paymentLinkActions,
  paymentReports,
} from '~redux/slices/paymentReportsSlice';
import {useActions} from '../data/useActions';
import {useRecordList} from '../data/useRecordList';

export const useWaitingReports = filter =>
  useRecordList(paymentReports, {...filter, status: 'waiting'});

export const usePaymentLinkActions = () => useActions(paymentLinkActions);
