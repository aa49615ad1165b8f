import {
  documentActions,
  documentCounts,
  documentHistory,
  documents,
} from '~redux/slices/documentsSlice';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';

export const useDocumentList = filter => useRecordList(documents, filter);

export const useDocumentCounts = type => useQuery(documentCounts, {type}).data;

export function useDocument(id) {
  const {record, request} = useRecord(documents, id);
  return {document: record, request};
}

export const useDocumentHistory = id =>
  useQuery(documentHistory, id).data?.items;

export const useDocumentActions = () => useActions(documentActions);
