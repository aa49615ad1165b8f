import {formatDate} from '@kaambahi/domain/dateFormats';
import _ from 'lodash';
import {useState} from 'react';
import {useTranslation} from '~context/TranslationContext';
import {usePresetRanges} from '~hooks/useDateRange';
import {SelectControl} from '../controls/SelectControl';
import {DateRangeSheet} from './DateRangeSheet';

const CUSTOM = 'custom';

/** Takes what `useDateRange` returns. */
export const DateRangeControl = ({
  yearStartMonth,
  preset,
  range,
  setPreset,
  setRange,
}) => {
  const {t} = useTranslation();
  const presetRanges = usePresetRanges(yearStartMonth);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatRange = dates =>
    t('reports.range.dates', _.mapValues(dates, formatDate));
  const options = [
    ..._.map(presetRanges, (presetRange, value) => ({
      value,
      label: t(`reports.range.presets.${value}`),
      description: formatRange(presetRange),
    })),
    {value: CUSTOM, label: t('reports.range.custom')},
  ];

  return (
    <>
      <SelectControl
        label={t('reports.range.label')}
        hint={formatRange(range)}
        options={options}
        value={preset ?? CUSTOM}
        onChange={value =>
          value === CUSTOM ? setIsSheetOpen(true) : setPreset(value)
        }
      />
      {isSheetOpen && (
        <DateRangeSheet
          range={range}
          onChange={setRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
