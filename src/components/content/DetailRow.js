import {isValidElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  estimateMinTextWidth,
  isTextLarge,
  sizes,
  spacing,
  textVariants,
} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from './AppText';

// Long enough for the largest amount, which must never wrap.
const MAX_SHORT_VALUE_LENGTH = 20;

function getLayoutStyles(label, value) {
  if (isTextLarge()) {
    return {row: styles.column};
  }
  const isShort =
    !isValidElement(value) && String(value).length <= MAX_SHORT_VALUE_LENGTH;
  if (isShort) {
    // The value moves below its label before a word of the label breaks.
    const flexBasis = estimateMinTextWidth(label, textVariants.body.fontSize);
    return {
      row: styles.wrapping,
      label: {flexBasis, flexGrow: 1},
      value: styles.unbroken,
    };
  }
  // A bank reference or an e-mail address moves below its label rather than break.
  const isSingleWord = typeof value === 'string' && !/\s/.test(value);
  return isSingleWord
    ? {row: styles.wrapping, value: styles.unbroken}
    : {label: styles.half, value: styles.fill};
}

/** Renders nothing when `value` is empty. */
export const DetailRow = ({label, value, isStrong, tone, onPress}) => {
  if ((value ?? '') === '') {
    return null;
  }
  const layout = getLayoutStyles(label, value);

  return (
    <Touchable
      accessible
      onPress={onPress}
      style={[styles.row, onPress && styles.pressable, layout.row]}>
      <AppText
        variant={isStrong ? 'button' : 'body'}
        color={isStrong ? 'text' : 'textSecondary'}
        style={layout.label}>
        {label}
      </AppText>
      <View style={[styles.value, layout.value]}>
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
  row: {flexDirection: 'row', columnGap: spacing.md},
  // The touch target overhangs, so rows keep one spacing.
  pressable: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  column: {flexDirection: 'column', alignItems: 'stretch'},
  wrapping: {flexWrap: 'wrap'},
  unbroken: {marginLeft: 'auto', maxWidth: '100%'},
  half: {maxWidth: '50%'},
  fill: {flex: 1},
  value: {alignItems: 'flex-end'},
  text: {maxWidth: '100%'},
  link: {textDecorationLine: 'underline'},
});
