import _ from 'lodash';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes} from '~theme';
import {AppText} from './AppText';

const AVATAR_TONES = ['info', 'success', 'warning', 'neutral'];
const AVATAR_SIZES = {
  small: {diameter: sizes.avatarSmall, variant: 'captionMedium'},
  medium: {diameter: sizes.avatar, variant: 'strong'},
  large: {diameter: sizes.avatarLarge, variant: 'figure'},
};

const getInitials = name =>
  name
    .split(/[\s&().,-]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map(word => Array.from(word)[0].toUpperCase())
    .join('');

function selectTone(name) {
  const hash = _.sumBy(Array.from(name), character => character.codePointAt(0));
  return AVATAR_TONES[hash % AVATAR_TONES.length];
}

export const Avatar = ({name, size = 'medium', isAccent}) => {
  const {colors, tones} = useTheme();
  const {diameter, variant} = AVATAR_SIZES[size];
  const {text, tint} = isAccent
    ? {text: colors.onAccent, tint: colors.accent}
    : tones[selectTone(name ?? '')];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {width: diameter, height: diameter, backgroundColor: tint},
      ]}>
      <AppText variant={variant} allowFontScaling={false} style={{color: text}}>
        {getInitials(name ?? '')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
