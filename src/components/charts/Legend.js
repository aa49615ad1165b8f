import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing} from '~theme';
import {AppText} from '../content/AppText';

export const LegendEntry = ({label, color}) => (
  <View style={styles.entry}>
    <View style={[styles.swatch, {backgroundColor: color}]} />
    <AppText variant="caption" color="textSecondary" style={styles.label}>
      {label}
    </AppText>
  </View>
);

export const Legend = ({labels, seriesColors}) => (
  <View style={styles.legend}>
    {labels.map((label, index) => (
      <LegendEntry key={label} label={label} color={seriesColors[index]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg},
  entry: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  swatch: {width: sizes.dot, height: sizes.dot, borderRadius: radii.round},
  label: {flexShrink: 1},
});
