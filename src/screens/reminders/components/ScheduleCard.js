import {useState} from 'react';
import {Button, Card, DetailRow, Divider, SwitchControl} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useToggleSchedule} from '~hooks/reminders/useToggleSchedule';
import {useAsyncPress} from '~hooks/useAsyncPress';
import {TIMING_FIELDS, TimingSheet} from './TimingSheet';

export const ScheduleCard = ({schedule}) => {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const {handlePress} = useAsyncPress(useToggleSchedule(schedule));

  return (
    <Card>
      <SwitchControl
        label={t('reminders.schedule.switch')}
        hint={t('reminders.schedule.hint')}
        value={schedule.enabled}
        onChange={handlePress}
      />
      <Divider />
      {TIMING_FIELDS.map(name => (
        <DetailRow
          key={name}
          label={t(`reminders.timing.${name}.label`)}
          value={t(`reminders.timing.${name}.value`, {count: schedule[name]})}
        />
      ))}
      <Button
        variant="secondary"
        label={t('reminders.timing.action')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TimingSheet schedule={schedule} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
};
