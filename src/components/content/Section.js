import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {isTextLarge, spacing} from '~theme';
import {TextButton} from '../buttons/TextButton';
import {AppText} from './AppText';
import {Card} from './Card';

export const SectionTitle = memo(({title, action}) => (
  <View style={styles.heading}>
    <AppText
      variant="section"
      role="heading"
      aria-level={2}
      style={styles.title}>
      {title}
    </AppText>
    {action && (
      <TextButton {...action} style={!isTextLarge() && styles.action} />
    )}
  </View>
));

/** A title and an optional action above a Card. */
export const Section = ({title, action, ...cardProps}) => (
  <View style={styles.section}>
    <SectionTitle title={title} action={action} />
    <Card {...cardProps} />
  </View>
);

const styles = StyleSheet.create({
  section: {gap: spacing.sm, marginTop: spacing.xs},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: {maxWidth: '100%'},
  // The touch target overhangs, so headings keep one height.
  action: {marginVertical: -spacing.md},
});
