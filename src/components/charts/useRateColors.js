import {useTheme} from '~context/ThemeContext';

/** Returns the colours of a rate's numerator and of its remainder, which is muted. */
export function useRateColors() {
  const {colors, chartColors} = useTheme();
  return [chartColors[0], colors.outline];
}
