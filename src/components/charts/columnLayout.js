import _ from 'lodash';
import {spacing, textVariants} from '~theme';
import {estimateTextWidth} from '~theme/typography';
import {calculateTicks, stackValues} from './geometry';

const PLOT_HEIGHT = 160;
const MAX_BAR_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.62;
const {fontSize, lineHeight} = textVariants.caption;

const estimateMaxWidth = labels =>
  _.max(labels.map(label => estimateTextWidth(label, fontSize)));

/** Positions a column chart's parts. Labels that would overlap are left out. */
export function calculateColumnLayout({columns, width, formatValue}) {
  const stacks = columns.map(({values}) => stackValues(values));
  const ticks = calculateTicks(stacks.flat().flatMap(Object.values));
  const axisWidth = estimateMaxWidth(ticks.map(formatValue)) + spacing.sm;
  const slotWidth = (width - axisWidth - spacing.xs) / columns.length;
  const unitHeight = PLOT_HEIGHT / (_.last(ticks) - ticks[0]);
  const getX = index => axisWidth + (index + 0.5) * slotWidth;
  const getY = value => lineHeight + (_.last(ticks) - value) * unitHeight;

  const totals = columns.map(({values}, index) => ({
    text: formatValue(_.sum(values)),
    x: getX(index),
    y: getY(_.max(_.map(stacks[index], 'max'))) - spacing.xs,
  }));
  const labelInterval = Math.ceil(
    (estimateMaxWidth(_.map(columns, 'label')) + spacing.sm) / slotWidth,
  );
  const labelledColumns = columns
    .map((column, index) => ({...column, x: getX(index)}))
    .filter((column, index) => index % labelInterval === 0);
  const captionedColumns = _.uniqBy(
    _.filter(labelledColumns, 'caption'),
    'caption',
  );
  const labelY = getY(ticks[0]) + lineHeight;
  const captionY = labelY + lineHeight;

  return {
    axisWidth,
    height: (captionedColumns.length > 0 ? captionY : labelY) + spacing.xs,
    barWidth: Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH),
    gridLines: ticks.map(value => ({value, y: getY(value)})),
    bars: stacks.flatMap((stack, index) =>
      stack.map(({min, max}, seriesIndex) => ({
        seriesIndex,
        x: getX(index),
        y: getY(max),
        height: (max - min) * unitHeight,
      })),
    ),
    totals: estimateMaxWidth(_.map(totals, 'text')) < slotWidth ? totals : [],
    labels: [
      ...labelledColumns.map(({label, x}) => ({text: label, x, y: labelY})),
      ...captionedColumns.map(({caption, x}) => ({
        text: caption,
        x,
        y: captionY,
      })),
    ],
  };
}
