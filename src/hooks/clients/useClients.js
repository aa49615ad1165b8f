import {clientActions, clientCounts, clients} from '~redux/slices/clientsSlice';
import {useActions} from '../data/useActions';
import {useCounts} from '../data/useCounts';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';

export const useClientList = filter => useRecordList(clients, filter);

export const useClientCounts = () => useCounts(clientCounts);

export function useClient(id) {
  const {record, request} = useRecord(clients, id);
  return {client: record, request};
}

export const useClientActions = () => useActions(clientActions);
