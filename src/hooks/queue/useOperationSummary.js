import {formatDate, formatInstant} from '@kaambahi/domain/dateFormats';
import {formatDuration} from '@kaambahi/domain/time/durations';
import _ from 'lodash';
import {useSelector} from 'react-redux';
import {useTranslation} from '~context/TranslationContext';
import {isTimerDiscard} from '~redux/queue/operations';
import {selectParentName} from '~redux/slices/commentsSlice';
import {projects} from '~redux/slices/projectsSlice';
import {tasks} from '~redux/slices/tasksSlice';

// The record's own copy of a name outlives the member's access to its source.
const selectParentNames = (state, record) =>
  _.compact([
    projects.selectEntities(state)[record.projectId]?.name ??
      record.projectName,
    tasks.selectEntities(state)[record.taskId]?.title ?? record.taskTitle,
    selectParentName(state, record) ?? record.parentName,
  ]).join(' · ');

const SUMMARISERS = {
  tasks: ({record, fields}, t) => ({
    title: record.title,
    detail:
      fields?.status &&
      t('unsent.taskStatus', {status: t(`tasks.statuses.${fields.status}`)}),
    typedText: fields?.description,
  }),

  checklistItems: ({record, fields}, t) => ({
    title: record.title,
    detail:
      _.has(fields, 'done') &&
      t(fields.done ? 'unsent.ticked' : 'unsent.unticked'),
  }),
  comments: ({record}) => ({
    detail: _.map(record.attachments, 'name').join(', '),
    typedText: record.body,
  }),

  timeEntries: ({record}, t) => ({
    title: record.minutes
      ? t('unsent.entryTitle', {
          duration: formatDuration(record.minutes),
          date: formatDate(record.date),
        })
      : record.timerStartedAt &&
        t('unsent.timerTitle', {time: formatInstant(record.timerStartedAt)}),
    typedText: record.note,
  }),
};

/** Describes a queued operation as `{label, title, subtitle, typedText}`. */
export function useOperationSummary(operation) {
  const {t} = useTranslation();
  const {resource, method, record} = operation;
  const parentNames = useSelector(state => selectParentNames(state, record));
  const {title, detail, typedText} = SUMMARISERS[resource](operation, t);
  const labelKey = isTimerDiscard(operation) ? 'discard' : method;

  return {
    label: t(`unsent.labels.${resource}.${labelKey}`),
    title,
    subtitle: _.compact([parentNames, detail]).join(' · '),
    typedText,
  };
}
