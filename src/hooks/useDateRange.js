import {getPresetRanges} from '@kaambahi/domain/dateRanges';
import {useState} from 'react';
import _ from 'lodash';
import {useOrganisation} from './useSession';
import {useToday} from './useToday';

/** `yearStartMonth` defaults to the organisation's. */
export function usePresetRanges(yearStartMonth) {
  const {fyStartMonth} = useOrganisation();
  return getPresetRanges(useToday(), yearStartMonth ?? fyStartMonth);
}

/** Holds a preset, which follows today's date, a custom range, or neither. */
export function useDateRange(initialPresetOrRange, yearStartMonth) {
  const presetRanges = usePresetRanges(yearStartMonth);
  const [selection, setSelection] = useState(
    _.isString(initialPresetOrRange)
      ? {preset: initialPresetOrRange}
      : {range: initialPresetOrRange},
  );

  return {
    yearStartMonth,
    preset: selection.preset,
    range: selection.range ?? presetRanges[selection.preset],
    setPreset: preset => setSelection({preset}),
    setRange: range => setSelection({range}),
  };
}
