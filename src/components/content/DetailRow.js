import {isValidElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {isTextLarge, sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from './AppText';

/** Renders nothing when `value` is empty. */
export const DetailRow = ({label, value, isStrong, tone, onPress}) => {
  if ((value ?? '') === '') {
    return null;
  }
  const isStacked = isTextLarge();

  return (
    <Touchable
      accessible
      onPress={onPress}
      style={[
        styles.row,
        onPress && styles.pressable,
        isStacked && styles.column,
      ]}>
      <AppText
        variant={isStrong ? 'button' : 'body'}
        color={isStrong ? 'text' : 'textSecondary'}
        style={!isStacked && styles.label}>
        {label}
      </AppText>
      <View style={[styles.value, !isStacked && styles.fill]}>
        {isValidElement(value) ? (
          value
        ) : (
          <AppText
            variant={isStrong ? 'button' : 'bodyMedium'}
            color={onPress ? 'primary' : 'text'}
            tone={tone}
            align="right"
            selectable={!onPress}
            style={[styles.text, onPress && styles.link]}>
            {value}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.lg},
  pressable: {alignItems: 'center', minHeight: sizes.touchTarget},
  column: {flexDirection: 'column', alignItems: 'stretch', gap: 0},
  label: {maxWidth: '50%'},
  value: {alignItems: 'flex-end'},
  fill: {flex: 1},
  text: {maxWidth: '100%'},
  link: {textDecorationLine: 'underline'},
});
