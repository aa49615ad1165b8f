import {isProjectOpen} from '@kaambahi/domain/projects/status';
import {getActivityName} from '@kaambahi/domain/time/entries';
import {createSelector} from '@reduxjs/toolkit';
import _ from 'lodash';
import {useSelector} from 'react-redux';
import {projects} from '~redux/slices/projectsSlice';
import {selectOwnEntries} from '~redux/actions/timeActions';

const RECENT_ACTIVITY_COUNT = 6;

const selectRecentActivities = createSelector(
  [selectOwnEntries, projects.selectEntities],
  (entries, projectsById) =>
    _.uniqBy(
      _.orderBy(entries, ['date', 'id'], ['desc', 'desc']),
      getActivityName,
    )
      .filter(
        ({projectId}) =>
          projectsById[projectId] && isProjectOpen(projectsById[projectId]),
      )
      .slice(0, RECENT_ACTIVITY_COUNT),
);

/** Returns the member's latest entry for each task, or project, that they recently worked on. */
export const useRecentActivities = () => useSelector(selectRecentActivities);
