import {itemActions, itemCounts, items} from '~redux/slices/itemsSlice';
import {useActions} from '../data/useActions';
import {useCounts} from '../data/useCounts';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';

export const useItemList = filter => useRecordList(items, filter);

export const useItemCounts = () => useCounts(itemCounts);

export function useItem(id) {
  const {record, request} = useRecord(items, id);
  return {item: record, request};
}

export const useItemActions = () => useActions(itemActions);
