import {useSelector} from 'react-redux';
import {
  projectActions,
  projectCounts,
  projects,
} from '~redux/slices/projectsSlice';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';

export const useProjectList = filter => useRecordList(projects, filter);

export const useProjectCounts = () => useQuery(projectCounts).data;

export function useProject(id) {
  const {record, request} = useRecord(projects, id);
  return {project: record, request};
}

/** Returns the project if it is on the device, without a request. */
export const useCachedProject = id =>
  useSelector(state => projects.selectEntities(state)[id]);

export const useProjectActions = () => useActions(projectActions);
