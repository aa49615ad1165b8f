import _ from 'lodash';

const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];

/** Returns ascending, evenly spaced round numbers that span `values` and zero. */
export function calculateTicks(values) {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  if (min === max) {
    return [0, 1];
  }
  const minStep = (max - min) / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude *
    STEP_MULTIPLIERS.find(multiplier => multiplier * magnitude >= minStep);
  return _.range(Math.floor(min / step), Math.ceil(max / step) + 1).map(
    index => index * step,
  );
}

/** Returns each value's `{min, max}`. Positive values stack up from zero, and negative ones down. */
export const stackValues = values =>
  values.map((value, index) => {
    const start = _.sum(
      values
        .slice(0, index)
        .filter(previous => Math.sign(previous) === Math.sign(value)),
    );
    const end = start + value;
    return {min: Math.min(start, end), max: Math.max(start, end)};
  });
