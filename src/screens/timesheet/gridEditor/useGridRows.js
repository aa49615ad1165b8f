import {isProjectOpen} from '@kaambahi/domain/projects/status';
import {getActivityKey} from '@kaambahi/domain/time/entries';
import {buildGridRows} from '@kaambahi/domain/time/grid';
import {isWeekLocked} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectRefusedOperations} from '~redux/queue/queueSlice';
import {projects} from '~redux/slices/projectsSlice';

/** Returns the time of the week `weekId` that waits in Needs attention, each entry with its `problem`. */
const listRefusedEntries = (operations, weekId) =>
  operations
    .filter(({record, fields}) => record.weekId === weekId && fields?.minutes)
    .map(({record, problem}) => ({...record, problem}));

const addRefusedEntries = (row, refusedEntries) => ({
  ...row,
  days: row.days.map(day => ({
    ...day,
    refusedEntry: refusedEntries.find(
      entry => entry.date === day.date && getActivityKey(entry) === row.key,
    ),
  })),
});

/** Returns the rows of `week`, with an empty one for each activity of `previousWeek` or of `addRow`. */
export function useGridRows(week, previousWeek) {
  const projectsById = useSelector(projects.selectEntities);
  const refusedOperations = useSelector(selectRefusedOperations);
  const [activitiesByWeek, setActivitiesByWeek] = useState({});
  const addedActivities = activitiesByWeek[week.id];

  const rows = useMemo(() => {
    const refusedEntries = listRefusedEntries(refusedOperations, week.id);
    const carriedOverEntries = previousWeek.entries.filter(
      ({projectId}) =>
        !isWeekLocked(week) &&
        projectsById[projectId] &&
        isProjectOpen(projectsById[projectId]),
    );
    const otherActivities = [
      ...(addedActivities ?? []),
      ...refusedEntries,
      ...carriedOverEntries,
    ].map(entry => ({...entry, date: null}));
    return buildGridRows(
      [...week.entries, ...otherActivities],
      week.startDate,
    ).map(row => addRefusedEntries(row, refusedEntries));
  }, [week, previousWeek, projectsById, refusedOperations, addedActivities]);

  function addRow(activity) {
    if (!_.some(addedActivities, activity)) {
      setActivitiesByWeek(current => ({
        ...current,
        [week.id]: [...(current[week.id] ?? []), activity],
      }));
    }
  }

  return {rows, addRow};
}
