import {ScrollView, StyleSheet} from 'react-native';
import {sizes, spacing} from '~theme';

/** A scrolling column with the standard gutters and gaps. */
export const ScrollArea = ({contentContainerStyle, ...props}) => (
  <ScrollView
    // Lets a hardware keyboard scroll content that has no buttons.
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, contentContainerStyle]}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.content,
    padding: spacing.lg,
  },
});
