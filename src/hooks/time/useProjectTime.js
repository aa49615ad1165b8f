import {addShare, calculateShareChange} from '@kaambahi/domain/time/shares';
import {createSelector} from '@reduxjs/toolkit';
import _ from 'lodash';
import {shallowEqual, useSelector} from 'react-redux';
import {taskTimeSummary} from '~redux/queries/timeQueries';
import {selectSenderStatus} from '~redux/queue/queueSlice';
import {selectMember} from '~redux/slices/sessionSlice';
import {selectIsOnline} from '~redux/slices/syncSlice';
import {projectTimeSummary, timeEntries} from '~redux/slices/timeEntriesSlice';
import {useQuery} from '../data/useQuery';

// During a normal send, a total would rise, fall as the edit leaves the queue, and rise on refetch.
const selectIsQueueBlocked = state =>
  !selectIsOnline(state) || selectSenderStatus(state) === 'backoff';

/** Returns the entries that blocked edits affect, `before` and `after` those edits. */
const selectBlockedEntries = createSelector(
  [
    selectIsQueueBlocked,
    timeEntries.selectAffectedRecords,
    timeEntries.selectEntities,
  ],
  (isBlocked, affectedRecords, entities) => {
    const firstVersions = isBlocked ? _.uniqBy(affectedRecords, 'id') : [];
    return {
      before: _.reject(firstVersions, 'isUnsent'),
      after: _.compact(firstVersions.map(({id}) => entities[id])),
    };
  },
);

const useUnsentShare = projectId =>
  useSelector(
    state =>
      calculateShareChange(
        selectMember(state)?.id,
        _.mapValues(selectBlockedEntries(state), entries =>
          _.filter(entries, {projectId}),
        ),
      ),
    shallowEqual,
  );

/** Includes the member's unsent edits. */
export const useLoggedMinutes = project =>
  project.loggedMinutes + useUnsentShare(project.id).minutes;

/** Includes the member's unsent edits. */
export function useProjectTimeSummary(projectId) {
  const {data, request} = useQuery(projectTimeSummary, projectId);
  const unsentShare = useUnsentShare(projectId);
  return {summary: data && addShare(data, unsentShare), request};
}

export function useTaskTimeSummary({id: taskId, projectId}) {
  const {data, request} = useQuery(taskTimeSummary, {projectId, taskId});
  return {summary: data, request};
}
