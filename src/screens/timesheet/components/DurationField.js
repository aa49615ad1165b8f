import {formatDuration, parseDuration} from '@kaambahi/domain/time/durations';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FilterChips, TextField} from '~components';
import {useFormContext} from '~context/FormContext';

const COMMON_DURATIONS = [15, 30, 60, 120, 240, 480].map(value => ({
  value,
  label: formatDuration(value),
}));

export const DurationField = () => {
  const {t} = useTranslation();
  const form = useFormContext();
  const minutes = parseDuration(form.values.minutes);
  const parsedText = minutes ? formatDuration(minutes) : form.values.minutes;

  return (
    <View>
      <TextField
        name="minutes"
        label={t('time.fields.duration')}
        placeholder={t('time.durationExamples')}
        suffix={parsedText === form.values.minutes ? undefined : parsedText}
        preset="verbatim"
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        onSubmitEditing={() => form.submit()}
      />
      <FilterChips
        options={COMMON_DURATIONS}
        value={minutes}
        onChange={value => form.setValue('minutes', formatDuration(value))}
      />
    </View>
  );
};
