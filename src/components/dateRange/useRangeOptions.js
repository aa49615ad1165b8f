import {formatDate} from '@kaambahi/domain/dateFormats';
import _ from 'lodash';
import {useTranslation} from '~context/TranslationContext';
import {usePresetRanges} from '~hooks/useDateRange';

export const CUSTOM_RANGE = 'custom';

/** Returns a picker's `options`: the presets, then CUSTOM_RANGE. */
export function useRangeOptions(yearStartMonth) {
  const {t} = useTranslation();
  const presetRanges = usePresetRanges(yearStartMonth);
  const formatRange = dates =>
    t('reports.range.dates', _.mapValues(dates, formatDate));
  const options = [
    ..._.map(presetRanges, (presetRange, value) => ({
      value,
      label: t(`reports.range.presets.${value}`),
      description: formatRange(presetRange),
    })),
    {value: CUSTOM_RANGE, label: t('reports.range.custom')},
  ];
  return {options, formatRange};
}
