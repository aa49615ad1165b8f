import {memo} from 'react';
import {Text} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {textAlignments, textVariants} from '~theme';

export const MAX_FONT_SCALE = 2;

/** `color` is a key of the theme's colours; a status `tone` overrides it. */
export const AppText = memo(
  ({variant = 'body', color = 'text', tone, align, style, ...props}) => {
    const {colorStyles} = useTheme();

    return (
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          textVariants[variant],
          tone ? colorStyles.toneTexts[tone] : colorStyles.texts[color],
          textAlignments[align],
          style,
        ]}
        {...props}
      />
    );
  },
);
