import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {sizes} from '~theme';
import {Icon} from './Icon';

const CORNER_RATIO = 0.3;

export const IconBadge = ({icon, tone = 'neutral', size = sizes.avatar}) => {
  const {tones} = useTheme();

  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size * CORNER_RATIO,
          backgroundColor: tones[tone].tint,
        },
      ]}>
      <Icon
        icon={icon}
        tone={tone}
        size={Math.max(sizes.iconSmall, size / 2)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
