import {
  getWeekStart,
  isWeekLocked,
  needsSubmission,
} from '@kaambahi/domain/time/weeks';
import {Button, Page, RequestState} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useSubmitWeek} from '~hooks/time/useSubmitWeek';
import {useCarriedOverRows, useOwnWeek} from '~hooks/time/useWeeks';
import {useToday} from '~hooks/useToday';
import {WeekEntries} from './components/WeekEntries';
import {WeekNotice} from './components/WeekNotice';
import {WeekPicker} from './components/WeekPicker';
import {WeekSummary} from './components/WeekSummary';
import {useEntrySheet} from './useEntrySheet';

export const TimesheetScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const today = useToday();
  const {week, previousWeek, request} = useOwnWeek(route.params?.date ?? today);
  const carriedOverRows = useCarriedOverRows(week, previousWeek);
  const submitWeek = useSubmitWeek();
  const {entrySheet, openEntry} = useEntrySheet();
  const isLocked = isWeekLocked(week);
  const isCurrent = week.startDate === getWeekStart(today);

  const logTime = () => openEntry({date: isCurrent ? today : week.startDate});

  return (
    <Page
      title={t('timesheet.title')}
      // The week picker must stay mounted while another week loads.
      request={
        request.hasData ? request : {hasData: true, reload: request.reload}
      }
      onCreate={isLocked ? undefined : logTime}
      createLabel={t('time.log')}
      footer={
        needsSubmission(week, today) && (
          <Button
            variant="primary"
            label={t('timesheet.submit.action')}
            onPress={() => submitWeek(week)}
          />
        )
      }>
      <WeekSummary week={request.hasData ? week : null}>
        <WeekPicker
          date={week.startDate}
          onChange={date => navigation.setParams({date})}
        />
      </WeekSummary>
      <WeekNotice week={week} />
      {request.hasData ? (
        <WeekEntries
          startDate={week.startDate}
          entries={week.entries}
          carriedOverRows={isLocked ? [] : carriedOverRows}
          onOpen={openEntry}
          onAdd={isLocked ? undefined : openEntry}
          emptyAction={
            isLocked ? undefined : {label: t('time.logFirst'), onPress: logTime}
          }
        />
      ) : (
        <RequestState request={request} />
      )}
      {entrySheet}
    </Page>
  );
};
