import {MAX_PAGE_SIZE} from '@kaambahi/domain/limits';
import {isProjectOpen} from '@kaambahi/domain/projects/status';
import {sortByUrgency} from '@kaambahi/domain/projects/tasks';
import {useMemo} from 'react';
import {taskActions, tasks} from '~redux/slices/tasksSlice';
import {useActions} from '../data/useActions';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';
import {useCachedProject} from '../projects/useProjects';
import {useCurrentMember} from '../useSession';

/** Returns every task that matches `filter`, which must name a project or ask for open tasks. */
const useTaskList = filter =>
  useRecordList(
    tasks,
    {...filter, limit: MAX_PAGE_SIZE},
    {loadsAllPages: true},
  );

export function useProjectTaskList(projectId) {
  const project = useCachedProject(projectId);
  // Selects the same tasks, and places the list within the working set's.
  const openFilter = project && isProjectOpen(project) && {projectOpen: true};
  return useTaskList({projectId, ...openFilter});
}

export const useOpenTaskList = () => useTaskList({open: true});

export function useTask(id) {
  const {record, request} = useRecord(tasks, id);
  return {task: record, request};
}

/** Returns the member's open tasks, most urgent first. */
export function useMyTaskList() {
  const list = useTaskList({open: true, assigneeId: useCurrentMember().id});
  const records = useMemo(() => sortByUrgency(list.records), [list.records]);
  return {...list, records};
}

export const useTaskActions = () => useActions(taskActions);
