import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {useLocalValue} from '~hooks/forms/useLocalValue';
import {sizes, spacing, textVariants} from '~theme';
import {MAX_FONT_SCALE} from '../content/AppText';
import {InputBorder} from './InputBorder';

/** A bordered TextInput with no label. `onChange` receives the text. */
export const TextBox = ({
  value,
  onChange,
  onFocus,
  onBlur,
  leading,
  trailing,
  button,
  isInvalid,
  isDisabled,
  isQuiet,
  style,
  ...inputProps
}) => {
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Inside an Overlay, `value` arrives one commit after the key press. Without
  // local state, TextInput would restore the old text and move the cursor.
  const [text, setText] = useLocalValue(String(value ?? ''));

  return (
    <InputBorder
      isFocused={isFocused}
      isInvalid={isInvalid}
      isDisabled={isDisabled}
      isQuiet={isQuiet}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        aria-invalid={isInvalid}
        value={text}
        readOnly={isDisabled}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onChangeText={nextText => {
          setText(nextText);
          onChange(nextText);
        }}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {color: isDisabled ? colors.textSecondary : colors.text},
          style,
        ]}
        {...inputProps}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {button}
    </InputBorder>
  );
};

const styles = StyleSheet.create({
  // No lineHeight: on iOS it shifts the text of a single-line input.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: textVariants.input.fontFamily,
    fontSize: textVariants.input.fontSize,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: sizes.multilineInput,
    maxHeight: 2 * sizes.multilineInput,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  leading: {marginLeft: spacing.md, marginRight: -spacing.xs},
  trailing: {marginLeft: -spacing.xs, marginRight: spacing.md},
});
