import {getPresetRanges} from '@kaambahi/domain/dateRanges';
import {useState} from 'react';
import {useOrganisation} from './useSession';
import {useToday} from './useToday';

/** `yearStartMonth` defaults to the organisation's. */
export function usePresetRanges(yearStartMonth) {
  const {fyStartMonth} = useOrganisation();
  return getPresetRanges(useToday(), yearStartMonth ?? fyStartMonth);
}

/** Holds either a preset, which follows today's date, or a custom range. */
export function useDateRange(initialPreset, yearStartMonth) {
  const presetRanges = usePresetRanges(yearStartMonth);
  const [selection, setSelection] = useState({preset: initialPreset});

  return {
    yearStartMonth,
    preset: selection.preset,
    range: selection.range ?? presetRanges[selection.preset],
    setPreset: preset => setSelection({preset}),
    setRange: range => setSelection({range}),
  };
}
