import {isProjectOpen} from '@kaambahi/domain/projects/status';
import {getActivityKey} from '@kaambahi/domain/time/entries';
import {createSelector} from '@reduxjs/toolkit';
import _ from 'lodash';
import {useSelector} from 'react-redux';
import {projects} from '~redux/slices/projectsSlice';
import {selectOwnEntries} from '~redux/actions/timeActions';

const RECENT_ACTIVITY_COUNT = 6;

const isLater = (entry, other) =>
  entry.date === other.date ? entry.id > other.id : entry.date > other.date;

function findLatestEntries(entries) {
  const entriesByActivity = new Map();
  for (const entry of entries) {
    const key = getActivityKey(entry);
    const latestEntry = entriesByActivity.get(key);
    if (!latestEntry || isLater(entry, latestEntry)) {
      entriesByActivity.set(key, entry);
    }
  }
  return [...entriesByActivity.values()];
}

const selectRecentActivities = createSelector(
  [selectOwnEntries, projects.selectEntities],
  (entries, projectsById) =>
    _.orderBy(findLatestEntries(entries), ['date', 'id'], ['desc', 'desc'])
      .filter(
        ({projectId}) =>
          projectsById[projectId] && isProjectOpen(projectsById[projectId]),
      )
      .slice(0, RECENT_ACTIVITY_COUNT),
);

/** Returns the member's latest entry for each task, or project, that they recently worked on. */
export const useRecentActivities = () => useSelector(selectRecentActivities);
