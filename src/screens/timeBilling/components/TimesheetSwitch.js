import {
  isTimeLine,
  setTimesheetPage,
} from '@kaambahi/domain/timeBilling/timeLines';
import _ from 'lodash';
import {Card, SwitchControl} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

/** Adds or removes the timesheet page of the draft in the enclosing form, if it bills time. */
export const TimesheetSwitch = () => {
  const {t} = useTranslation();
  const lines = useFormSelector(form => form.values.lines);
  const setValue = useFormSelector(form => form.setValue);

  return (
    lines.some(isTimeLine) && (
      <Card>
        <SwitchControl
          label={t('timeBilling.timesheet.attach')}
          hint={t('timeBilling.timesheet.hint')}
          value={_.some(lines, 'inTimesheet')}
          onChange={isOn => setValue('lines', setTimesheetPage(lines, isOn))}
        />
      </Card>
    )
  );
};
