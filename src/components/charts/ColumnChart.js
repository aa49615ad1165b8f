import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {G, Line, Rect, Text} from 'react-native-svg';
import {useTheme} from '~context/ThemeContext';
import {spacing, textVariants} from '~theme';
import {calculateColumnLayout} from './columnLayout';

const ChartLabel = ({text, variant = 'caption', ...props}) => (
  <Text
    fontFamily={textVariants[variant].fontFamily}
    fontSize={textVariants[variant].fontSize}
    textAnchor="middle"
    {...props}>
    {text}
  </Text>
);

/** A column is `{label, caption?, values}`, with one number per series. `label` is for screen readers. */
export const ColumnChart = ({label, columns, formatValue}) => {
  const {colors, chartColors} = useTheme();
  const windowSize = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || windowSize.width - 4 * spacing.lg;
  const layout = calculateColumnLayout({columns, width, formatValue});

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={layout.height}>
        {layout.gridLines.map(({value, y}) => (
          <G key={value}>
            <Line
              x1={layout.axisWidth}
              x2={width}
              y1={y}
              y2={y}
              stroke={value === 0 ? colors.outline : colors.hairline}
            />
            <ChartLabel
              text={formatValue(value)}
              x={layout.axisWidth - spacing.sm}
              y={y + spacing.xs}
              textAnchor="end"
              fill={colors.textSecondary}
            />
          </G>
        ))}
        {layout.bars.map(({seriesIndex, x, y, height}, index) => (
          <Rect
            key={index}
            x={x - layout.barWidth / 2}
            y={y}
            width={layout.barWidth}
            height={height}
            rx={spacing.xxs}
            fill={chartColors[seriesIndex]}
          />
        ))}
        {layout.totals.map((total, index) => (
          <ChartLabel
            key={index}
            {...total}
            variant="captionMedium"
            fill={colors.text}
          />
        ))}
        {layout.labels.map((axisLabel, index) => (
          <ChartLabel key={index} {...axisLabel} fill={colors.textSecondary} />
        ))}
      </Svg>
    </View>
  );
};
