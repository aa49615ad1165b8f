import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {sizes} from '~theme';

export const TONE_ICONS = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** A decorative lucide icon, coloured like AppText. */
export const Icon = memo(
  ({icon: Glyph, size = sizes.icon, color = 'textSecondary', tone}) => {
    const {colors, tones} = useTheme();

    return (
      <View aria-hidden>
        <Glyph size={size} color={tone ? tones[tone].text : colors[color]} />
      </View>
    );
  },
);
