import {useSelector} from 'react-redux';
import {
  projectActions,
  projectCounts,
  projects,
  selectWorkableProjects,
} from '~redux/slices/projectsSlice';
import {useActions} from '../data/useActions';
import {useCounts} from '../data/useCounts';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';

export const useProjectList = filter => useRecordList(projects, filter);

export const useProjectCounts = () => useCounts(projectCounts);

export function useProject(id) {
  const {record, request} = useRecord(projects, id);
  return {project: record, request};
}

/** Returns the project if it is on the device, without a request. */
export const useCachedProject = id =>
  useSelector(state => projects.selectEntities(state)[id]);

export const useWorkableProjects = () => useSelector(selectWorkableProjects);

export const useProjectActions = () => useActions(projectActions);
