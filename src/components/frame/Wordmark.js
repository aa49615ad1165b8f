import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {sizes, spacing} from '~theme';
import {AppText} from '../content/AppText';

// The same mark as assets/icon.svg.
const SPINE_PATH = 'M28 18h2v60h-2a6 6 0 0 1-6-6V24a6 6 0 0 1 6-6z';
const COVER_PATH =
  'M33 18h35a6 6 0 0 1 6 6v48a6 6 0 0 1-6 6H33zM41.5 33v30h7V50.5L58.5 63H67L54.5 48l12-15H58l-9.5 12.5V33z';

export const Wordmark = ({color = 'onHeader', isLarge}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const markSize = isLarge ? sizes.control : sizes.avatarSmall;

  return (
    <View style={styles.wordmark}>
      <Svg aria-hidden width={markSize} height={markSize} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={colors.accent} />
        <Path d={SPINE_PATH} fill={colors.onAccent} />
        <Path d={COVER_PATH} fill={colors.onAccent} fillRule="evenodd" />
      </Svg>
      <AppText
        variant={isLarge ? 'display' : 'brand'}
        color={color}
        allowFontScaling={false}>
        {t('common.appName')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
