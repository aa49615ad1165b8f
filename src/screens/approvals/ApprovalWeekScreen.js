import {formatDuration} from '@kaambahi/domain/time/durations';
import {getActivityName, sumMinutes} from '@kaambahi/domain/time/entries';
import {formatDay, formatWeek} from '@kaambahi/domain/time/formats';
import {Notice, Page} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useWeek} from '~hooks/time/useWeeks';
import {joinDetails} from '~screens/timesheet/components/EntryRow';
import {WeekEntries} from '~screens/timesheet/components/WeekEntries';
import {WeekNotice} from '~screens/timesheet/components/WeekNotice';
import {WeekSummary} from '~screens/timesheet/components/WeekSummary';
import {useDecisionButtons} from './useDecisionButtons';

const WeekReview = ({week, entries}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const hiddenProjects = week.projects.filter(
    ({id}) => !entries.some(entry => entry.projectId === id),
  );
  const isAllHidden = entries.length === 0 && hiddenProjects.length > 0;
  const isUnreviewed = week.canApprove && week.approvedProjectIds.length === 0;

  const showEntry = entry =>
    dialogs.alert({
      title: getActivityName(entry),
      message: [
        joinDetails([
          formatDay(entry.date),
          entry.minutes && formatDuration(entry.minutes),
          t(entry.billable ? 'time.billable' : 'time.nonBillable'),
        ]),
        entry.note ?? t('approvals.noNote'),
      ].join('\n\n'),
    });

  return (
    <>
      <WeekSummary week={week} />
      {!isUnreviewed && <WeekNotice week={week} />}
      {week.status === 'submitted' && week.previousReason ? (
        <Notice
          tone="warning"
          title={t('approvals.previousReason')}
          message={week.previousReason}
        />
      ) : null}
      {hiddenProjects.length > 0 && (
        <Notice
          tone="neutral"
          message={t('approvals.otherProjects', {
            duration: formatDuration(sumMinutes(hiddenProjects)),
          })}
        />
      )}
      {!isAllHidden && (
        <WeekEntries
          startDate={week.startDate}
          entries={entries}
          onOpen={showEntry}
        />
      )}
    </>
  );
};

export const ApprovalWeekScreen = ({route}) => {
  const {t} = useTranslation();
  const {week, entries, request} = useWeek(route.params.id);
  const decisionButtons = useDecisionButtons(week);

  return (
    <Page
      title={week?.memberName ?? t('timesheet.title')}
      subtitle={week && formatWeek(week.startDate)}
      request={request}
      footer={decisionButtons}>
      <WeekReview week={week} entries={entries} />
    </Page>
  );
};
