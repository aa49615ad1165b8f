import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {useEffect, useEffectEvent} from 'react';
import {Platform, StyleSheet} from 'react-native';

// dayjs parses 'YYYY-MM-DD' as local midnight. `new Date` would parse it as UTC,
// which is the previous day west of Greenwich.
function toPickerProps({value, minimumDate, maximumDate}) {
  return {
    mode: 'date',
    value: dayjs(value).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate
      ? dayjs(maximumDate).endOf('day').toDate()
      : undefined,
  };
}

const toIsoDate = date => dayjs(date).format('YYYY-MM-DD');

const InlineCalendar = ({isDark, onChange, ...dates}) => (
  <DateTimePicker
    {...toPickerProps(dates)}
    display="inline"
    themeVariant={isDark ? 'dark' : 'light'}
    onValueChange={(event, date) => onChange(toIsoDate(date))}
    style={styles.calendar}
  />
);

// The library's Android component reopens its dialog whenever a callback prop
// changes, which discards the user's selection. This opens it once per mount.
const CalendarDialog = ({onChange, onDismiss, ...dates}) => {
  const handleValueChange = useEffectEvent((event, date) =>
    onChange(toIsoDate(date)),
  );
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getPickerProps = useEffectEvent(() => toPickerProps(dates));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerProps(),
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

export const isDatePickerInline = Platform.OS === 'ios';

export const DatePicker = isDatePickerInline ? InlineCalendar : CalendarDialog;

const styles = StyleSheet.create({calendar: {alignSelf: 'center'}});
