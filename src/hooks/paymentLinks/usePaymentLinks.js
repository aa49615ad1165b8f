import {
  paymentLinkActions,
  paymentReports,
} from '~redux/slices/paymentReportsSlice';
import {useActions} from '../data/useActions';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';

export const useWaitingReports = filter =>
  useRecordList(paymentReports, {...filter, status: 'waiting'});

export const usePaymentReport = id => useRecord(paymentReports, id);

export const usePaymentLinkActions = () => useActions(paymentLinkActions);
