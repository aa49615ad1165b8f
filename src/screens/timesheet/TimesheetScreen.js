import {
  getWeekStart,
  isWeekLocked,
  needsSubmission,
} from '@kaambahi/domain/time/weeks';
import {useState} from 'react';
import {Button, Page, RequestState} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useSubmitWeek} from '~hooks/time/useSubmitWeek';
import {useOwnWeek} from '~hooks/time/useWeeks';
import {useToday} from '~hooks/useToday';
import {WeekEntries} from './components/WeekEntries';
import {WeekNotice} from './components/WeekNotice';
import {WeekPicker} from './components/WeekPicker';
import {WeekSummary} from './components/WeekSummary';
import {AddRowsSheet} from './gridEditor/AddRowsSheet';
import {CellBar} from './gridEditor/CellBar';
import {useDraftGuard} from './gridEditor/useDraftGuard';
import {useGridEditor} from './gridEditor/useGridEditor';
import {useRevealRow} from './gridEditor/useRevealRow';
import {useEntrySheet} from './useEntrySheet';

export const TimesheetScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const today = useToday();
  const {week, previousWeek, request} = useOwnWeek(route.params?.date ?? today);
  const editor = useGridEditor(week, previousWeek);
  const settleDrafts = useDraftGuard(editor);
  const {scrollRef, rowRef} = useRevealRow(editor);
  const [isAddingRows, setIsAddingRows] = useState(false);
  const submitWeek = useSubmitWeek();
  const {entrySheet, openEntry} = useEntrySheet();
  const isLocked = isWeekLocked(week);
  const isCurrent = week.startDate === getWeekStart(today);

  const afterEditing = action => value => {
    editor.finishEditing();
    action(value);
  };
  const logTime = afterEditing(() =>
    openEntry({date: isCurrent ? today : week.startDate}),
  );
  const addRows = afterEditing(() => setIsAddingRows(true));
  const showWeek = afterEditing(date => navigation.setParams({date}));

  const submitButton = needsSubmission(week, today) && (
    <Button
      variant="primary"
      label={t('timesheet.submit.action')}
      onPress={async () => (await settleDrafts()) && submitWeek(week)}
    />
  );

  return (
    <Page
      title={t('timesheet.title')}
      // The week picker must stay mounted while another week loads.
      request={
        request.hasData ? request : {hasData: true, reload: request.reload}
      }
      onCreate={isLocked ? undefined : logTime}
      createLabel={t('time.log')}
      scrollRef={scrollRef}
      footer={
        editor.cell ? (
          <CellBar editor={editor} onOpenEntry={openEntry} />
        ) : (
          submitButton
        )
      }>
      <WeekSummary week={request.hasData ? week : null}>
        <WeekPicker date={week.startDate} onChange={showWeek} />
      </WeekSummary>
      <WeekNotice week={week} />
      {request.hasData ? (
        <WeekEntries
          startDate={week.startDate}
          entries={week.entries}
          editor={editor}
          selectedRowRef={rowRef}
          onOpen={openEntry}
          onAdd={isLocked ? undefined : openEntry}
          onAddRows={isLocked ? undefined : addRows}
          emptyAction={
            isLocked
              ? undefined
              : {label: t('timesheet.addRows'), onPress: addRows}
          }
        />
      ) : (
        <RequestState request={request} />
      )}
      {isAddingRows && (
        <AddRowsSheet editor={editor} onClose={() => setIsAddingRows(false)} />
      )}
      {entrySheet}
    </Page>
  );
};
