import {StyleSheet, View} from 'react-native';
import {Amount, AppText, StatusPill} from '~components';
import {spacing} from '~theme';

/** The figure that the screen of a document, a client or a recurring bill leads with. */
export const HeadlineAmount = ({
  label,
  amount,
  currency,
  pill,
  caption,
  captionTone,
  isCancelled,
}) => (
  <View accessible>
    <View style={styles.heading}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {pill && <StatusPill {...pill} />}
    </View>
    <Amount
      variant="display"
      align="left"
      value={amount}
      currency={currency}
      style={isCancelled && styles.cancelled}
    />
    {caption && (
      <AppText variant="label" color="textSecondary" tone={captionTone}>
        {caption}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  cancelled: {textDecorationLine: 'line-through'},
});
