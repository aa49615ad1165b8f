import {MAX_PAGE_SIZE} from '@kaambahi/domain/limits';
import {tasks} from '~redux/slices/tasksSlice';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';

/** Returns every task that matches `filter`, which must name a project or an assignee. */
export const useTaskList = filter =>
  useRecordList(
    tasks,
    {...filter, limit: MAX_PAGE_SIZE},
    {loadsAllPages: true},
  );

export function useTask(id) {
  const {record, request} = useRecord(tasks, id);
  return {task: record, request};
}
