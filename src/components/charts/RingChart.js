import {formatRate} from '@kaambahi/domain/figureFormats';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '~context/ThemeContext';
import {AppText} from '../content/AppText';
import {useRateColors} from './useRateColors';

const SIZE = 104;
const STROKE_WIDTH = 12;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_FONT_SCALE = 1.3;

const Ring = props => (
  <Circle
    cx={CENTER}
    cy={CENTER}
    r={RADIUS}
    strokeWidth={STROKE_WIDTH}
    fill="none"
    {...props}
  />
);

/** `rate` is a fraction or null. `label` is for screen readers. */
export const RingChart = ({label, rate}) => {
  const {colors} = useTheme();
  const [rateColor, remainderColor] = useRateColors();

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {rate !== 1 && (
          <Ring stroke={rate === null ? colors.track : remainderColor} />
        )}
        {rate > 0 && (
          <Ring
            stroke={rateColor}
            strokeDasharray={[rate * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText variant="section" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatRate(rate)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
