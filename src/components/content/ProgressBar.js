import _ from 'lodash';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes} from '~theme';

/** `fraction` runs from 0 to 1. `label` is read by screen readers only. */
export const ProgressBar = ({fraction, label, tone, fillColor}) => {
  const {colors, tones} = useTheme();
  const percent = Math.round(_.clamp(fraction || 0, 0, 1) * 100);
  const toneColor = tone ? tones[tone].text : colors.primary;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.track}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: fillColor ?? toneColor},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {height: sizes.bar, borderRadius: radii.round, overflow: 'hidden'},
});
