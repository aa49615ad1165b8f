import {memo} from 'react';
import {Pressable, StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {sizes, spacing} from '~theme';
import {AppText} from '../content/AppText';
import {ControlFrame} from './ControlFrame';

export const SwitchControl = memo(
  ({label, hint, value, onChange, isDisabled, error, containerRef}) => {
    const {colors} = useTheme();

    return (
      <ControlFrame error={error} containerRef={containerRef}>
        <View style={styles.row}>
          {/* Widens the touch target. Screen readers use the Switch itself. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            disabled={isDisabled}
            onPress={() => onChange(!value)}
            style={styles.texts}>
            <AppText variant="bodyMedium">{label}</AppText>
            {hint ? (
              <AppText variant="caption" color="textSecondary">
                {hint}
              </AppText>
            ) : null}
          </Pressable>
          <Switch
            accessibilityLabel={label}
            accessibilityHint={hint}
            value={Boolean(value)}
            disabled={isDisabled}
            onValueChange={onChange}
            thumbColor={colors.switchThumb}
            trackColor={{false: colors.outline, true: colors.primary}}
          />
        </View>
      </ControlFrame>
    );
  },
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  texts: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingRight: spacing.md,
  },
});
