import Svg, {Rect} from 'react-native-svg';
import {sizes, spacing} from '~theme';
import {stackValues} from './geometry';

/** A horizontal bar with one segment per value. `maxValue` fills the width. */
export const StackedBar = ({values, maxValue, seriesColors}) => {
  const toPercent = value => `${((100 * value) / maxValue).toFixed(2)}%`;

  return (
    <Svg width="100%" height={sizes.bar}>
      {stackValues(values).map(({min, max}, index) => (
        <Rect
          key={index}
          x={toPercent(min)}
          width={toPercent(max - min)}
          height={sizes.bar}
          rx={spacing.xxs}
          fill={seriesColors[index]}
        />
      ))}
    </Svg>
  );
};
