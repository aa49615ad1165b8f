import {getPresetRanges} from '@kaambahi/domain/dateRanges';
import {useState} from 'react';
import {useOrganisation} from './useSession';
import {useToday} from './useToday';

export const usePresetRanges = () =>
  getPresetRanges(useToday(), useOrganisation().fyStartMonth);

/** Holds either a preset, which follows today's date, or a custom range. */
export function useDateRange(initialPreset) {
  const presetRanges = usePresetRanges();
  const [selection, setSelection] = useState({preset: initialPreset});

  return {
    preset: selection.preset,
    range: selection.range ?? presetRanges[selection.preset],
    setPreset: preset => setSelection({preset}),
    setRange: range => setSelection({range}),
  };
}
