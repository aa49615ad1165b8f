import {memo} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {useTapGuard} from '~context/TapGuardContext';
import {useTheme} from '~context/ThemeContext';
import {sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../content/AppText';
import {ControlFrame} from './ControlFrame';

export const SwitchControl = memo(
  ({label, hint, value, onChange, isDisabled, error, containerRef}) => {
    const {colors} = useTheme();
    const guardTap = useTapGuard();

    return (
      <ControlFrame error={error} containerRef={containerRef}>
        <View style={styles.row}>
          {/* Widens the touch target. Screen readers use the Switch itself. */}
          <Touchable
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
          </Touchable>
          <Switch
            accessibilityLabel={label}
            accessibilityHint={hint}
            value={Boolean(value)}
            disabled={isDisabled}
            onValueChange={isOn => guardTap(() => onChange(isOn))}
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
