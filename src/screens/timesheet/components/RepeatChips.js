import _ from 'lodash';
import Plus from 'lucide-react-native/icons/plus';
import {memo, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionChips} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {getChipLabel} from './RecentActivityChips';

const REPEATED_FIELDS = [
  'projectId',
  'projectName',
  'taskId',
  'taskTitle',
  'billable',
  'minutes',
];
// Short enough to show that more chips follow.
const MAX_TITLE_LENGTH = 24;

const EntryChips = memo(({entries, date, onRepeat}) => {
  const {t} = useTranslation();
  const shortEntries = entries.map(entry => ({
    ...entry,
    taskTitle:
      entry.taskTitle &&
      _.truncate(entry.taskTitle, {
        length: MAX_TITLE_LENGTH,
        omission: '…',
        separator: ' ',
      }),
  }));

  return (
    <View style={styles.row}>
      <ActionChips
        actions={entries.map((entry, index) => ({
          icon: Plus,
          label: getChipLabel(shortEntries[index], shortEntries),
          accessibilityLabel: t('time.repeat', {
            name: getChipLabel(entry, entries),
          }),
          onPress: () => onRepeat({..._.pick(entry, REPEATED_FIELDS), date}),
        }))}
      />
    </View>
  );
});

/** Offers each of `entries` again on `date`. `onRepeat` receives the first values of a new entry. */
export const RepeatChips = ({entries, date, onRepeat}) => {
  // Deferred, because every save reorders them behind its sheet.
  const shownEntries = useDeferredValue(entries);

  return <EntryChips entries={shownEntries} date={date} onRepeat={onRepeat} />;
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
});
