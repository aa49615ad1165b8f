import {receiptHistory} from '~redux/queries/receivableQueries';
import {
  downloadReceiptPdf,
  receiptActions,
  receipts,
} from '~redux/slices/receiptsSlice';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';
import {useShareDownload} from '../useShareDownload';

export const useReceiptList = filter => useRecordList(receipts, filter);

/** A receipt that was cached from a list has no `items`, `refunds` or `voucher` until it loads. */
export const useReceipt = id => useRecord(receipts, id);

export const useReceiptHistory = id => useQuery(receiptHistory, id).data?.items;

export const useReceiptActions = () => useActions(receiptActions);

/** Returns `shareReceipt(receipt, refund?)`. */
export const useShareReceipt = () => useShareDownload(downloadReceiptPdf);
