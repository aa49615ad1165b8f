import MailCheck from 'lucide-react-native/icons/mail-check';
import {useState} from 'react';
import {
  EmptyState,
  FilterChips,
  Page,
  RecordList,
  SectionTitle,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {
  useRecipientCounts,
  useRecipientList,
  useReminderSchedule,
} from '~hooks/reminders/useReminders';
import {RecipientRow} from './components/RecipientRow';
import {ScheduleCard} from './components/ScheduleCard';

const FILTERS = {due: {isDue: true}, skipped: {isDue: false}};

export const ReminderSettingsScreen = () => {
  const {t} = useTranslation();
  const [filterKey, setFilterKey] = useState('due');
  const {schedule, request} = useReminderSchedule();
  const list = useRecipientList(FILTERS[filterKey]);
  const counts = useRecipientCounts();
  const filterOptions = Object.keys(FILTERS).map(key => ({
    value: key,
    label: t(`reminders.recipients.${key}.label`),
    count: counts?.[key],
  }));

  return (
    <Page
      title={t('reminders.schedule.title')}
      subtitle={t('reminders.schedule.subtitle')}
      request={request}
      isScrollable={false}>
      <RecordList
        list={list}
        renderRow={recipient => <RecipientRow recipient={recipient} />}
        header={
          <>
            <ScheduleCard schedule={schedule} />
            <SectionTitle
              title={t(
                schedule?.enabled
                  ? 'reminders.recipients.title'
                  : 'reminders.recipients.previewTitle',
              )}
            />
            <FilterChips
              options={filterOptions}
              value={filterKey}
              onChange={setFilterKey}
            />
          </>
        }
        emptyState={
          <EmptyState
            isCompact
            icon={MailCheck}
            message={t(`reminders.recipients.${filterKey}.empty`)}
          />
        }
      />
    </Page>
  );
};
