import {RULE_ENDINGS} from '@kaambahi/domain/recurring/form';
import {
  FREQUENCIES,
  hasProposedStart,
  proposeStartDate,
} from '@kaambahi/domain/recurring/schedule';
import {
  DateField,
  FieldRow,
  SegmentedField,
  SelectField,
  TextField,
} from '~components';
import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

/** `invoiceDate` is given for a new rule, whose start follows the frequency until the user sets it. */
export const ScheduleFields = ({invoiceDate}) => {
  const {t} = useTranslation();
  const {values, setValue} = useFormContext();
  const {startDate, ending} = values;
  const followsFrequency = invoiceDate && hasProposedStart(values, invoiceDate);
  const proposeStart = nextFrequency =>
    setValue('startDate', proposeStartDate(invoiceDate, nextFrequency));

  return (
    <>
      <FieldRow>
        <SelectField
          name="frequency"
          label={t('recurring.setup.frequency')}
          options={FREQUENCIES.map(value => ({
            value,
            label: t(`recurring.frequencies.${value}`),
          }))}
          onChange={followsFrequency ? proposeStart : undefined}
        />
        <DateField name="startDate" label={t('recurring.setup.startDate')} />
      </FieldRow>
      <SegmentedField
        name="ending"
        label={t('recurring.setup.ending')}
        options={RULE_ENDINGS.map(value => ({
          value,
          label: t(`recurring.setup.endings.${value}`),
        }))}
      />
      {ending === 'date' && (
        <DateField
          name="endDate"
          label={t('recurring.setup.endDate')}
          hint={t('recurring.setup.endDateHint')}
          minimumDate={startDate}
        />
      )}
      {ending === 'count' && (
        <TextField
          name="remainingCount"
          preset="integer"
          label={t('recurring.setup.remainingCount')}
        />
      )}
    </>
  );
};
