import _ from 'lodash';
import {timeBillingActions} from '~redux/actions/timeBillingActions';
import {
  documentTimesheet,
  projectMargin,
  projectUnbilledTime,
  unbilledTime,
} from '~redux/queries/timeBillingQueries';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';

export const useTimeBillingActions = () => useActions(timeBillingActions);

export function useUnbilledTime(period) {
  const {data, request} = useQuery(unbilledTime, period);
  return {unbilled: data, request};
}

export function useProjectUnbilledTime(projectId, {from, to} = {}) {
  const {data, request} = useQuery(
    projectUnbilledTime,
    _.pickBy({projectId, from, to}),
  );
  return {unbilled: data, request};
}

export function useProjectMargin(projectId) {
  const {data, request} = useQuery(projectMargin, projectId);
  return {margin: data, request};
}

/** Returns the rows of a document's timesheet page, or undefined until they load. */
export const useDocumentTimesheet = (id, lineIds) =>
  useQuery(documentTimesheet, {id, lineIds}).data?.items;
