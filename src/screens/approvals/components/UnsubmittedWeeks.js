import {getIndiaDate} from '@kaambahi/domain/calendar';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {canRemind} from '@kaambahi/domain/time/approval';
import {addWeeks, getWeekStart} from '@kaambahi/domain/time/weeks';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {Card, EmptyState, IconButton, RecordList} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useActions} from '~hooks/data/useActions';
import {useUnsubmittedWeekList} from '~hooks/time/useWeeks';
import {useCurrentMember} from '~hooks/useSession';
import {useToday} from '~hooks/useToday';
import {approvalActions} from '~redux/slices/timesheetWeeksSlice';
import {CardActions} from '~screens/timesheet/components/CardActions';
import {joinDetails} from '~screens/timesheet/components/EntryRow';
import {WeekPicker} from '~screens/timesheet/components/WeekPicker';
import {WeekRow} from './WeekRow';

function useSendReminders() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {sendReminders} = useActions(approvalActions);

  return async fields => {
    const memberIds = await sendReminders(fields);
    dialogs.showToast({
      message: t('approvals.remind.done', {count: memberIds.length}),
    });
  };
}

const UnsubmittedRow = ({week, isRemindable, onRemind}) => {
  const {memberName, minutes, status, remindedAt} = week;
  const {t} = useTranslation();
  const today = useToday();
  const remindedDate = remindedAt && getIndiaDate(remindedAt);
  const subtitle = joinDetails([
    t(`approvals.unsubmitted.${minutes === 0 ? 'empty' : status}`),
    remindedDate &&
      t('approvals.remind.sent', {date: formatDate(remindedDate)}),
  ]);

  return (
    <WeekRow
      week={week}
      // One replaces the other, so that a reminder does not move the rows below.
      {...(remindedDate === today
        ? {pill: {tone: 'info', label: t('approvals.remind.sentToday')}}
        : {subtitle})}
      trailing={
        <IconButton
          icon={BellRing}
          color="primary"
          label={t('approvals.remind.one', {name: memberName})}
          isDisabled={!isRemindable}
          onPress={onRemind}
        />
      }
    />
  );
};

export const UnsubmittedWeeks = ({initialDate}) => {
  const {t} = useTranslation();
  const today = useToday();
  const member = useCurrentMember();
  const sendReminders = useSendReminders();
  const [date, setDate] = useState(
    initialDate ?? addWeeks(getWeekStart(today), -1),
  );
  const list = useUnsubmittedWeekList(date);
  const remindableWeeks = list.records.filter(week =>
    canRemind(member, week, today),
  );

  return (
    <RecordList
      list={list}
      header={
        <Card isList>
          <WeekPicker date={date} onChange={setDate} />
          {list.records.length > 1 && (
            <CardActions
              actions={[
                {
                  label: t('approvals.remind.all'),
                  icon: BellRing,
                  isDisabled: remindableWeeks.length === 0,
                  onPress: () => sendReminders({date}),
                },
              ]}
            />
          )}
        </Card>
      }
      renderRow={week => (
        <UnsubmittedRow
          week={week}
          isRemindable={remindableWeeks.includes(week)}
          onRemind={() => sendReminders({date, memberIds: [week.memberId]})}
        />
      )}
      emptyState={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          message={t('approvals.empty.unsubmitted')}
        />
      }
    />
  );
};
