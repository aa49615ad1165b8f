import {addDays} from '@kaambahi/domain/calendar';
import {
  documentActions,
  documentCounts,
  documentHistory,
  documents,
} from '~redux/slices/documentsSlice';
import {useActions} from '../data/useActions';
import {useCounts} from '../data/useCounts';
import {useQuery} from '../data/useQuery';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';
import {useToday} from '../useToday';

export function useDocumentList({overdue, ...filter}, options) {
  const today = useToday();
  // Filtered by due date, because a cached record's `overdue` is as of the day it was fetched.
  const overdueFilter = overdue && {unpaid: true, dueTo: addDays(today, -1)};
  return useRecordList(documents, {...filter, ...overdueFilter}, options);
}

export const useDocumentCounts = type => useCounts(documentCounts, {type});

export function useDocument(id) {
  const {record, request} = useRecord(documents, id);
  return {document: record, request};
}

export const useDocumentHistory = id =>
  useQuery(documentHistory, id).data?.items;

export const useDocumentActions = () => useActions(documentActions);
