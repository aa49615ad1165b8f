import {StyleSheet, View} from 'react-native';
import {AppText} from '~components';
import {spacing} from '~theme';

/** Unlike a ListRow's subtitle, `note` is never cut short. */
export const NoteRow = ({title, note, tone}) => (
  <View accessible style={styles.row}>
    <AppText variant="bodyMedium" tone={tone}>
      {title}
    </AppText>
    <AppText variant="caption" color="textSecondary">
      {note}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
