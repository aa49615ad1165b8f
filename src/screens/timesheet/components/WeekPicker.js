import {formatWeek} from '@kaambahi/domain/time/formats';
import {addWeeks, getWeekStart} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, IconButton, PickerSheet, Touchable} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '~hooks/useToday';
import {sizes, spacing} from '~theme';
import {useWeekName} from '~hooks/time/useWeekName';

const LISTED_WEEK_COUNT = 53;

/** Steps from the week that starts on `date`. Tapping the dates lists the past year's weeks. */
export const WeekPicker = ({date, onChange}) => {
  const {t} = useTranslation();
  const currentStart = getWeekStart(useToday());
  const getWeekName = useWeekName();
  const [isListOpen, setIsListOpen] = useState(false);

  const listOptions = () =>
    _.times(LISTED_WEEK_COUNT, index => addWeeks(currentStart, -index)).map(
      value => ({
        value,
        label: formatWeek(value),
        description: getWeekName(value),
      }),
    );

  return (
    <View style={styles.row}>
      <IconButton
        isRepeatable
        icon={ChevronLeft}
        label={t('timesheet.previousWeek')}
        onPress={() => onChange(addWeeks(date, -1))}
      />
      <Touchable
        accessibilityHint={t('timesheet.chooseWeek')}
        onPress={() => setIsListOpen(true)}
        style={styles.dates}>
        <AppText variant="strong" align="center">
          {formatWeek(date)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {getWeekName(date)}
        </AppText>
      </Touchable>
      <IconButton
        isRepeatable
        icon={ChevronRight}
        label={t('timesheet.nextWeek')}
        isDisabled={date >= currentStart}
        onPress={() => onChange(addWeeks(date, 1))}
      />
      {isListOpen && (
        <PickerSheet
          title={t('timesheet.chooseWeek')}
          options={listOptions()}
          selectedValues={[date]}
          onSelect={startDate => onChange(startDate)}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', padding: spacing.xs},
  dates: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
  },
});
