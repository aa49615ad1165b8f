import {addWeeks, getWeekStart} from '@kaambahi/domain/time/weeks';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {Card, EmptyState, RecordList} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useUnsubmittedWeekList} from '~hooks/time/useWeeks';
import {useToday} from '~hooks/useToday';
import {WeekPicker} from '~screens/timesheet/components/WeekPicker';
import {WeekRow} from './WeekRow';

export const UnsubmittedWeeks = () => {
  const {t} = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(addWeeks(getWeekStart(today), -1));
  const list = useUnsubmittedWeekList(date);

  return (
    <RecordList
      list={list}
      header={
        <Card isList>
          <WeekPicker date={date} onChange={setDate} />
        </Card>
      }
      renderRow={week => (
        <WeekRow
          week={week}
          subtitle={t(
            `approvals.unsubmitted.${week.minutes === 0 ? 'empty' : week.status}`,
          )}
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
