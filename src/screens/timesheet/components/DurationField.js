import {formatDuration, parseDuration} from '@kaambahi/domain/time/durations';
import {View} from 'react-native';
import {FilterChips, TextField} from '~components';
import {useFormGetter, useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

const COMMON_DURATIONS = [15, 30, 60, 120, 240, 480].map(value => ({
  value,
  label: formatDuration(value),
}));

export const DurationField = () => {
  const {t} = useTranslation();
  const getForm = useFormGetter();
  const text = useFormSelector(form => form.values.minutes);
  const minutes = parseDuration(text);
  const parsedText = minutes ? formatDuration(minutes) : text;

  return (
    <View>
      <TextField
        name="minutes"
        label={t('time.fields.duration')}
        placeholder={t('time.durationExamples')}
        suffix={parsedText === text ? undefined : parsedText}
        preset="verbatim"
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        onSubmitEditing={() => getForm().submit()}
      />
      <FilterChips
        options={COMMON_DURATIONS}
        value={minutes}
        onChange={value => getForm().setValue('minutes', formatDuration(value))}
      />
    </View>
  );
};
