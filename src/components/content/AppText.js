import {memo} from 'react';
import {Text} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {textVariants} from '~theme';

export const MAX_FONT_SCALE = 2;

/** `color` is a key of the theme's colours; a status `tone` overrides it. */
export const AppText = memo(
  ({variant = 'body', color = 'text', tone, align, style, ...props}) => {
    const {colors, tones} = useTheme();

    return (
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          textVariants[variant],
          {color: tone ? tones[tone].text : colors[color], textAlign: align},
          style,
        ]}
        {...props}
      />
    );
  },
);
